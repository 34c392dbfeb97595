import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { parse } from 'papaparse';
import { shiftDate } from '@/domain/time/calendar';
import { findAlert, pressButton } from '../support/app/actions';
import { LAST_YEAR, selectMonth, selectYear } from '../support/app/history';
import { launchApp } from '../support/app/launchApp';
import { createPostOn, writePostsOn } from '../support/history';
import { changeTestPost, createTestPost } from '../support/posts';
import { setServerTime } from '../support/server';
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

describe('the activity report', () => {
  test("equals History's totals across a year boundary, with 1,000 activities", async () => {
    const startYear = LAST_YEAR - 1;
    setServerTime(`${startYear}-01-01T12:00:00+09:00`);
    const volunteer = await createTestUser();
    // Five a day: 610 from September to December, then 390 from January to March.
    const dates = Array.from({ length: 1000 }, (_, index) =>
      shiftDate(`${startYear}-09-01`, Math.floor(index / 5)),
    );
    await writePostsOn(volunteer, dates);
    const { fileSharer } = await launchApp({ user: volunteer, path: '/history' });

    await selectMonth('All months');
    await selectYear(LAST_YEAR);
    await expectTotals({ postCount: 390, duration: '195 h', points: '+5,070' });
    await selectYear(startYear);
    await expectTotals({ postCount: 610, duration: '305 h', points: '+7,930' });

    await pressButton('Export and share');
    await pressButton('Activity report (PDF, CSV)');
    fireEvent.press(await screen.findByRole('tab', { name: 'Fiscal year' }));
    await selectYear(`FY ${startYear}`);
    await expectTotals({ postCount: '1,000', duration: '500 h', points: '+13,000' });

    await pressButton('Export CSV');
    await waitFor(() => expect(fileSharer.shareCsv).toHaveBeenCalled());
    expect(parse(fileSharer.shareCsv.mock.lastCall[1], { header: true }).data).toHaveLength(1000);
  });

  test('exports a PDF that is named after its period', async () => {
    await createPostOn(user, `${LAST_YEAR}-05-01`, { text: 'Night round' });
    const { fileSharer } = await launchApp({
      user,
      path: `/activity-report?kind=month&year=${LAST_YEAR}&month=5`,
    });

    await pressButton('Export PDF');

    await waitFor(() =>
      expect(fileSharer.sharePdf).toHaveBeenCalledWith(
        `ichizen-report_${LAST_YEAR}-05-01_${LAST_YEAR}-05-31.pdf`,
        expect.stringContaining('Night round'),
      ),
    );
  });

  test('shows an error when the file cannot be created', async () => {
    await createTestPost(user);
    const { fileSharer } = await launchApp({ user, path: '/activity-report' });
    fileSharer.shareCsv.mockRejectedValue(new Error('no space left on device'));

    await pressButton('Export CSV');

    expect(await findAlert(/The file could not be created/)).toBeOnTheScreen();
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
