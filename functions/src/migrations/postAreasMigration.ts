import { assignAreas } from '@/domain/areas/assignAreas';
import { prefectureCodeSchema } from '@/domain/places/prefectures';
import { postSchema, type Post } from '@/domain/posts/post';
import { USERS } from '@/domain/users/user';
import * as logger from 'firebase-functions/logger';
import { updateAreaTotals } from '../areas/updateAreaTotals';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import type { Migration } from './migration';

/**
 * Assigns each post of format 1 to its areas, and adds it to their totals. That format did not record
 * the author's prefecture at publication, so the current one applies.
 */
export const POST_AREAS_MIGRATION: Migration = {
  id: 'post-areas',
  collectionId: 'posts',
  async migrateBatch(services, transaction, documents) {
    const pendingPosts = documents.flatMap((document) => {
      const { data: post } = postSchema.safeParse(document.data());
      if (!post) logger.error(`document (${document.ref.path}) is unreadable, and has no areas`);
      const isPending = post && post.status !== 'deleted' && post.authorPrefecture === undefined;
      return isPending ? { reference: document.ref, before: post } : [];
    });
    const edits = await Promise.all(
      pendingPosts.map(async ({ reference, before }) => ({
        reference,
        before,
        after: assignAreas(before, await fetchAuthorPrefecture(services, before)),
      })),
    );

    for (const edit of edits) saveChanges(transaction, edit.reference, edit);
    updateAreaTotals(services, transaction, { addedPosts: edits.map(({ after }) => after) });
  },
};

/** Reads the one field, because the profile as a whole may be unreadable. */
async function fetchAuthorPrefecture(
  { firestore }: ServerServices,
  { authorId }: Post,
): Promise<string | null> {
  const author = await firestore.collection(USERS.path).doc(authorId).get();
  return prefectureCodeSchema.safeParse(author.get('prefecture')).data ?? null;
}
