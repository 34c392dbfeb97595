import { z } from 'zod';
import { sendTipContract, type Tip } from '@/domain/money/tip';
import type { Account } from '@/shared/account/account';
import { waitForChanges } from '@/shared/outcomes/submitChange';
import { listUnconfirmedInputs } from '@/shared/outcomes/unconfirmedChanges';
import type { SecureStore } from '@/shared/services/secureStore/secureStore';
import { fetchSentTip } from '../wallet/walletRepository';
import { buildIdempotencyKey } from './idempotencyKey';

/** The tip that an attempt sent, or `null` if it sent none. */
export type TipOutcome = Tip | null;

/** Resolves to the outcome of each tip attempt that has had no response. */
export async function resolveEarlierTips(
  account: Account,
  secureStore: SecureStore,
): Promise<TipOutcome[]> {
  const inputs = listUnconfirmedInputs(account, sendTipContract);
  if (inputs.length > 0) await waitForChanges(account);
  const outcomes = await Promise.all(inputs.map(({ id }) => fetchSentTip(account, id)));
  return [...outcomes, ...(await resolveFormat1Tips(account, secureStore))];
}

/** Format 1 stored only an attempt's nonce, so the tip can be looked up but not sent again. */
export async function resolveFormat1Tips(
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
