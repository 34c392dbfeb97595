import { deleteApp } from 'firebase/app';
import { USERS } from '@/domain/users/user';
import { userCache } from '@/features/users/services/userRepository';
import { createClientAccount } from '../support/clientAccount';
import { writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('@react-native-async-storage/async-storage', () => ({}));

let account;
let viewer;
let suspendedUser;

beforeEach(async () => {
  viewer = await createTestUser();
  suspendedUser = await createTestUser({ displayName: 'Riku' });
  await writeDocument(USERS, suspendedUser.id, { status: 'suspended' });
  account = createClientAccount(viewer);
});
afterEach(() => deleteApp(account.firebase.firestore.app));

function getCachedUser({ id }) {
  return userCache.getValue(account, id);
}

test('userCache resolves to null for a suspended user', async () => {
  expect(await userCache.refetchValues(account, [suspendedUser.id])).toEqual([null]);
});

describe('userCache.preloadValues', () => {
  test('caches null for the suspended user of a full batch', async () => {
    const missingIds = Array.from({ length: 28 }, (_, index) => `missing-${index}`);

    await userCache.preloadValues(account, [viewer.id, suspendedUser.id, ...missingIds]);

    expect([viewer, suspendedUser].map(getCachedUser)).toMatchObject([{ id: viewer.id }, null]);
  });

  test('fetches a user again once they are restored', async () => {
    await userCache.preloadValues(account, [suspendedUser.id]);
    await writeDocument(USERS, suspendedUser.id, { status: 'active' });

    await userCache.preloadValues(account, [suspendedUser.id]);

    expect(getCachedUser(suspendedUser)).toMatchObject({ displayName: 'Riku' });
  });

  test('fetches a suspended user for a moderator', async () => {
    await writeDocument(USERS, viewer.id, { role: 'moderator' });
    userCache.setValue(account, viewer.id, await viewer.readProfile());

    await userCache.preloadValues(account, [suspendedUser.id]);

    expect(getCachedUser(suspendedUser)).toMatchObject({ displayName: 'Riku' });
  });

  test("keeps the account's own profile while it is under review", async () => {
    await writeDocument(USERS, viewer.id, { isUnderReview: true });
    const profile = await viewer.readProfile();
    account.queryClient.setQueryData(userCache.getKey(viewer.id), profile, { updatedAt: 0 });

    await userCache.preloadValues(account, [viewer.id]);

    expect(getCachedUser(viewer)).toEqual(profile);
  });
});
