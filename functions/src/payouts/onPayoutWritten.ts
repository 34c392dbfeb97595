import { PAYOUTS } from '@/domain/money/payout';
import { defineTrigger } from '../runtime/trigger';
import { processPayout } from './processPayout';
import { STRIPE_SECRETS } from './provider/stripeConfiguration';

/** Makes a new payout's first attempt. retryPayouts makes the later ones. */
export const onPayoutWritten = defineTrigger({
  name: 'onPayoutWritten',
  collection: PAYOUTS,
  options: { secrets: STRIPE_SECRETS },
  handle: async (services, { before, after }) => {
    if (after && !before) await processPayout(services, after.id);
  },
});
