import { POSTS, type Post } from '@/domain/posts/post';
import type { Account } from '@/shared/account/account';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import { getCollection, watchDocument, type Observer } from '@/shared/firebase/firestoreReads';
import { evictPost } from './postCache';
import { preloadPostCards } from './preloadPostCards';

/** Keeps the cached post current, and reports whether the account can read it. */
export function watchPost(
  account: Account,
  postId: string,
  observer: Observer<{ isAvailable: boolean }>,
): () => void {
  function reportUnavailable(): void {
    observer.onValue({ isAvailable: false });
    evictPost(account, postId);
  }

  function receivePost(post: Post | null): void {
    if (!post || post.status === 'deleted') return reportUnavailable();
    observer.onValue({ isAvailable: true });
    preloadPostCards(account, [post]).catch(observer.onError);
  }

  /** The rules deny a missing post, and another member's hidden or deleted post. */
  function receiveError(error: Error): void {
    if (convertToApiError(error).code === 'permission-denied') return reportUnavailable();
    observer.onError(error);
  }

  return watchDocument(getCollection(account.firebase, POSTS), postId, {
    onValue: receivePost,
    onError: receiveError,
  });
}
