import { defineScores } from '@/domain/points/scores';
import { getCollection, repeatTransaction } from '../runtime/database';
import { parseRows } from '../runtime/parseOrReport';
import { defineSchedule } from '../runtime/schedule';
import type { ServerServices } from '../runtime/services';
import { getCountedPosition, updateHistograms } from './countedScores';
import { listPeriods } from './listPeriods';

const BATCH_SIZE = 200;

/**
 * Moves changed scores in the histograms, in batches, so that no like writes to one. Positions are
 * exact without it, and cost more reads the longer it does not run.
 */
export const refreshScoreHistograms = defineSchedule({
  name: 'refreshScoreHistograms',
  schedule: 'every 2 minutes',
  options: { timeoutSeconds: 110 },
  run: async (services) => {
    for (const period of await listPeriods(services)) await countChangedScores(services, period);
  },
});

export function countChangedScores(
  services: ServerServices,
  period: string,
  targetBinSize?: number,
): Promise<void> {
  const collection = getCollection(services, defineScores(period));
  return repeatTransaction(services, async (transaction) => {
    const { docs } = await transaction.get(
      collection.where('isCounted', '==', false).limit(BATCH_SIZE),
    );
    const scores = parseRows(docs);
    await updateHistograms(services, transaction, {
      period,
      removedPositions: scores,
      addedPositions: scores.map(getCountedPosition),
      targetBinSize,
    });
    for (const score of scores) {
      transaction.update(collection.doc(score.userId), {
        ...getCountedPosition(score),
        isCounted: true,
      });
    }
    return { isDone: scores.length < BATCH_SIZE };
  });
}
