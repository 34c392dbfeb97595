import { COMMENTS } from '@/domain/comments/comment';
import { isUserHidden, resolveVisibility } from '@/domain/moderation/visibility';
import { POSTS } from '@/domain/posts/post';
import { USERS, type User } from '@/domain/users/user';
import type { Query } from 'firebase-admin/firestore';
import { saveComments } from '../comments/saveComments';
import { savePost } from '../posts/savePost';
import { getCollection, readDocument, repeatTransaction } from '../runtime/database';
import { parseOrReport, parseRows } from '../runtime/parseOrReport';
import type { ServerServices } from '../runtime/services';

// A commit allows 500 increments on one document, and each post makes 9 on the statistics.
const BATCH_SIZE = 40;

/**
 * Hides or restores all of a user's posts and comments to match their profile. Each batch reads the
 * profile and queries for what still differs, so an interrupted run resumes and concurrent runs
 * converge. An unreadable document changes its visibility only, without the counts that follow it.
 */
export function syncAuthorVisibility(services: ServerServices, authorId: string): Promise<void> {
  return repeatTransaction(services, async (transaction) => {
    const author = await readDocument(services, transaction, USERS, authorId);
    if (!author || author.status === 'deleted') return { isDone: true };

    const posts = await transaction.get(buildBatchQuery(getCollection(services, POSTS), author));
    const comments = await transaction.get(
      buildBatchQuery(getCollection(services, COMMENTS), author),
    );
    const visibility = resolveVisibility(author);
    const parsedComments = parseRows(comments.docs);
    await saveComments(services, transaction, parsedComments, () => visibility);
    for (const { id, ref } of comments.docs) {
      if (!parsedComments.some((comment) => comment.id === id)) transaction.update(ref, visibility);
    }
    for (const document of posts.docs) {
      const before = parseOrReport(document);
      if (before) {
        savePost(services, transaction, { author, before, after: { ...before, ...visibility } });
      } else if (document.get('audience') === 'private') {
        transaction.update(document.ref, { status: 'private', hiddenReason: null });
      } else {
        transaction.update(document.ref, visibility);
      }
    }
    return { isDone: posts.empty && comments.empty };
  });
}

function buildBatchQuery<Content>(collection: Query<Content>, author: User): Query<Content> {
  const ownContent = collection.where('authorId', '==', author.id).limit(BATCH_SIZE);
  return isUserHidden(author)
    ? ownContent.where('status', '==', 'visible')
    : ownContent.where('hiddenReason', '==', 'author');
}
