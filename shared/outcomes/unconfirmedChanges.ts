import { z } from 'zod';
import { callableGroupSchema, type Contract } from '@/domain/api/contract';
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

const getState = defineAccountValue((): { changes: UnconfirmedChange[] } => ({ changes: [] }));

/** Loads the changes of earlier runs, once, and returns them. */
export const restoreChanges = defineAccountValue(async (account) => {
  const changes = (await account.storage.read(SAVED_CHANGES)) ?? [];
  getState(account).changes = changes;
  return changes;
});

export function listUnconfirmedInputs<Input extends z.ZodType>(
  account: Account,
  contract: Contract<Input, z.ZodType>,
): z.output<Input>[] {
  return getState(account)
    .changes.filter(({ name }) => name === contract.name)
    .map(({ input }) => contract.input.parse(input));
}

export function addChange(account: Account, change: UnconfirmedChange): void {
  saveChanges(account, [...getState(account).changes, change]);
}

export function removeChange(account: Account, change: UnconfirmedChange): void {
  const otherChanges = getState(account).changes.filter((other) => other !== change);
  saveChanges(account, otherChanges);
}

function saveChanges(account: Account, changes: UnconfirmedChange[]): void {
  getState(account).changes = changes;
  // A sign-out has cleared the account's storage, which must stay empty.
  if (account.firebase.auth.currentUser?.uid !== account.uid) return;
  account.storage.writeInBackground(SAVED_CHANGES, changes);
}
