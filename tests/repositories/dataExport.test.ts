import { buffer } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { deleteApp } from 'firebase/app';
import sharp from 'sharp';
import { exportPhotos, exportRecords } from '@/features/settings/dataExport/dataExport';
import { getHiddenPhoto } from '@/functions/src/media/getHiddenPhoto';
import { createClientAccount } from '../support/clientAccount';
import { createFullAccount, PERSONAL_MARKER } from '../support/fullAccount';
import { createTestPost } from '../support/posts';

let account;

afterEach(() => deleteApp(account.firebase.firestore.app));

/** Runs `exportData` as `user`, under the rules. */
async function runExport(exportData, user) {
  account = { uid: user.id, firebase: { ...createClientAccount(user).firebase, auth: {} } };
  const result = { progress: [] };
  const services = {
    fileSharer: { shareFile: async ({ content }) => (result.bytes = await buffer(content)) },
    mediaStore: {
      fetchHiddenUri: async (url, variant) =>
        (await user.call(getHiddenPhoto, { url, variant })).dataUri,
    },
  };
  await exportData({ account, services, onProgress: (progress) => result.progress.push(progress) });
  return result;
}

test("exportRecords has every page of the member's own records", async () => {
  const { user } = await createFullAccount({ postCount: 60 });
  await createTestPost(user, { audience: 'private' });

  const data = JSON.parse((await runExport(exportRecords, user)).bytes);

  expect(data.posts).toHaveLength(61);
  expect(data.pointHistory).toContainEqual(expect.objectContaining({ reason: 'post-published' }));
  expect(data).toMatchObject({
    profile: { displayName: PERSONAL_MARKER },
    comments: [{ authorId: user.id }],
    purchases: [{ userId: user.id }],
    tipsSent: [{ amount: 50 }],
    tipsReceived: [{ amount: 1_100 }],
    hostedEvents: [{ state: 'scheduled' }],
    participations: [{ status: 'going' }, { status: 'going' }],
    confirmedTime: [{ minutes: 120 }],
    payouts: [{ status: 'paid' }],
  });
});

test('exportPhotos archives the avatar and the public and private photos, with progress', async () => {
  const { user, photoUrls } = await createFullAccount();
  const { activityDate } = await createTestPost(user, {
    audience: 'private',
    photoUrls: [photoUrls[2]],
  });

  const { bytes, progress } = await runExport(exportPhotos, user);

  const files = unzipSync(bytes);
  expect(Object.keys(files)).toEqual([
    'profile.webp',
    `${activityDate}_1.webp`,
    `${activityDate}_2.webp`,
  ]);
  expect(await sharp(Buffer.from(files['profile.webp'])).metadata()).toMatchObject({
    format: 'webp',
    width: 4,
  });
  expect(progress.map(({ count }) => count)).toEqual([0, 1, 2, 3]);
});
