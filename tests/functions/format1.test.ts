import { CELEBRATIONS } from '@/domain/celebrations/celebrations';
import { COMMENTS } from '@/domain/comments/comment';
import { LIKES } from '@/domain/likes/like';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { MODERATION_LOG } from '@/domain/moderation/moderationLog';
import { PAYOUTS } from '@/domain/money/payout';
import { PAYOUT_ACCOUNTS } from '@/domain/money/payoutAccount';
import { PURCHASES } from '@/domain/money/purchase';
import { TIPS } from '@/domain/money/tip';
import { WALLETS } from '@/domain/money/wallet';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { LEDGER } from '@/domain/points/ledger';
import { defineScores } from '@/domain/points/scores';
import { DAILY_POST_COUNTS } from '@/domain/posts/dailyPostCounts';
import { POSTS } from '@/domain/posts/post';
import { hasWebPage } from '@/domain/posts/webSharing';
import { DEVICE_TOKENS } from '@/domain/push/deviceToken';
import { BLOCKS } from '@/domain/safety/block';
import { TERM_LISTS } from '@/domain/safety/blockedTerms';
import { REPORTS } from '@/domain/safety/report';
import { HISTOGRAMS } from '@/domain/users/likeHistogram';
import { OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { SETTINGS } from '@/domain/users/settings';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { DELETION_JOBS } from '@/functions/src/accountDeletion/deletionJobs';
import { ATTESTED_KEYS } from '@/functions/src/attestation/appAttest';
import { CHALLENGES } from '@/functions/src/attestation/challenges';
import { EMAIL_CODES } from '@/functions/src/auth/emailCodes';
import { UPLOAD_FILES, UPLOADS } from '@/functions/src/media/uploads';
import { runOperatorCommand } from '@/functions/src/operator/runOperatorCommand';
import { retryPayouts } from '@/functions/src/payouts/retryPayouts';
import { POST_CANCELLATIONS } from '@/functions/src/posts/cancellations';
import { deletePost } from '@/functions/src/posts/deletePost';
import { REFUNDS } from '@/functions/src/purchases/refunds';
import { PUSH_ATTEMPTS } from '@/functions/src/push/sendToDevice';
import { RATE_LIMITS } from '@/functions/src/runtime/enforceDailyLimit';
import { QUOTAS } from '@/functions/src/runtime/quotas';
import { FORMAT_1_DOCUMENTS, loadFormat1Fixture } from '../support/format1';
import { expectHeroPoints } from '../support/points';
import { readDocument, server, setServerTime } from '../support/server';
import { createCaller } from '../support/users';

const COLLECTIONS = [
  ATTESTED_KEYS,
  BLOCKS,
  CELEBRATIONS,
  CHALLENGES,
  COMMENTS,
  DAILY_POST_COUNTS,
  DELETION_JOBS,
  DEVICE_TOKENS,
  EMAIL_CODES,
  HISTOGRAMS,
  LEDGER,
  LIKES,
  MODERATION_CASES,
  MODERATION_LOG,
  NOTIFICATIONS,
  PAYOUT_ACCOUNTS,
  PAYOUTS,
  POST_CANCELLATIONS,
  POSTS,
  PURCHASES,
  PUSH_ATTEMPTS,
  QUOTAS,
  RATE_LIMITS,
  REFUNDS,
  REPORTS,
  SETTINGS,
  STATISTICS,
  TERM_LISTS,
  TIPS,
  UPLOAD_FILES,
  UPLOADS,
  USERS,
  WALLETS,
  ...['all', '2026-12', '2027-01'].map(defineScores),
];

function readDocumentAt(documentPath) {
  const collection = COLLECTIONS.find(({ path }) => documentPath.startsWith(`${path}/`));
  return readDocument(collection, documentPath.split('/').at(-1));
}

beforeEach(async () => {
  await loadFormat1Fixture();
  await runOperatorCommand(server, ['migrate']);
});

test('after migrate, every format-1 document parses with all of its values', async () => {
  const entries = await Promise.all(
    Object.keys(FORMAT_1_DOCUMENTS).map(async (path) => [path, await readDocumentAt(path)]),
  );

  expect(Object.fromEntries(entries)).toMatchObject(FORMAT_1_DOCUMENTS);
});

test('after migrate, deletePost reverses the activity and like points of a format-1 post', async () => {
  const author = createCaller({ uid: 'takeshi' });

  await author.call(deletePost, { postId: 'station' });

  await expectHeroPoints(author, FORMAT_1_DOCUMENTS['users/takeshi'].totalPoints - 18);
});

test('after migrate, a format-1 post is public and has no web page', async () => {
  const post = await readDocument(POSTS, 'station');

  expect(post.audience).toBe('public');
  expect(hasWebPage(post, await readDocument(USERS, post.authorId))).toBe(false);
});

test("after migrate, a member's own statistics equal their public statistics", async () => {
  const { postCount, minutes } = FORMAT_1_DOCUMENTS['statistics/takeshi'];

  expect(await readDocument(OWN_STATISTICS, 'takeshi')).toMatchObject({ postCount, minutes });
});

test('a payout requested under format 1 is paid without a waiting period', async () => {
  const { id, nextAttemptAt } = Object.values(FORMAT_1_DOCUMENTS).find(
    ({ status }) => status === 'requested',
  );
  setServerTime(nextAttemptAt);

  await retryPayouts.run({ ...server, getPayoutDelayDays: () => 14 });

  expect(await readDocument(PAYOUTS, id)).toMatchObject({ status: 'paid' });
});
