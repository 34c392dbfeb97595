import type { QueryClient } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { FirebaseClients } from '@/shared/firebase/firebaseClients';
import { createQueryClient } from '@/shared/network/createQueryClient';
import { createDeviceStorage, type DeviceStorage } from '@/shared/storage/deviceStorage';

/** One sign-in. All of a user's client state belongs to it, so none reaches the next account. */
export interface Account {
  uid: string;
  firebase: FirebaseClients;
  queryClient: QueryClient;
  storage: DeviceStorage;
}

export function createAccount(uid: string, firebase: FirebaseClients): Account {
  return { uid, firebase, queryClient: createQueryClient(), storage: createDeviceStorage(uid) };
}

/** Returns a getter of a value, such as a store, that is created once per account. */
export function defineAccountValue<Value>(
  createValue: (account: Account) => Value,
): (account: Account) => Value {
  const values = new WeakMap<Account, Value>();
  return (account) => {
    const value = values.get(account) ?? createValue(account);
    values.set(account, value);
    return value;
  };
}

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}
