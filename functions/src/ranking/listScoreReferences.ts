import { defineScores, LEADERBOARDS_PATH, type Score } from '@/domain/points/scores';
import type { DocumentReference } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/database';
import type { ServerServices } from '../runtime/services';

/** Returns the user's score reference in each period, whether or not its document exists. */
export async function listScoreReferences(
  services: ServerServices,
  userId: string,
): Promise<DocumentReference<Score>[]> {
  const leaderboards = await services.firestore.collection(LEADERBOARDS_PATH).listDocuments();
  return leaderboards.map(({ id }) => getCollection(services, defineScores(id)).doc(userId));
}
