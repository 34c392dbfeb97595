import { LEADERBOARDS_PATH } from '@/domain/points/scores';
import type { ServerServices } from '../runtime/services';

/** Returns each period that has a score. */
export async function listPeriods({ firestore }: ServerServices): Promise<string[]> {
  const leaderboards = await firestore.collection(LEADERBOARDS_PATH).listDocuments();
  return leaderboards.map(({ id }) => id);
}
