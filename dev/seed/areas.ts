import { AREA_TOTALS, diffAreaTotals, getAreaTotalId } from '@/domain/areas/areaTotals';
import type { Post } from '@/domain/posts/post';
import { SETTINGS } from '@/domain/users/settings';
import { getCollection } from '@/functions/src/runtime/database';
import type { ServerServices } from '@/functions/src/runtime/services';
import type { SeedWriter } from './seedWriter';

export const FUJISAWA_CODE = '14205';

/** `posts` must be all the posts of their areas. */
export function seedAreaTotals(writer: SeedWriter, posts: Post[]): void {
  for (const total of diffAreaTotals({ addedPosts: posts }))
    writer.addDocument(AREA_TOTALS, getAreaTotalId(total), total);
}

export async function seedTown(
  services: ServerServices,
  userId: string,
  townCode: string,
): Promise<void> {
  await getCollection(services, SETTINGS).doc(userId).set({ townCode }, { merge: true });
}
