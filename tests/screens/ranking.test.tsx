import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BLOCKS, getBlockId } from '@/domain/safety/block';
import { pressButton, pullToRefresh, scrollList, selectOption } from '../support/app/actions';
import { launchApp, quitApp } from '../support/app/launchApp';
import { createRankedUser, writeTiedUsers } from '../support/ranking';
import { setServerTime, writeDocument } from '../support/server';
import { createTestUser, grantPoints } from '../support/users';

async function selectTab(name) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

async function openRanking(user) {
  await launchApp({ user });
  await selectTab('Ranking');
}

test('Ranking with no ranked user shows the empty state and an invitation', async () => {
  await openRanking(await createTestUser());

  expect(await screen.findByText('Nobody is ranked yet')).toBeOnTheScreen();
  expect(await screen.findByText('Join the ranking')).toBeOnTheScreen();
});

test.each([
  { otherIds: [], placeholderCount: 2 },
  { otherIds: ['ren'], placeholderCount: 1 },
])(
  'Ranking with fewer than three users shows $placeholderCount placeholder cards',
  async ({ otherIds, placeholderCount }) => {
    await writeTiedUsers(otherIds, { points: 10 });
    await openRanking(await createRankedUser({ points: 16 }));

    expect(await screen.findByLabelText('You, 1st, 16 points, In the lead')).toBeOnTheScreen();
    expect(screen.getAllByText('Still open')).toHaveLength(placeholderCount);
  },
);

describe('a tie of 22 users', () => {
  beforeEach(async () => {
    const tiedIds = Array.from({ length: 21 }, (_, index) => `member-${101 + index}`);
    await writeTiedUsers(tiedIds, { points: 50 });
    await openRanking(await createRankedUser({ displayName: 'Aoi', points: 50 }));
  });

  test('shows the newest of them as 22nd in the pinned bar', async () => {
    expect(
      await screen.findByLabelText('You, 22nd, 50 points, Level on points with 21st'),
    ).toBeOnTheScreen();
  });

  test('continues across the page boundary', async () => {
    await screen.findByLabelText(/^Gold, 1st/);

    await waitFor(() => {
      scrollList('ranking-list', 1_100);
      expect(screen.queryByLabelText(/^22nd, Aoi/)).not.toBeNull();
    });

    expect(screen.getByLabelText(/^20th, member-120/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^21st, member-121/)).toBeOnTheScreen();
  });
});

test('This month excludes points of earlier months', async () => {
  const user = await createRankedUser({ displayName: 'Aoi', points: 16 });
  setServerTime('2026-01-10T10:00:00+09:00');
  await createRankedUser({ displayName: 'Takeshi', points: 30 });
  setServerTime(new Date().toISOString());
  await openRanking(user);
  await screen.findByText('14 points behind 1st');

  await selectTab('This month');

  expect(await screen.findByLabelText(/^Gold, 1st, Aoi/)).toBeOnTheScreen();
  expect(screen.queryByText('Takeshi')).toBeNull();
});

test('choosing a prefecture ranks only its members', async () => {
  await createRankedUser({ displayName: 'Takeshi', points: 30, prefecture: '16' });
  const user = await createRankedUser({ displayName: 'Aoi', points: 16, prefecture: '14' });
  await openRanking(user);

  await pressButton('Area, Nationwide');
  await selectOption('Kanagawa');

  expect(await screen.findByLabelText(/^Gold, 1st, Aoi/)).toBeOnTheScreen();
  expect(screen.queryByText('Takeshi')).toBeNull();
});

test('Ranking keeps its tab and area after a restart', async () => {
  await openRanking(await createTestUser());
  await selectTab('This month');
  await pressButton('Area, Nationwide');
  await selectOption('Kanagawa');
  await quitApp();

  await launchApp({ path: '/ranking' });

  expect(await screen.findByRole('button', { name: 'Area, Kanagawa' })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'This month' })).toBeSelected();
});

describe('a link to a prefecture and a past month', () => {
  beforeEach(async () => {
    setServerTime('2026-01-10T10:00:00+09:00');
    await createRankedUser({ displayName: 'Takeshi', points: 30, prefecture: '16' });
    const user = await createRankedUser({ points: 16, prefecture: '14' });
    setServerTime(new Date().toISOString());
    await launchApp({ user, path: '/ranking?prefecture=14&month=2026-01' });
  });

  test('opens their final standings', async () => {
    expect(await screen.findByText('Finished 1st')).toBeOnTheScreen();
  });

  test('keeps the month when the area changes', async () => {
    await pressButton('Area, Kanagawa');
    await selectOption('Nationwide');

    expect(await screen.findByText('Finished 2nd')).toBeOnTheScreen();
  });
});

test('a blocked user is masked and keeps their position', async () => {
  const blockedUser = await createRankedUser({ displayName: 'Riku', points: 30, prefecture: '13' });
  const user = await createRankedUser({ points: 16 });
  await writeDocument(BLOCKS, getBlockId(user.id, blockedUser.id), {
    blockerId: user.id,
    blockedId: blockedUser.id,
    userIds: [user.id, blockedUser.id],
  });

  await openRanking(user);

  expect(await screen.findByLabelText('Gold, 1st, Hidden member, 30 points')).toBeDisabled();
});

test('returning to Ranking shows points earned meanwhile', async () => {
  const user = await createRankedUser({ displayName: 'Aoi', points: 16 });
  await openRanking(user);
  await screen.findByLabelText(/^You, 1st, 16 points/);
  await selectTab('Timeline');
  await grantPoints(user, 10);
  await screen.findByLabelText('Rank C, 26 points');

  await selectTab('Ranking');

  expect(await screen.findByLabelText(/^You, 1st, 26 points/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Gold, 1st, Aoi, Rank C, 26 points')).toBeOnTheScreen();
});

test("pull-to-refresh shows a member's new rank beside their new points", async () => {
  const member = await createRankedUser({ displayName: 'Mei', points: 995 });
  await openRanking(await createTestUser());
  await screen.findByLabelText('Gold, 1st, Mei, Rank C, 995 points');
  await grantPoints(member, 10);

  pullToRefresh('ranking-list');

  expect(await screen.findByLabelText('Gold, 1st, Mei, Rank B, 1,005 points')).toBeOnTheScreen();
});
