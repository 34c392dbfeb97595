import { CELEBRATIONS, getPendingCelebrations } from '@/domain/celebrations/celebrations';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { rebuildLikeHistogram } from '@/functions/src/radar/rebuildLikeHistogram';
import { fetchDocument, getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import { PEOPLE } from './people';

/** Derives documents from the committed seed: the like histogram and the shown celebrations. */
export async function seedProgress(services: ServerServices): Promise<void> {
  await rebuildLikeHistogram(services);
  await Promise.all(PEOPLE.map(({ id }) => markCelebrationsShown(services, id)));
}

/** Records the user's current rank and badges as shown, so that only later ones are celebrated. */
export async function markCelebrationsShown(
  services: ServerServices,
  userId: string,
): Promise<void> {
  const user = await fetchDocument(services, USERS, userId);
  const statistics = await fetchDocument(services, STATISTICS, userId);
  if (!user || !statistics) throw new Error(`userId (${userId}) has no profile`);

  const shownIds = getPendingCelebrations(user.rank, statistics, []).map(({ id }) => id);
  await getCollection(services, CELEBRATIONS).doc(userId).set({ shownIds });
}
