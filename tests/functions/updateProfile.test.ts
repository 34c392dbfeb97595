import { UPLOADS } from '@/functions/src/media/uploads';
import { createProfile } from '@/functions/src/users/createProfile';
import { updateProfile } from '@/functions/src/users/updateProfile';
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
