import { limit, orderBy, query, where, type Unsubscribe } from 'firebase/firestore';
import { COMMENTS, type Comment } from '@/domain/comments/comment';
import { preloadUsers } from '@/features/users/services/userCache';
import type { Account } from '@/shared/account/account';
import {
  getCollection,
  watchDocument,
  watchDocuments,
  type Observer,
} from '@/shared/firebase/firestoreReads';
import { watchPages, type LivePages } from '@/shared/firebase/watchPages';

const MAX_HIDDEN_COMMENT_COUNT = 20;

/** Subscribes to a post's visible comments in thread order. */
export function watchCommentPages(
  account: Account,
  postId: string,
  observer: Observer<LivePages<Comment>>,
): Unsubscribe {
  return watchPages(
    {
      orderedQuery: query(
        getCollection(account.firebase, COMMENTS),
        where('postId', '==', postId),
        where('status', '==', 'visible'),
        orderBy('sortKey'),
      ),
      getCursor: (comment) => [comment.sortKey],
      preloadItems: (comments) => preloadUsers(account, comments.flatMap(getNamedUserIds)),
    },
    observer,
  );
}

function getNamedUserIds({ authorId, addresseeId }: Comment): string[] {
  return addresseeId ? [authorId, addresseeId] : [authorId];
}

export function watchOwnHiddenComments(
  { firebase, uid }: Account,
  postId: string,
  observer: Observer<Comment[]>,
): Unsubscribe {
  return watchDocuments(
    query(
      getCollection(firebase, COMMENTS),
      where('postId', '==', postId),
      where('authorId', '==', uid),
      where('status', '==', 'hidden'),
      limit(MAX_HIDDEN_COMMENT_COUNT),
    ),
    observer,
  );
}

/** Reports `null` for a comment that is missing, deleted, or hidden from the account. */
export function watchComment(
  { firebase }: Account,
  commentId: string,
  { onValue }: Observer<Comment | null>,
): Unsubscribe {
  return watchDocument(getCollection(firebase, COMMENTS), commentId, {
    onValue: (comment) => onValue(comment?.status === 'deleted' ? null : comment),
    // The rules answer `permission-denied` for a missing or hidden comment.
    onError: () => onValue(null),
  });
}
