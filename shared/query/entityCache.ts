import type { QueryKey, UseQueryOptions } from '@tanstack/react-query';
import DataLoader from 'dataloader';
import { defineAccountValue, type Account } from '@/shared/account/account';
import { ENTITY_KEY } from '@/shared/network/createQueryClient';

type EntityQuery<Value> = UseQueryOptions<Value> & { queryFn: () => Promise<Value> };

/** One query per id, so that a change shows on every screen and re-renders only its own row. */
export interface EntityCache<Value> {
  /** The prefix of every key. */
  rootKey: QueryKey;
  getKey: (id: string) => QueryKey;
  /** For useQuery. It fetches a missing value, and leaves a stale one to `preloadValues`. */
  buildQuery: (account: Account, id: string) => EntityQuery<Value>;
  getValue: (account: Account, id: string) => Value | undefined;
  setValue: (account: Account, id: string, value: Value) => void;
  /** Fetches the values that are missing, stale or `null`. */
  preloadValues: (account: Account, ids: string[]) => Promise<Value[]>;
  refetchValues: (account: Account, ids: string[]) => Promise<Value[]>;
  /** Marks every value as stale, so that the next page refetches its own. */
  expireValues: (account: Account) => void;
}

/** `fetchBatch` receives the ids requested in one tick, and resolves to their values in order. */
export function defineEntityCache<Value>(
  name: string,
  fetchBatch: (account: Account, ids: string[]) => Promise<Value[]>,
): EntityCache<Value> {
  const rootKey = [ENTITY_KEY, name];
  const getLoader = defineAccountValue(
    (account) =>
      new DataLoader<string, Value>((ids) => fetchBatch(account, [...ids]), { cache: false }),
  );

  function getKey(id: string): QueryKey {
    return [...rootKey, id];
  }

  function getValue(account: Account, id: string): Value | undefined {
    return account.queryClient.getQueryData<Value>(getKey(id));
  }

  async function fetchValue(account: Account, id: string): Promise<Value> {
    const previousValue = getValue(account, id);
    const fetchedValue = await getLoader(account).load(id);
    const currentValue = getValue(account, id);
    // A value that a listener or a mutation set during the fetch is newer.
    return currentValue === undefined || currentValue === previousValue
      ? fetchedValue
      : currentValue;
  }

  function buildQuery(account: Account, id: string): EntityQuery<Value> {
    return { queryKey: getKey(id), queryFn: () => fetchValue(account, id) };
  }

  return {
    rootKey,
    getKey,
    buildQuery,
    getValue,
    setValue: (account, id, value) => void account.queryClient.setQueryData(getKey(id), value),
    preloadValues: (account, ids) =>
      Promise.all(ids.map((id) => account.queryClient.query(buildQuery(account, id)))),
    refetchValues: (account, ids) =>
      Promise.all(
        ids.map((id) => account.queryClient.query({ ...buildQuery(account, id), staleTime: 0 })),
      ),
    expireValues: ({ queryClient }) =>
      void queryClient.invalidateQueries({ queryKey: rootKey, refetchType: 'none' }),
  };
}
