import { grantBalance } from '@/dev/billing/moneyActions';
import { RANK_THRESHOLDS } from '@/domain/points/ranks';
import { registerDeviceToken } from '@/functions/src/push/registerDeviceToken';
import { createTestModerator } from '../support/moderation';
import { createHero } from '../support/money';
import { createTestPost } from '../support/posts';
import { server } from '../support/server';
import { createTestUser, grantPoints } from '../support/users';

// Just below each threshold, so that posts, likes and their reversals change ranks.
const INITIAL_POINTS = ['B', 'A', 'S'].map((rank) => RANK_THRESHOLDS[rank] - 20);

async function createVerifiedUser() {
  const user = await createHero(3_000);
  await grantBalance(server, user.id, 'supportBalance', 500);
  return user;
}

/** Creates the users, and returns the record of accepted requests that the operations extend. */
export async function createPopulation(userCount) {
  const users = [];
  const posts = [];
  for (let index = 0; index < userCount; index += 1) {
    const user = await (index % 4 === 0 ? createTestUser() : createVerifiedUser());
    await grantPoints(user, INITIAL_POINTS[index % INITIAL_POINTS.length]);
    await user.call(registerDeviceToken, { platform: 'ios', token: user.id });
    const { id, activityDate } = await createTestPost(user);
    users.push(user);
    posts.push({ id, author: user, composedDate: activityDate, likerIds: [] });
  }
  return {
    users,
    posts,
    moderators: [await createTestModerator(), await createTestModerator()],
    comments: [],
    events: [],
    receipts: [],
    tips: [],
    payouts: [],
  };
}
