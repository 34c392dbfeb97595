import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { createReportContract, type ReportForm, type ReportTarget } from '@/domain/safety/report';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { callFunction } from '@/shared/firebase/callFunction';

export function useCreateReport({
  targetType,
  targetId,
}: ReportTarget): UseMutationResult<null, Error, ReportForm> {
  const { t } = useTranslation();
  const { firebase, queryClient } = useAccount();
  return useMutation({
    mutationFn: (form) =>
      callFunction(firebase, createReportContract, { ...form, targetType, targetId }),
    onSuccess: () => {
      showToast(t('safety.reportSent'));
      // This report may have hidden the user. Unlike a post or a comment, a user has no listener.
      if (targetType === 'user') {
        void queryClient.invalidateQueries({ queryKey: userCache.getKey(targetId) });
      }
    },
  });
}
