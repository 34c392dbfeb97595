import { PAYOUTS } from '@/domain/money/payout';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { processPayout } from './processPayout';
import { STRIPE_SECRETS } from './provider/stripeConfiguration';

// 25 payouts fit the timeout even if both Stripe requests of each one time out.
const MAX_PAYOUTS_PER_RUN = 25;

/** Retries the payouts that are still `requested`, and those that a crash left `processing`. */
export const retryPayouts = defineSchedule({
  name: 'retryPayouts',
  schedule: 'every 5 minutes',
  options: { secrets: STRIPE_SECRETS, timeoutSeconds: 540 },
  run: async (services) => {
    const duePayouts = await getCollection(services, PAYOUTS)
      .where('nextAttemptAt', '<=', services.getNow())
      .orderBy('nextAttemptAt')
      .limit(MAX_PAYOUTS_PER_RUN)
      .get();
    for (const { id } of duePayouts.docs) {
      // The payout stays for the next run, and must not block the payouts after it.
      await processPayout(services, id).catch((error: unknown) =>
        logger.error(`payout (${id}) was not processed`, error),
      );
    }
  },
});
