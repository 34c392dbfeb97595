import { defineScores } from '@/domain/points/scores';
import { getCollection, runTransaction } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';
import { updateHistograms } from './countedScores';
import { listPeriods } from './listPeriods';

/** Deletes the user's score in each period, together with its count in the histograms. */
export async function deleteScores(services: ServerServices, userId: string): Promise<void> {
  for (const period of await listPeriods(services)) {
    await runTransaction(services, async (transaction) => {
      const reference = getCollection(services, defineScores(period)).doc(userId);
      const score = parseOrReport(await transaction.get(reference));
      await updateHistograms(services, transaction, {
        period,
        removedPositions: score ? [score] : [],
        addedPositions: [],
      });
      transaction.delete(reference);
    });
  }
}
