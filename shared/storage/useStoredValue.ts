import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { useAccount } from '@/shared/account/account';
import type { StorageEntry } from './deviceStorage';

/** Reads the account's `entry` once per mount: `undefined` while loading, `null` if it is absent. */
export function useStoredValue<Value>(entry: StorageEntry<Value>): Value | null | undefined {
  const { storage } = useAccount();
  const { data, isError } = useQuery({
    queryKey: ['storage', entry.name, useId()],
    queryFn: () => storage.read(entry),
    staleTime: Infinity,
    gcTime: 0,
  });
  return isError ? null : data;
}
