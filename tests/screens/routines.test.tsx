import { screen, waitFor } from '@testing-library/react-native';
import { listRoutines } from '@/domain/habits/routines';
import { DAILY_POST_COUNTS } from '@/domain/posts/dailyPostCounts';
import { POSTS } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { SETTINGS } from '@/domain/users/settings';
import { readQueuedPosts } from '@/features/composer/outbox/savedOutbox';
import { createDeviceStorage } from '@/shared/storage/deviceStorage';
import { doubleTapButton, fillField, findAlert, pressButton } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import { createTestPost } from '../support/posts';
import { readDocument, readDocuments, writeDocument } from '../support/server';
import { createTestUser } from '../support/users';

const FLAG_DUTY = {
  category: 'traffic',
  text: 'Flag duty',
  minutes: 30,
  place: { label: 'School gate', landmark: null, isNearby: false },
  audience: 'public',
};
const CAT_FEEDING = {
  ...FLAG_DUTY,
  category: 'animals',
  text: 'Fed the cats',
  audience: 'private',
};

let user;

beforeEach(async () => {
  user = await createTestUser();
  await writeDocument(SETTINGS, user.id, {
    routines: {
      flag: { ...FLAG_DUTY, sortIndex: 0, lastPostedDate: null },
      cats: { ...CAT_FEEDING, sortIndex: 1, lastPostedDate: null },
    },
  });
});

function waitForRoutines(expected) {
  return waitFor(async () => {
    const { routines } = await readDocument(SETTINGS, user.id);
    expect(listRoutines(routines)).toMatchObject(expected);
  });
}

test('a double tap on a routine after an offline start publishes it once', async () => {
  await launchApp({ user });
  await waitUntilSaved(user, 'Flag duty');
  await setAirplaneMode(true);
  await launchApp();

  await doubleTapButton('Post “Flag duty”');
  await screen.findByTestId('queued-post-card');
  await setAirplaneMode(false);

  await findAlert('+13 points');
  expect(await readDocuments(POSTS)).toMatchObject([FLAG_DUTY]);
  await waitForRoutines([{ lastPostedDate: getJstDate(new Date()) }, { lastPostedDate: null }]);
});

test('Undo leaves nothing on the server', async () => {
  await launchApp({ user });

  await pressButton('Post “Flag duty”');
  await pressButton('Undo');

  await waitFor(async () =>
    expect(await readQueuedPosts(createDeviceStorage(user.id))).toEqual([]),
  );
  expect(await readDocuments(POSTS)).toEqual([]);
  expect(await readDocuments(DAILY_POST_COUNTS)).toEqual([]);
  await waitForRoutines([{ lastPostedDate: null }, { lastPostedDate: null }]);
});

test('a routine that another device has posted today asks first', async () => {
  await launchApp({ user });
  await screen.findByRole('button', { name: 'Post “Flag duty”' });
  const { activityDate } = await createTestPost(user, FLAG_DUTY);
  await writeDocument(SETTINGS, user.id, { routines: { flag: { lastPostedDate: activityDate } } });

  await pressButton('“Flag duty”, posted today');

  expect(await screen.findByText('Post this again?')).toBeOnTheScreen();
  expect(screen.queryByTestId('queued-post-card')).toBeNull();
});

test("an own post's menu saves it as the last routine", async () => {
  const post = await createTestPost(user, { text: 'River clean-up' });
  await launchApp({ user, path: `/post/${post.id}` });
  await waitUntilSaved(user, 'Flag duty');

  await pressButton('More options');
  await pressButton('Save as a routine');

  await waitForRoutines([FLAG_DUTY, CAT_FEEDING, { text: 'River clean-up', minutes: 60 }]);
});

test('New Post is filled from a routine, with its audience', async () => {
  await launchApp({ user, path: '/new-post' });

  await pressButton('Routines');
  await pressButton('Fed the cats');
  await screen.findByDisplayValue('Fed the cats');
  await pressButton('Post');

  await waitFor(async () => expect(await readDocuments(POSTS)).toMatchObject([CAT_FEEDING]));
});

test('a private New Post stays private when a public routine fills it', async () => {
  await writeDocument(SETTINGS, user.id, { defaultAudience: 'private' });
  await launchApp({ user, path: '/new-post' });

  await pressButton('Routines');
  await pressButton('Flag duty');
  await screen.findByDisplayValue('Flag duty');
  await pressButton('Post');

  await waitFor(async () =>
    expect(await readDocuments(POSTS)).toMatchObject([{ ...FLAG_DUTY, audience: 'private' }]),
  );
});

describe('Routines', () => {
  beforeEach(() => launchApp({ user, path: '/routines' }));

  test('keeps the position of a moved routine when it is edited', async () => {
    await pressButton('Move “Fed the cats” up');
    await pressButton('Edit “Fed the cats”');
    await fillField('Description', 'Fed three cats');
    await pressButton('Save');

    await waitForRoutines([{ ...CAT_FEEDING, text: 'Fed three cats' }, FLAG_DUTY]);
  });

  test('removes a routine', async () => {
    await pressButton('Edit “Flag duty”');
    await pressButton('Remove routine');
    await pressButton('Remove');

    await waitForRoutines([CAT_FEEDING]);
  });
});
