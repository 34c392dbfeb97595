import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  setCaseDecisionContract,
  type Decision,
  type ModerationCase,
} from '@/domain/moderation/moderationCase';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount } from '@/shared/account/account';
import { showErrorToast, showToast } from '@/shared/components/ui/toastStore';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { submitChange } from '@/shared/outcomes/submitChange';
import { moderationKeys } from '../services/moderationRepository';

/** Decides the case, or undoes its decision with `null`. It is pending until the queue has reloaded. */
export function useCaseDecision({
  id: caseId,
  revision,
  ownerId,
}: ModerationCase): UseMutationResult<{ isOwnerSuspended: boolean }, Error, Decision | null> {
  const { t } = useTranslation();
  const account = useAccount();
  const { queryClient } = account;

  return useMutation({
    mutationFn: (decision) =>
      submitChange(account, setCaseDecisionContract, {
        caseId,
        revision,
        decision,
        requestId: randomUUID(),
      }),
    onSuccess: ({ isOwnerSuspended }, decision) => {
      const undoOutcome = isOwnerSuspended ? 'undoWhileSuspended' : 'undo';
      showToast(t(`moderation.outcomes.${decision ?? undoOutcome}`));
    },
    onError: (error) => showErrorToast(error),
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: moderationKeys.all }),
        queryClient.invalidateQueries({ queryKey: userCache.getKey(ownerId) }),
      ]),
  });
}
