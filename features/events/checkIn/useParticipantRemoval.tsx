import { setAttendanceContract } from '@/domain/events/eventInput';
import { useAccount } from '@/shared/account/account';
import { Dialog } from '@/shared/components/ui/Dialog';
import { submitChange } from '@/shared/outcomes/submitChange';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export interface RemovalTarget {
  userId: string;
  name: string;
}

/** The dialog belongs to the screen, because a removal unmounts the participant's row. */
export function useParticipantRemoval(eventId: string): {
  openDialog: (target: RemovalTarget) => void;
  dialog: ReactNode;
} {
  const { t } = useTranslation();
  const account = useAccount();
  const [{ userId, name }, setTarget] = useState({ userId: '', name: '' });
  const [isVisible, setIsVisible] = useState(false);
  const { mutate, reset, isPending, error } = useMutation({
    mutationFn: () =>
      submitChange(account, setAttendanceContract, { eventId, userId, attendance: 'removed' }),
    onSuccess: () => setIsVisible(false),
  });

  return {
    openDialog(target) {
      reset();
      setTarget(target);
      setIsVisible(true);
    },
    dialog: (
      <Dialog
        isVisible={isVisible}
        title={t('checkIn.removeTitle', { name })}
        message={t('checkIn.removeMessage')}
        confirmLabel={t('checkIn.confirmRemove')}
        isDestructive
        isBusy={isPending}
        error={error}
        onConfirm={mutate}
        onClose={() => setIsVisible(false)}
      />
    ),
  };
}
