import type { Counts } from '@/domain/counts';
import { HISTOGRAMS, LIKE_HISTOGRAM_ID, type LikeHistogram } from '@/domain/users/likeHistogram';
import { STATISTICS, sumRecentDays } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { GrpcStatus } from 'firebase-admin/firestore';
import { fetchPages, getCollection, hasGrpcStatus } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';

const PAGE_SIZE = 500;

/** Counts every active user, and records each user's bin so that Popularity can exclude them. */
export async function rebuildLikeHistogram(services: ServerServices): Promise<LikeHistogram> {
  const now = services.getNow();
  const suspendedIds = await fetchSuspendedUserIds(services);
  const userCountByLikeCount: Counts = {};

  for await (const snapshots of fetchPages(getCollection(services, STATISTICS), PAGE_SIZE)) {
    const writer = services.firestore.bulkWriter();
    const updates: Promise<unknown>[] = [];
    for (const snapshot of snapshots) {
      const statistics = parseOrReport(snapshot);
      if (!statistics) continue;
      const { postCount, likeCount } = sumRecentDays(statistics, now);
      const isActive = postCount > 0 && !suspendedIds.has(snapshot.id);
      if (isActive) userCountByLikeCount[likeCount] = (userCountByLikeCount[likeCount] ?? 0) + 1;

      const histogramLikeCount = isActive ? likeCount : null;
      if (histogramLikeCount !== statistics.histogramLikeCount) {
        updates.push(writer.update(snapshot.ref, { histogramLikeCount }).catch(ignoreNotFound));
      }
    }
    await Promise.all([writer.close(), ...updates]);
  }

  const histogram = { userCountByLikeCount };
  await getCollection(services, HISTOGRAMS)
    .doc(LIKE_HISTOGRAM_ID)
    .set(histogram, { mergeFields: Object.keys(histogram) });
  return histogram;
}

/** An account deletion can remove a statistics document after its page was read. */
function ignoreNotFound(error: unknown): void {
  if (!hasGrpcStatus(error, GrpcStatus.NOT_FOUND)) throw error;
}

async function fetchSuspendedUserIds(services: ServerServices): Promise<Set<string>> {
  const { docs } = await getCollection(services, USERS).where('status', '==', 'suspended').get();
  return new Set(docs.map(({ id }) => id));
}
