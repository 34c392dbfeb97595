import { PAYOUTS } from '@/domain/money/payout';
import { defineTrigger } from '../runtime/trigger';
import { processPayout } from './processPayout';
import { STRIPE_SECRETS } from './provider/stripeConfiguration';

/** Makes the first attempt at a payout without a waiting period. retryPayouts makes all others. */
export const onPayoutWritten = defineTrigger({
  name: 'onPayoutWritten',
  collection: PAYOUTS,
  options: { secrets: STRIPE_SECRETS },
  handle: async (services, { before, after }) => {
    if (after && !before) await processPayout(services, after.id);
  },
});
