import { commentSchema, type Comment } from '@/domain/comments/comment';
import { POSTS } from '@/domain/posts/post';
import { saveComments } from '../comments/saveComments';
import { getCollection } from '../runtime/database';
import { parseOrReport } from '../runtime/parseOrReport';
import { hasBlockBetween } from '../safety/assertNotBlocked';
import type { Migration } from './migration';

/** Adds `postAuthorId` and `isBlocked` to comments, and applies the blocks that already exist. */
export const COMMENT_BLOCKS_MIGRATION: Migration = {
  id: 'comment-blocks',
  collectionId: 'comments',
  batchSize: 20,
  async migrateBatch(services, transaction, documents) {
    const oldDocuments = documents.filter((document) => document.get('isBlocked') === undefined);
    const comments = oldDocuments.flatMap(
      (document) => commentSchema.safeParse(document.data()).data ?? [],
    );
    const fieldsById: Record<string, Partial<Comment>> = {};
    for (const { id, postId, authorId } of comments) {
      const post = parseOrReport(await transaction.get(getCollection(services, POSTS).doc(postId)));
      if (!post) continue;
      const isBlocked = await hasBlockBetween(services, authorId, post.authorId, transaction);
      fieldsById[id] = { postAuthorId: post.authorId, isBlocked };
    }

    await saveComments(services, transaction, comments, ({ id }) => fieldsById[id] ?? {});
    // saveComments omits a value that equals the schema's default, but a query needs the field.
    for (const { id, ref } of oldDocuments) {
      transaction.update(ref, { isBlocked: fieldsById[id]?.isBlocked ?? false });
    }
  },
};
