import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { sendTipContract } from '@/domain/money/tip';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount, type Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
import { listUnconfirmedInputs } from '@/shared/outcomes/unconfirmedChanges';
import { useServices } from '@/shared/services/appServices';
import { resolveEarlierTips, resolveFormat1Tips, type TipOutcome } from './earlierTips';

interface EarlierTips {
  hasEarlierTip: boolean;
  /** One message per attempt. */
  outcomes: UseQueryResult<string[]>;
}

/** Resolves the tip attempts that had no response when it mounted. */
export function useEarlierTips(): EarlierTips {
  const account = useAccount();
  const { secureStore } = useServices();
  const [hadUnconfirmedTip] = useState(
    () => listUnconfirmedInputs(account, sendTipContract).length > 0,
  );
  const outcomes = useQuery({
    queryKey: ['earlierTips', useId()],
    queryFn: async () => describeOutcomes(account, await resolveEarlierTips(account, secureStore)),
    staleTime: Infinity,
    gcTime: 0,
  });

  return {
    hasEarlierTip: hadUnconfirmedTip || outcomes.isError || Boolean(outcomes.data?.length),
    outcomes,
  };
}

/** Reports the attempts stored by format 1 at launch, or on reconnection after an offline launch. */
export function useFormat1TipRecovery(): void {
  const account = useAccount();
  const { secureStore } = useServices();

  async function reportOutcomes(): Promise<null> {
    const messages = describeOutcomes(account, await resolveFormat1Tips(account, secureStore));
    if (messages.length > 0) showToast(messages.join('\n'), 'info');
    return null;
  }

  useQuery({
    queryKey: ['format1Tips'],
    queryFn: reportOutcomes,
    staleTime: Infinity,
    notifyOnChangeProps: [],
  });
}

function describeOutcomes(account: Account, outcomes: TipOutcome[]): string[] {
  return outcomes.map((tip) => {
    if (!tip) return i18n.t('tips.earlierNotSent');
    const name = tip.toId && userCache.getValue(account, tip.toId)?.displayName;
    return i18n.t(name ? 'tips.sent' : 'tips.earlierSent', { count: tip.amount, name });
  });
}
