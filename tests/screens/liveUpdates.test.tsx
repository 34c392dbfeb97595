import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '@/domain/api/errors';
import { ALL_TIME_PERIOD, defineScores } from '@/domain/points/scores';
import * as functionClient from '@/shared/firebase/callFunction';
import { pullToRefresh, scrollList } from '../support/app/actions';
import { launchApp } from '../support/app/launchApp';
import { changeTestPost, createTestPost, likePost } from '../support/posts';
import { createRankedUser, writeTiedUsers } from '../support/ranking';
import { writeDocument } from '../support/server';
import { createTestUser, grantPoints } from '../support/users';

afterEach(
  () =>
    jest.isMockFunction(functionClient.callFunction) && functionClient.callFunction.mockRestore(),
);

describe('an open Ranking', () => {
  const tiedIds = Array.from({ length: 22 }, (_, index) => `member-${101 + index}`);

  function scrollToRow(label) {
    return waitFor(() => {
      scrollList('ranking-list', 1_100);
      return screen.getByLabelText(label);
    });
  }

  test("shows the member's first points", async () => {
    const user = await createTestUser({ displayName: 'Aoi' });
    await launchApp({ user, path: '/ranking' });
    await screen.findByText('Join the ranking');

    await grantPoints(user, 16);

    expect(await screen.findByLabelText(/^You, 1st, 16 points/)).toBeOnTheScreen();
  });

  test('derives a rank from the points beside it', async () => {
    const member = await createRankedUser({ displayName: 'Mei', points: 995 });
    await writeDocument(defineScores(ALL_TIME_PERIOD), member.id, { points: 1_011 });

    await launchApp({ user: await createTestUser(), path: '/ranking' });

    expect(await screen.findByLabelText('Gold, 1st, Mei, Rank B, 1,011 points')).toBeOnTheScreen();
  });

  test('counts a member who overtakes between two pages', async () => {
    await writeTiedUsers(tiedIds, { points: 50 });
    await launchApp({ user: await createTestUser(), path: '/ranking' });
    await screen.findByLabelText(/^4th, member-104/);

    await writeTiedUsers(['member-122'], { points: 60 });

    expect(await scrollToRow(/^22nd, member-121/)).toBeOnTheScreen();
  });

  test("moves the member's row across loaded pages", async () => {
    await writeTiedUsers(tiedIds, { points: 50 });
    const user = await createRankedUser({ displayName: 'Aoi', points: 40 });
    await launchApp({ user, path: '/ranking' });
    await scrollToRow(/^23rd, Aoi/);

    await grantPoints(user, 20);

    expect(await screen.findByLabelText(/^23rd, member-122/)).toBeOnTheScreen();
  });

  test('reports a failed refresh of the position', async () => {
    await launchApp({ user: await createRankedUser({ points: 16 }), path: '/ranking' });
    await screen.findByLabelText(/^You, 1st/);
    jest
      .spyOn(functionClient, 'callFunction')
      .mockRejectedValue(new ApiError('unreachable', 'no response'));

    await waitFor(() => {
      pullToRefresh('ranking-list');
      expect(functionClient.callFunction).toHaveBeenCalled();
    });

    expect(await screen.findByLabelText(/^Your position did not load/)).toBeOnTheScreen();
  });
});

describe('a change to a post', () => {
  let author;
  let user;
  let post;

  beforeEach(async () => {
    author = await createTestUser();
    user = await createTestUser();
    post = await createTestPost(author);
  });

  test('adds its row to an open Point History', async () => {
    await launchApp({ user: author, path: '/point-history' });
    await screen.findByText('+16');

    await likePost(user, post);

    expect(await screen.findByText('+1')).toBeOnTheScreen();
  });

  test("updates the points on its author's open Profile", async () => {
    await launchApp({ user, path: `/user/${author.id}` });
    await screen.findByRole('link', { name: post.text });

    await likePost(user, post);

    expect(await screen.findAllByText(/^17\b/)).not.toHaveLength(0);
  });

  test("updates its tile on its author's open Profile", async () => {
    await launchApp({ user, path: `/user/${author.id}` });
    await screen.findByRole('link', { name: post.text });

    await changeTestPost(author, post, { text: 'Edited' });

    expect(await screen.findByRole('link', { name: 'Edited' })).toBeOnTheScreen();
  });

  test('restores it on an open Post Detail', async () => {
    await changeTestPost(author, post, { status: 'hidden', hiddenReason: 'moderator' });
    await launchApp({ user, path: `/post/${post.id}` });
    await screen.findByText(/no longer available/);

    await changeTestPost(author, post, { status: 'visible', hiddenReason: null });

    expect(await screen.findByTestId('post-detail')).toBeOnTheScreen();
  });
});
