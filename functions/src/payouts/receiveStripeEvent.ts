import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { getCollection } from '../runtime/database';
import { defineWebhook } from '../runtime/webhook';
import { STRIPE_SECRETS } from './provider/stripeConfiguration';
import { syncPayoutAccount } from './syncPayoutAccount';

/** An event only names an account, whose state is then fetched, so the order of events is irrelevant. */
export const receiveStripeEvent = defineWebhook({
  name: 'receiveStripeEvent',
  options: { secrets: STRIPE_SECRETS },
  handle: async (services, { rawBody, headers }) => {
    const signature = String(headers['stripe-signature']);
    const providerAccountId = await services.payoutProvider.parseAccountEvent(rawBody, signature);
    if (providerAccountId === null) return;

    const accounts = await getCollection(services, PAYOUT_ACCOUNTS)
      .where('providerAccountId', '==', providerAccountId)
      .get();
    for (const account of accounts.docs) await syncPayoutAccount(services, account.data());
  },
});
