import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { createReportContract, type ReportForm, type ReportTarget } from '@/domain/safety/report';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { submitChange } from '@/shared/outcomes/submitChange';

/** `onSent` is called even if the report has hidden its target and so unmounted the caller. */
export function useCreateReport(
  { targetType, targetId }: ReportTarget,
  onSent: () => void,
): UseMutationResult<null, Error, ReportForm> {
  const { t } = useTranslation();
  const account = useAccount();
  return useMutation({
    mutationFn: (form) =>
      submitChange(
        account,
        createReportContract,
        { ...form, id: randomUUID(), targetType, targetId },
        t('safety.reportSent'),
      ),
    onSuccess: () => {
      showToast(t('safety.reportSent'));
      onSent();
      // This report may have hidden the user. Unlike a post or a comment, a user has no listener.
      if (targetType === 'user') {
        void account.queryClient.invalidateQueries({ queryKey: userCache.getKey(targetId) });
      }
    },
  });
}
