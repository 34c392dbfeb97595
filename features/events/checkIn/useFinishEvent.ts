import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { z } from 'zod';
import { finishEventContract } from '@/domain/events/eventInput';
import { useAccount } from '@/shared/account/account';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { submitChange } from '@/shared/outcomes/submitChange';
import { setGuestCount } from './attendanceStore';
import { resultFormSchema } from './resultForm';
import { sendTicks } from './tickSender';

/** Sends the host's queued ticks, and then the event's result. */
export function useFinishEvent(
  eventId: string,
  onSuccess: () => void,
): UseMutationResult<void, Error, z.output<typeof resultFormSchema>> {
  const { t } = useTranslation();
  const account = useAccount();
  return useMutation({
    async mutationFn(figures) {
      await sendTicks(account);
      const input = { ...figures, eventId };
      await submitChange(account, finishEventContract, input, t('eventResult.saved'));
      setGuestCount(account, eventId, 0);
    },
    onSuccess,
  });
}
