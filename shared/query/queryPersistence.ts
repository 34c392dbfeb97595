import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
  type Persister,
} from '@tanstack/query-persist-client-core';
import {
  hashKey,
  partialMatchKey,
  type DehydratedState,
  type QueryKey,
} from '@tanstack/react-query';
import { z } from 'zod';
import type { Account } from '@/shared/account/account';
import { reportError } from '@/shared/errors/reportError';
import type { StorageEntry } from '@/shared/storage/deviceStorage';

/** A kind of query that is kept on the device, and is available at the next start without a request. */
export interface PersistedQuery {
  /** The prefix of the kind's keys. */
  rootKey: QueryKey;
  /** Parses the data from JSON. Data that fails is dropped, and fetched again. */
  schema: z.ZodType;
  /** Returns the keys to save, of this kind and of the kinds that it refers to. */
  listKeys?: (account: Account) => QueryKey[];
}

export interface PersistenceOptions {
  entry: StorageEntry<PersistedClient>;
  persistedQueries: PersistedQuery[];
}

type DehydratedQuery = DehydratedState['queries'][number];

const envelopeSchema = z.object({
  clientState: z.object({
    queries: z.array(z.object({ queryKey: z.array(z.unknown()), state: z.object({}) })),
  }),
});
export const persistedClientSchema = z.custom<PersistedClient>(
  (value) => envelopeSchema.safeParse(value).success,
);

export async function restoreQueries(account: Account, options: PersistenceOptions): Promise<void> {
  const { queryClient } = account;
  for (const { rootKey } of options.persistedQueries)
    queryClient.setQueryDefaults(rootKey, { gcTime: Infinity });
  await persistQueryClientRestore({
    queryClient,
    persister: createPersister(account, options),
    maxAge: Infinity,
  });
}

/** Saves the persisted queries once for each tick that changes one. Returns a stop function. */
export function startSavingQueries(account: Account, options: PersistenceOptions): () => void {
  const { queryClient } = account;
  const persister = createPersister(account, options);
  let timer: ReturnType<typeof setTimeout> | undefined;

  function saveQueries(): void {
    const keys = options.persistedQueries.flatMap(({ listKeys }) => listKeys?.(account) ?? []);
    const hashes = new Set(keys.map(hashKey));
    persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ queryHash, state }) =>
          hashes.has(queryHash) && state.data !== undefined,
        serializeData: selectFirstPage,
      },
    }).catch((error) => reportError(error, 'saveQueries'));
  }

  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    clearTimeout(timer);
    timer = setTimeout(saveQueries);
  });

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

function createPersister(
  { storage }: Account,
  { entry, persistedQueries }: PersistenceOptions,
): Persister {
  let savedJson = '';

  /** Restored data is stale, whatever the device's clock said when it was saved. */
  function parseQuery(query: DehydratedQuery): DehydratedQuery[] {
    const kind = persistedQueries.find(({ rootKey }) => partialMatchKey(query.queryKey, rootKey));
    const result = kind?.schema.safeParse(query.state.data);
    if (!result?.success) return [];
    const { data } = result;
    return [
      {
        ...query,
        state: { ...query.state, data, dataUpdatedAt: 0, error: null, status: 'success' },
      },
    ];
  }

  return {
    async persistClient(client) {
      const json = JSON.stringify(client.clientState.queries.map(({ state }) => state.data));
      if (json === savedJson) return;
      savedJson = json;
      await storage.write(entry, client);
    },
    async restoreClient() {
      const client = await storage.read(entry);
      if (!client) return undefined;
      return {
        ...client,
        clientState: { mutations: [], queries: client.clientState.queries.flatMap(parseQuery) },
      };
    },
    removeClient: () => storage.remove(entry),
  };
}

function selectFirstPage(data: unknown): unknown {
  const pages = data instanceof Object && 'pages' in data && data.pages;
  return Array.isArray(pages) ? { pages: pages.slice(0, 1), pageParams: [null] } : data;
}
