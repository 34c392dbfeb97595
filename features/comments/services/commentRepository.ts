import { limit, orderBy, query, where } from 'firebase/firestore';
import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { userCache } from '@/features/users/services/userRepository';
import type { Account } from '@/shared/account/account';
import { getCollection, watchDocument, watchDocuments } from '@/shared/firebase/firestoreReads';
import { watchPages, type LivePages } from '@/shared/firebase/watchPages';
import type { LiveQuery } from '@/shared/query/liveQuery';

const MAX_HIDDEN_COMMENT_COUNT = 20;

/** A post's visible comments in thread order. */
export function buildCommentPagesQuery(
  account: Account,
  postId: string,
): LiveQuery<LivePages<Comment>> {
  const orderedQuery = query(
    getCollection(account.firebase, COMMENTS),
    where('postId', '==', postId),
    where('status', '==', 'visible'),
    orderBy('sortKey'),
  );
  const preloadItems = (comments: Comment[]): Promise<unknown> =>
    userCache.preloadValues(account, comments.flatMap(getNamedUserIds));
  return {
    queryKey: ['comments', postId],
    subscribe: (observer) => watchPages({ orderedQuery, preloadItems }, observer),
  };
}

function getNamedUserIds({ authorId, addresseeId }: Comment): string[] {
  return addresseeId ? [authorId, addresseeId] : [authorId];
}

export function buildOwnHiddenCommentsQuery(
  { firebase, uid }: Account,
  postId: string,
): LiveQuery<Comment[]> {
  const hiddenComments = query(
    getCollection(firebase, COMMENTS),
    where('postId', '==', postId),
    where('authorId', '==', uid),
    where('status', '==', 'hidden'),
    limit(MAX_HIDDEN_COMMENT_COUNT),
  );
  return {
    queryKey: ['ownHiddenComments', postId],
    subscribe: (observer) => watchDocuments(hiddenComments, observer),
  };
}

export function buildCommentQuery(
  { firebase }: Account,
  commentId: string,
): LiveQuery<Comment | null> {
  return {
    queryKey: ['comment', commentId],
    subscribe: (observer) => watchDocument(getCollection(firebase, COMMENTS), commentId, observer),
    // The rules deny a missing or hidden comment.
    deniedData: null,
  };
}
