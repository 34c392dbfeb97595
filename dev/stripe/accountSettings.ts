import { z } from 'zod';
import type { Endpoints } from '../endpoints';

export const accountSettingsSchema = z.object({
  /** The status of both the transfers and the payouts capability. */
  status: z.enum(['active', 'pending', 'restricted', 'rejected']),
  /** How transfers to the account fail. */
  transferFault: z
    .enum(['outage', 'rate-limit', 'lost-response', 'server-error', 'underfunded'])
    .nullable(),
});
export type AccountSettings = z.infer<typeof accountSettingsSchema>;

export interface AccountStore {
  getSettings(accountId: string): AccountSettings;
  updateSettings(accountId: string, changes: Partial<AccountSettings>): void;
}

/** The store is in memory. An account from the seed or from an earlier run counts as active. */
export function createAccountStore(): AccountStore {
  const settingsById = new Map<string, AccountSettings>();

  function getSettings(accountId: string): AccountSettings {
    return settingsById.get(accountId) ?? { status: 'active', transferFault: null };
  }

  return {
    getSettings,
    updateSettings(accountId, changes) {
      settingsById.set(accountId, { ...getSettings(accountId), ...changes });
    },
  };
}

/** Changes an account of the running stand-in from another process. */
export async function configureStripeAccount(
  { ports }: Endpoints,
  accountId: string,
  changes: Partial<AccountSettings>,
): Promise<void> {
  const response = await fetch(`http://127.0.0.1:${ports.stripe}/settings/${accountId}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(changes),
  });
  if (!response.ok) throw new Error(`the Stripe stand-in answered status (${response.status})`);
}
