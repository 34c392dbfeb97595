import { PAYOUTS } from '@/domain/money/payout';
import * as logger from 'firebase-functions/logger';
import { fetchPages, getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import { processPayout } from './processPayout';
import { STRIPE_SECRETS } from './provider/stripeConfiguration';

// 25 payouts fit the timeout even if both Stripe requests of each one time out.
const MAX_PAYOUTS_PER_RUN = 25;

/** Attempts the `requested` payouts that are due, and those that a crash left `processing`. */
export const retryPayouts = defineSchedule({
  name: 'retryPayouts',
  schedule: 'every 5 minutes',
  options: { secrets: STRIPE_SECRETS, timeoutSeconds: 540 },
  run: async (services) => {
    const duePayouts = getCollection(services, PAYOUTS)
      .where('nextAttemptAt', '<=', services.getNow())
      .orderBy('nextAttemptAt');
    let processedCount = 0;
    for await (const page of fetchPages(duePayouts, MAX_PAYOUTS_PER_RUN)) {
      for (const { id } of page) {
        try {
          await processPayout(services, id);
          processedCount += 1;
        } catch (error) {
          // The payout stays due, so counting it would let such payouts fill every run.
          logger.error(`payout (${id}) was not processed`, error);
        }
        if (processedCount === MAX_PAYOUTS_PER_RUN) return;
      }
    }
  },
});
