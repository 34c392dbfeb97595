import { useState, type ReactNode } from 'react';
import { setAttendanceContract } from '@/domain/events/eventInput';
import { Dialog } from '@/shared/components/ui/Dialog';
import { useOverlay } from '@/shared/components/ui/useOverlay';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useChange } from '@/shared/outcomes/useChange';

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
  const [{ userId, name }, setTarget] = useState({ userId: '', name: '' });
  const sheet = useOverlay();
  const { mutate, reset, isPending, error } = useChange(setAttendanceContract, {
    onSuccess: sheet.close,
  });

  return {
    openDialog(target) {
      reset();
      setTarget(target);
      sheet.open();
    },
    dialog: (
      <Dialog
        {...sheet.props}
        title={t('checkIn.removeTitle', { name })}
        message={t('checkIn.removeMessage')}
        confirmLabel={t('checkIn.confirmRemove')}
        isDestructive
        isBusy={isPending}
        error={error}
        onConfirm={() => mutate({ eventId, userId, attendance: 'removed' })}
      />
    ),
  };
}
