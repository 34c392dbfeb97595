import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId, useState } from 'react';
import { z } from 'zod';
import { sendTipContract, type Tip } from '@/domain/money/tip';
import { userCache } from '@/features/users/services/userRepository';
import { useAccount, type Account } from '@/shared/account/account';
import { showToast } from '@/shared/components/ui/toastStore';
import { i18n } from '@/shared/i18n/i18n';
import { waitForChanges } from '@/shared/outcomes/submitChange';
import { listUnconfirmedInputs } from '@/shared/outcomes/unconfirmedChanges';
import { useServices } from '@/shared/services/appServices';
import type { SecureStore } from '@/shared/services/secureStore/secureStore';
import { fetchSentTip } from '../wallet/walletRepository';
import { buildIdempotencyKey } from './idempotencyKey';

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

/** The tip that an attempt sent, or `null` if it sent none. */
type TipOutcome = Tip | null;

/** Resolves to the outcome of each tip attempt that has had no response. */
async function resolveEarlierTips(
  account: Account,
  secureStore: SecureStore,
): Promise<TipOutcome[]> {
  const inputs = listUnconfirmedInputs(account, sendTipContract);
  if (inputs.length > 0) await waitForChanges(account);
  const outcomes = await Promise.all(inputs.map(({ id }) => fetchSentTip(account, id)));
  return [...outcomes, ...(await resolveFormat1Tips(account, secureStore))];
}

/** Format 1 stored only an attempt's nonce, so the tip can be looked up but not sent again. */
async function resolveFormat1Tips(
  account: Account,
  secureStore: SecureStore,
): Promise<TipOutcome[]> {
  const { storage } = account;
  const outcomes: TipOutcome[] = [];
  for (const name of await storage.listNames('tipNonce/')) {
    const entry = { name, version: 1, schema: z.string() };
    const nonce = await storage.read(entry);
    if (nonce)
      outcomes.push(await fetchSentTip(account, await buildIdempotencyKey(secureStore, nonce)));
    await storage.remove(entry);
  }
  return outcomes;
}
