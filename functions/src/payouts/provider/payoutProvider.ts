import type { PayoutAccountLink } from '@/domain/money/payoutAccount';

/** `incomplete` waits for the hero's details, and `verifying` for the provider's check of them. */
export type AccountState = 'active' | 'verifying' | 'incomplete' | 'rejected';

export interface TransferRequest {
  payoutId: string;
  providerAccountId: string;
  yenAmount: number;
  idempotencyKey: string;
}

export type TransferFailure =
  /** The transfer may have been made, or may still be made. */
  | 'unknown'
  /** The request was not executed, and can be repeated as it is. */
  | 'unavailable'
  /** The platform's balance is too low. A retry needs a new idempotency key. */
  | 'underfunded'
  /** The transfer was rejected, and a retry would be rejected too. */
  | 'rejected';

export type TransferResult =
  { outcome: 'transferred'; transferId: string } | { outcome: TransferFailure; message: string };

/** Except for createTransfer, a failed request rejects with `provider-unavailable`. */
export interface PayoutProvider {
  /** Resolves to the account's id. Repeating it for a user resolves to the same account. */
  createAccount(owner: { userId: string; email: string | undefined }): Promise<string>;
  createAccountLink(
    providerAccountId: string,
    page: 'onboarding' | 'dashboard',
  ): Promise<PayoutAccountLink>;
  fetchAccountState(providerAccountId: string): Promise<AccountState>;
  createTransfer(request: TransferRequest): Promise<TransferResult>;
  findTransferId(payoutId: string): Promise<string | null>;
  /** Verifies a webhook. Resolves to the id of the account that it concerns, if there is one. */
  parseAccountEvent(rawBody: Buffer, signature: string): Promise<string | null>;
}
