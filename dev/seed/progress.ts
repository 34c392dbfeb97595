import { CELEBRATIONS, getPendingCelebrations } from '@/domain/celebrations/celebrations';
import { listActiveDates } from '@/domain/habits/activeDays';
import { listMonthlyCelebrations } from '@/domain/habits/monthlyCelebrations';
import { getJstDate } from '@/domain/time/calendar';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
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

/** Records the user's current rank, badges, stamps and recap as shown. */
export async function markCelebrationsShown(
  services: ServerServices,
  userId: string,
): Promise<void> {
  const user = await fetchDocument(services, USERS, userId);
  const statistics = await fetchDocument(services, STATISTICS, userId);
  if (!user || !statistics) throw new Error(`userId (${userId}) has no profile`);

  const ownStatistics = await fetchDocument(services, OWN_STATISTICS, userId);
  const activeDates = ownStatistics ? listActiveDates(ownStatistics) : [];
  const shownIds = [
    ...getPendingCelebrations(user.rank, statistics, []),
    ...listMonthlyCelebrations(getJstDate(new Date()), activeDates),
  ].map(({ id }) => id);
  await getCollection(services, CELEBRATIONS).doc(userId).set({ shownIds });
}
