import type Stripe from 'stripe';
import type { AccountState } from './payoutProvider';

export function buildAccountParameters(
  email: string | undefined,
  requestsCardPayments: boolean,
): Stripe.V2.Core.AccountCreateParams {
  return {
    contact_email: email,
    dashboard: 'express',
    identity: { country: 'jp', entity_type: 'individual' },
    defaults: {
      currency: 'jpy',
      responsibilities: { fees_collector: 'application', losses_collector: 'application' },
    },
    configuration: {
      recipient: { capabilities: { stripe_balance: { stripe_transfers: { requested: true } } } },
      merchant: requestsCardPayments
        ? { capabilities: { card_payments: { requested: true } } }
        : undefined,
    },
  };
}

/** An account is active once it can both receive transfers and pay them out to a bank. */
export function getAccountState({ closed, configuration }: Stripe.V2.Core.Account): AccountState {
  const balance = configuration?.recipient?.capabilities?.stripe_balance;
  const capabilities = [balance?.stripe_transfers, balance?.payouts];
  const statuses = capabilities.map((capability) => capability?.status);
  const detailCodes = capabilities.flatMap(
    (capability) => capability?.status_details.map(({ code }) => code) ?? [],
  );

  if (closed || statuses.includes('rejected') || statuses.includes('unsupported'))
    return 'rejected';
  if (statuses.every((status) => status === 'active')) return 'active';
  if (detailCodes.includes('requirements_past_due')) return 'incomplete';
  const isVerifying =
    statuses.includes('pending') || detailCodes.includes('requirements_pending_verification');
  return isVerifying ? 'verifying' : 'incomplete';
}
