import { screen, within } from '@testing-library/react-native';
import { getJstMonth, shiftMonth } from '@/domain/time/calendar';
import { SETTINGS } from '@/domain/users/settings';
import { composeLitterPickup, pressButton, selectOption } from '../support/app/actions';
import { LAST_YEAR, selectMonth, selectYear } from '../support/app/history';
import { launchApp } from '../support/app/launchApp';
import { setAirplaneMode } from '../support/app/network';
import { waitUntilSaved } from '../support/app/savedQueries';
import { createPostOn, writePostsOn } from '../support/history';
import { changeTestPost, createTestPost } from '../support/posts';
import { writeDocument } from '../support/server';
import { createTestUser, grantPoints } from '../support/users';

let user;

beforeEach(async () => {
  user = await createTestUser({ displayName: 'Haruka' });
});

async function openMonthOfLastYear(monthName) {
  await launchApp({ user, path: '/history' });
  await selectYear(LAST_YEAR);
  await selectMonth(monthName);
}

async function expectTotals({ postCount, duration, points }) {
  expect(await screen.findByLabelText(`Activities, ${postCount}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Time given, ${duration}`)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Points, ${points}`)).toBeOnTheScreen();
}

describe('History', () => {
  test('groups a year by the month of each activity, not of its posting', async () => {
    await createPostOn(user, `${LAST_YEAR}-04-02`, { activityDate: `${LAST_YEAR}-03-30` });
    await createPostOn(user, `${LAST_YEAR}-05-10`);

    await openMonthOfLastYear('All months');

    expect(await screen.findByText(`March ${LAST_YEAR}`)).toBeOnTheScreen();
    expect(screen.getByText(`May ${LAST_YEAR}`)).toBeOnTheScreen();
    expect(screen.queryByText(`April ${LAST_YEAR}`)).not.toBeOnTheScreen();
  });

  test('lists only the day that is selected in the calendar', async () => {
    await createPostOn(user, `${LAST_YEAR}-05-01`, { text: 'Night round' });
    await createPostOn(user, `${LAST_YEAR}-05-02`, { text: 'Beach clean' });
    await openMonthOfLastYear('May');

    await pressButton('1 May, 1 activity');

    expect(screen.getByText('Night round')).toBeOnTheScreen();
    expect(screen.queryByText('Beach clean')).not.toBeOnTheScreen();
  });

  test('steps back a month, and never past the current one', async () => {
    await launchApp({ user, path: '/history' });

    await pressButton('Previous month');
    await pressButton('Next month');

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });

  test('totals only the selected category', async () => {
    await createTestPost(user, { category: 'litter', minutes: 90 });
    await createTestPost(user, { category: 'patrol' });
    await launchApp({ user, path: '/history' });
    // Timeline has the same button, and shows until the app opens the link.
    await screen.findByRole('button', { name: /^Year, / });

    await pressButton(/^Category, /);
    await selectOption('Litter pickup');

    await expectTotals({ postCount: 1, duration: '1 h 30 min', points: '+19' });
  });

  test('marks a private post', async () => {
    await createTestPost(user, { audience: 'private' });

    await launchApp({ user, path: '/history' });

    expect(await screen.findByTestId('activity-row')).toHaveTextContent(/Only me/);
  });

  describe('with a hidden post,', () => {
    beforeEach(async () => {
      await createTestPost(user, { minutes: 90 });
      await changeTestPost(user, await createTestPost(user), {
        status: 'hidden',
        hiddenReason: 'moderator',
      });
      await launchApp({ user, path: '/history' });
    });

    test('marks it', async () => {
      expect(await screen.findByText('Hidden')).toBeOnTheScreen();
    });

    test('omits it from the totals', async () => {
      await expectTotals({ postCount: 1, duration: '1 h 30 min', points: '+19' });
    });
  });

  test('adds a new post to a month of more than one page', async () => {
    await writePostsOn(user, Array(101).fill(`${LAST_YEAR}-05-01`));
    await openMonthOfLastYear('May');
    await screen.findByLabelText('Activities, 101');

    await createPostOn(user, `${LAST_YEAR}-05-02`, { minutes: 30 });

    await expectTotals({ postCount: 102, duration: '51 h', points: '+1,326' });
  });
});

describe('a share card', () => {
  test("shows the month's totals", async () => {
    await createTestPost(user, { minutes: 90 });
    await launchApp({ user, path: '/history' });

    await pressButton('Export and share');
    await pressButton('Share this month');

    expect(
      within(await screen.findByTestId('share-card')).getByText('1 h 30 min'),
    ).toBeOnTheScreen();
  });

  test("shows the user's rank and points", async () => {
    await grantPoints(user, 480);
    await launchApp({ user, path: '/profile' });

    await pressButton('Share your rank');

    expect(
      within(await screen.findByTestId('share-card')).getByText('Rank C · 480 points'),
    ).toBeOnTheScreen();
  });
});

describe('History after an offline restart', () => {
  test('shows last month if it has been opened', async () => {
    const lastMonth = shiftMonth(getJstMonth(new Date()), -1);
    await createPostOn(user, `${lastMonth}-10`, { text: 'Night round', audience: 'private' });
    await launchApp({ user, path: '/history' });
    await pressButton('Previous month');
    await waitUntilSaved(user, 'Night round');
    await screen.findByText('Night round');

    await setAirplaneMode(true);
    await launchApp({ path: '/history' });
    await pressButton('Previous month');

    expect(await screen.findByText('Night round')).toBeOnTheScreen();
  });

  test('shows a new private post, although History has never been opened', async () => {
    await writeDocument(SETTINGS, user.id, { defaultAudience: 'private' });
    await launchApp({ user });
    await composeLitterPickup('Night round');
    await pressButton('Post');
    await waitUntilSaved(user, 'Night round');
    await waitUntilSaved(user, 'periodConfirmations');

    await setAirplaneMode(true);
    await launchApp({ path: '/history' });

    expect(await screen.findByTestId('activity-row')).toHaveTextContent(/Night round/);
  });

  test('says that a month will load, if it was saved before its first post', async () => {
    await launchApp({ user, path: '/history' });
    await screen.findByText(/^No activities in/);
    await waitUntilSaved(user, 'periodPosts');
    await launchApp();
    const { activityDate } = await createTestPost(user, { audience: 'private' });
    await waitUntilSaved(user, `"${activityDate}":1`);

    await setAirplaneMode(true);
    await launchApp({ path: '/history' });

    expect(await screen.findByText('This will load when you are back online.')).toBeOnTheScreen();
  });
});
