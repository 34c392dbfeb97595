import { useEffect } from 'react';
import { useStore } from 'zustand';
import { POSTS } from '@/domain/posts/post';
import { useAccount, type Account } from '@/shared/account/account';
import { getCollection, watchDocument } from '@/shared/firebase/firestoreReads';
import { getOutbox } from './outboxStore';

/** Removes each publication whose post is hidden or deleted, which the timeline never receives. */
export function usePublicationCleanup(): void {
  const account = useAccount();
  const publications = useStore(getOutbox(account), (state) => state.publications);

  useEffect(() => {
    const unsubscribeFunctions = publications.map(({ post }) => watchPublication(account, post.id));
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [account, publications]);
}

function watchPublication(account: Account, postId: string): () => void {
  function removePublication(): void {
    getOutbox(account).setState(({ publications }) => ({
      publications: publications.filter(({ post }) => post.id !== postId),
    }));
  }

  return watchDocument(getCollection(account.firebase, POSTS), postId, {
    onValue: (post) => {
      if (post?.status !== 'visible') removePublication();
    },
    onError: removePublication,
  });
}
