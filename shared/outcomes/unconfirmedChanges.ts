import { z } from 'zod';
import { createStore } from 'zustand';
import { callableGroupSchema } from '@/domain/api/contract';
import { defineAccountValue, type Account } from '@/shared/account/account';

const changeSchema = z.object({
  name: z.string(),
  group: callableGroupSchema,
  input: z.unknown(),
  successMessage: z.string().optional(),
});

/** A call that was sent, and to which no response has arrived. */
export type UnconfirmedChange = z.infer<typeof changeSchema>;

const SAVED_CHANGES = { name: 'unconfirmedChanges', version: 1, schema: z.array(changeSchema) };

export const getChangeStore = defineAccountValue(() =>
  createStore<{ changes: UnconfirmedChange[] }>(() => ({ changes: [] })),
);

/** Adds the changes of earlier runs to the store, once, and returns them. */
export const restoreChanges = defineAccountValue(async (account) => {
  const changes = (await account.storage.read(SAVED_CHANGES)) ?? [];
  getChangeStore(account).setState({ changes });
  return changes;
});

export function addChange(account: Account, change: UnconfirmedChange): void {
  saveChanges(account, [...getChangeStore(account).getState().changes, change]);
}

export function removeChange(account: Account, change: UnconfirmedChange): void {
  const { changes } = getChangeStore(account).getState();
  saveChanges(
    account,
    changes.filter((other) => other !== change),
  );
}

function saveChanges(account: Account, changes: UnconfirmedChange[]): void {
  getChangeStore(account).setState({ changes });
  // A sign-out has cleared the account's storage, which must stay empty.
  if (account.firebase.auth.currentUser?.uid !== account.uid) return;
  account.storage.writeInBackground(SAVED_CHANGES, changes);
}
