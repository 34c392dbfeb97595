import { REPORTS } from '@/domain/safety/report';
import { UPLOADS } from '@/functions/src/media/uploads';
import { createProfile } from '@/functions/src/users/createProfile';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { addReports, buildTarget } from '../support/moderation';
import { uploadTestPhoto } from '../support/photos';
import { readDocuments } from '../support/server';
import { createCaller, createTestUser, createTestUsers } from '../support/users';

const PROFILE = { displayName: 'Aoi', prefecture: '14', avatarUrl: null };

test('createProfile attaches an avatar that was uploaded before the profile existed', async () => {
  const caller = createCaller();
  const avatarUrl = await uploadTestPhoto(caller);

  await caller.call(createProfile, { ...PROFILE, avatarUrl });

  expect(await caller.readProfile()).toMatchObject({ avatarUrl });
  expect(await readDocuments(UPLOADS)).toMatchObject([{ target: { type: 'user', id: caller.id } }]);
});

test('updateProfile changes the name and prefecture, and no privileged field', async () => {
  const user = await createTestUser();

  await user.call(updateProfile, { ...PROFILE, role: 'moderator', totalPoints: 9_999 });

  expect(await user.readProfile()).toMatchObject({ ...PROFILE, role: 'member', totalPoints: 0 });
});

describe('the bio', () => {
  const bio = '𠮷'.repeat(160);
  let user;

  beforeEach(async () => {
    user = await createTestUser();
    await user.call(updateProfile, { ...PROFILE, bio });
  });

  test('stays when updateProfile receives none', async () => {
    await user.call(updateProfile, PROFILE);

    expect(await user.readProfile()).toMatchObject({ bio });
  });

  test.each([
    ['invalid-input', `${bio}a`],
    ['blocked-term', '死ね'],
  ])('is rejected with %s', async (code, rejectedBio) => {
    const request = user.call(updateProfile, { ...PROFILE, bio: rejectedBio });

    await expect(request).rejects.toMatchObject({ code });
  });

  test('is in the snapshot of a report on its user', async () => {
    await addReports(buildTarget('user', user), 1);

    expect(await readDocuments(REPORTS)).toMatchObject([{ snapshot: { bio } }]);
  });
});

test('updateProfile keeps the avatar when the request is repeated', async () => {
  const user = await createTestUser();
  const input = { ...PROFILE, avatarUrl: await uploadTestPhoto(user) };

  await user.call(updateProfile, input);
  await user.call(updateProfile, input);

  expect(await readDocuments(UPLOADS)).toHaveLength(1);
});

test('updateProfile deletes a removed avatar', async () => {
  const user = await createTestUser();
  await user.call(updateProfile, { ...PROFILE, avatarUrl: await uploadTestPhoto(user) });

  await user.call(updateProfile, PROFILE);

  expect(await readDocuments(UPLOADS)).toEqual([]);
});

test("updateProfile rejects another user's upload", async () => {
  const [user, other] = await createTestUsers(2);
  const input = { ...PROFILE, avatarUrl: await uploadTestPhoto(other) };

  await expect(user.call(updateProfile, input)).rejects.toMatchObject({ code: 'photo-missing' });
});
