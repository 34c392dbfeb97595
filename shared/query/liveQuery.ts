import { hashKey, type QueryKey } from '@tanstack/react-query';
import type { DocumentData } from 'firebase/firestore';
import type { CollectionDefinition } from '@/domain/documents';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { convertToApiError } from '@/shared/firebase/convertToApiError';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { getCollection, watchDocument, type Observer } from '@/shared/firebase/firestoreReads';
import { watchWithRetry } from '@/shared/firebase/watchWithRetry';

/** A query whose data a Firestore listener writes. Repositories build these. */
export interface LiveQuery<Data> {
  /** Must determine `subscribe`: equal keys share one listener. */
  queryKey: QueryKey;
  subscribe: (observer: Observer<Data>) => () => void;
  /** Set if the key is also fetched without a listener. */
  queryFn?: () => Promise<Data>;
  /** The data while the rules deny the read. Without it, a denial is an error. */
  deniedData?: Data;
}

/** Builds the query of one document. Its data is `missingData` while the document does not exist. */
export function buildDocumentQuery<Document extends DocumentData, Missing>(
  firebase: FirebaseClients,
  queryKey: QueryKey,
  definition: CollectionDefinition<Document>,
  id: string,
  missingData: Missing,
): LiveQuery<Document | Missing> {
  return {
    queryKey,
    subscribe: ({ onValue, onError }) =>
      watchDocument(getCollection(firebase, definition), id, {
        onValue: (data) => onValue(data ?? missingData),
        onError,
      }),
  };
}

interface Listener {
  referenceCount: number;
  unsubscribe: () => void;
}

const getListeners = defineAccountValue(() => new Map<string, Listener>());

/** Starts the listener of `liveQuery` unless it is running. Returns a function that releases it. */
export function retainListener<Data>(account: Account, liveQuery: LiveQuery<Data>): () => void {
  const listeners = getListeners(account);
  const hash = hashKey(liveQuery.queryKey);
  const listener = listeners.get(hash) ?? {
    referenceCount: 0,
    unsubscribe: startListener(account, liveQuery),
  };
  listeners.set(hash, listener);
  listener.referenceCount += 1;

  // Deferred, so that an effect which releases and retains a query does not read it again.
  return () =>
    queueMicrotask(() => {
      listener.referenceCount -= 1;
      if (listener.referenceCount > 0) return;
      listeners.delete(hash);
      listener.unsubscribe();
    });
}

export function restartListener<Data>(account: Account, liveQuery: LiveQuery<Data>): void {
  const listener = getListeners(account).get(hashKey(liveQuery.queryKey));
  if (!listener) return;
  listener.unsubscribe();
  listener.unsubscribe = startListener(account, liveQuery);
}

function startListener<Data>(
  { queryClient }: Account,
  { queryKey, subscribe, deniedData }: LiveQuery<Data>,
): () => void {
  function setData(data: Data): void {
    queryClient.setQueryData(queryKey, data);
  }

  function setError(error: Error | null): void {
    queryClient.getQueryCache().get(hashKey(queryKey))?.setState({ error });
  }

  setError(null);
  // A denied listener is retried too, so that a restored document appears again.
  return watchWithRetry(subscribe, {
    onValue: setData,
    onError(error) {
      const isDenied = convertToApiError(error).code === 'permission-denied';
      if (isDenied && deniedData !== undefined) setData(deniedData);
      else setError(error);
    },
  });
}
