import { PAYOUTS } from '@/domain/money/payout';
import * as logger from 'firebase-functions/logger';
import { getCollection } from '../runtime/database';
import { defineSchedule } from '../runtime/schedule';
import type { ServerServices } from '../runtime/services';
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
    let processedCount = 0;
    for await (const id of listDuePayoutIds(services)) {
      try {
        await processPayout(services, id);
        processedCount += 1;
      } catch (error) {
        // The payout stays due, so counting it would let such payouts fill every run.
        logger.error(`payout (${id}) was not processed`, error);
      }
      if (processedCount === MAX_PAYOUTS_PER_RUN) return;
    }
  },
});

async function* listDuePayoutIds(services: ServerServices): AsyncGenerator<string> {
  let query = getCollection(services, PAYOUTS)
    .where('nextAttemptAt', '<=', services.getNow())
    .orderBy('nextAttemptAt')
    .limit(MAX_PAYOUTS_PER_RUN);
  for (;;) {
    const { docs } = await query.get();
    yield* docs.map(({ id }) => id);
    if (docs.length < MAX_PAYOUTS_PER_RUN) return;
    query = query.startAfter(docs.at(-1));
  }
}
