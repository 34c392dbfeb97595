import { ApiError } from '@/domain/api/errors';
import type Stripe from 'stripe';
import { z } from 'zod';
import type { PayoutProvider, TransferFailure } from './payoutProvider';
import { buildAccountParameters, getAccountState } from './stripeAccounts';
import type { StripeConfiguration } from './stripeConfiguration';

// The SDK's default of 80 seconds, with two retries, outlasts a function.
const REQUEST_OPTIONS = { timeout: 10_000, maxNetworkRetries: 0 };

const accountEventSchema = z.object({
  livemode: z.boolean(),
  related_object: z.object({ id: z.string(), type: z.literal('v2.core.account') }),
});

export function createStripeProvider(readConfiguration: () => StripeConfiguration): PayoutProvider {
  async function createClient(): Promise<Stripe> {
    const { secretKey, apiAddress } = readConfiguration();
    const { default: StripeClient } = await import('stripe');
    return new StripeClient(secretKey, { ...REQUEST_OPTIONS, ...apiAddress });
  }

  async function sendRequest<Result>(send: (stripe: Stripe) => Promise<Result>): Promise<Result> {
    return send(await createClient()).catch((error: unknown) => {
      throw new ApiError('provider-unavailable', `the Stripe request failed: ${String(error)}`);
    });
  }

  return {
    async createAccount({ userId, email }) {
      const parameters = buildAccountParameters(email, readConfiguration().requestsCardPayments);
      const account = await sendRequest((stripe) =>
        stripe.v2.core.accounts.create(parameters, { idempotencyKey: `account_${userId}` }),
      );
      return account.id;
    },

    async createAccountLink(account, page) {
      const { returnUrl } = readConfiguration();
      // An expired link also returns to the app, which alone can authenticate the request for another.
      const redirect = { refresh_url: returnUrl };
      const useCase =
        page === 'dashboard'
          ? { type: 'account_dashboard', account_dashboard: redirect }
          : {
              type: 'account_onboarding',
              account_onboarding: { ...redirect, return_url: returnUrl },
            };
      const { url } = await sendRequest((stripe) =>
        stripe.v2.core.accountLinks.create({ account, use_case: useCase }),
      );
      return { url, returnUrl };
    },

    async fetchAccountState(providerAccountId) {
      const account = await sendRequest((stripe) =>
        stripe.v2.core.accounts.retrieve(providerAccountId, {
          include: ['configuration.recipient'],
        }),
      );
      return getAccountState(account);
    },

    async createTransfer({ payoutId, providerAccountId, yenAmount, idempotencyKey }) {
      const stripe = await createClient();
      try {
        const transfer = await stripe.transfers.create(
          {
            amount: yenAmount,
            currency: 'jpy',
            destination: providerAccountId,
            transfer_group: payoutId,
          },
          { idempotencyKey },
        );
        return { outcome: 'transferred', transferId: transfer.id };
      } catch (error) {
        return { outcome: classifyTransferError(stripe, error), message: String(error) };
      }
    },

    async findTransferId(payoutId) {
      const transfers = await sendRequest((stripe) =>
        stripe.transfers.list({ transfer_group: payoutId, limit: 1 }),
      );
      return transfers.data[0]?.id ?? null;
    },

    async parseAccountEvent(rawBody, signature) {
      const { secretKey, webhookSecret } = readConfiguration();
      const stripe = await createClient();
      const event = await stripe
        .parseEventNotificationAsync(rawBody, signature, webhookSecret)
        .catch((error: unknown) => {
          throw new ApiError('invalid-input', `the event failed verification: ${String(error)}`);
        });
      const accountEvent = accountEventSchema.safeParse(event).data;
      const isLive = secretKey.includes('_live_');
      return accountEvent?.livemode === isLive ? accountEvent.related_object.id : null;
    },
  };
}

function classifyTransferError({ errors }: Stripe, error: unknown): TransferFailure {
  if (error instanceof errors.StripeInvalidRequestError) {
    return error.code === 'balance_insufficient' ? 'underfunded' : 'rejected';
  }
  const isNotExecuted =
    error instanceof errors.StripeAuthenticationError ||
    error instanceof errors.StripePermissionError ||
    error instanceof errors.StripeRateLimitError;
  return isNotExecuted ? 'unavailable' : 'unknown';
}
