import { randomUUID } from 'node:crypto';
import { getLikeId, LIKES } from '@/domain/likes/like';
import { POINTS_PER_LIKE } from '@/domain/points/activityPoints';
import { HERO_ROW_KINDS, LEDGER, type HeroRow } from '@/domain/points/ledger';
import { getRankForPoints } from '@/domain/points/ranks';
import { ALL_TIME_PERIOD, defineScores, getScoreListing } from '@/domain/points/scores';
import { DAILY_POST_COUNTS } from '@/domain/posts/dailyPostCounts';
import { POSTS } from '@/domain/posts/post';
import { getJstDate, getJstMonth } from '@/domain/time/calendar';
import { buildOwnStatistics, OWN_STATISTICS } from '@/domain/users/ownStatistics';
import { STATISTICS } from '@/domain/users/statistics';
import { buildNewUser, USERS, type User } from '@/domain/users/user';
import type { ServerServices } from '@/functions/src/runtime/services';
import type { Activity } from './activity';
import { getSeedBio } from './bios';
import { buildStatistics } from './buildStatistics';
import type { SeedWriter } from './seedWriter';
import { getAvatarUrl } from './uploads';

/** Adds a member with their posts and likes, and the ledger, scores and statistics that follow. */
export async function seedMember(
  services: ServerServices,
  writer: SeedWriter,
  activity: Activity,
): Promise<void> {
  const {
    person: { id, displayName, prefecture },
    posts,
    likes,
  } = activity;
  const now = services.getNow();
  const rows = buildLedgerRows(activity);
  const totalPoints = sumAmounts(rows);
  const rank = getRankForPoints(totalPoints);
  const createdAt = posts.at(-1)?.createdAt ?? now;
  const user = {
    ...buildNewUser({ id, displayName, prefecture, emailVerified: false, createdAt }),
    bio: getSeedBio(id),
    avatarUrl: getAvatarUrl(id),
    totalPoints,
    rank,
    highestRank: rank,
  };
  const today = getJstDate(now);
  const postCount = posts.filter((post) => getJstDate(post.createdAt) === today).length;

  await services.auth.createUser({ uid: id });
  writer.addDocument(USERS, id, user);
  writer.addDocument(OWN_STATISTICS, id, buildOwnStatistics(posts));
  writer.addDocument(STATISTICS, id, buildStatistics(posts, now));
  writer.addDocument(DAILY_POST_COUNTS, id, { date: today, postCount, earlierCounts: {} });
  for (const post of posts) writer.addDocument(POSTS, post.id, post);
  for (const like of likes) writer.addDocument(LIKES, getLikeId(like.postId, like.userId), like);
  for (const row of rows) writer.addDocument(LEDGER, row.id, row);
  addScores(writer, user, rows);
}

function buildLedgerRows({ person, posts, likes }: Activity): HeroRow[] {
  function buildRow(
    reason: HeroRow['reason'],
    refId: string,
    amount: number,
    createdAt: Date,
  ): HeroRow {
    return {
      id: randomUUID(),
      userId: person.id,
      wallet: 'hero',
      kind: HERO_ROW_KINDS[reason],
      month: getJstMonth(createdAt),
      reason,
      refId,
      amount,
      createdAt,
    };
  }
  return [
    ...posts.map((post) => buildRow('post-published', post.id, post.pointsAwarded, post.createdAt)),
    ...likes.map((like) => buildRow('like-added', like.postId, POINTS_PER_LIKE, like.createdAt)),
  ];
}

function addScores(writer: SeedWriter, user: User, rows: HeroRow[]): void {
  for (const period of new Set(rows.flatMap((row) => [ALL_TIME_PERIOD, row.month]))) {
    const periodRows = rows.filter((row) => period === ALL_TIME_PERIOD || row.month === period);
    writer.addDocument(defineScores(period), user.id, {
      userId: user.id,
      points: sumAmounts(periodRows),
      reachedAt: new Date(Math.max(...periodRows.map((row) => row.createdAt.getTime()))),
      ...getScoreListing(user),
      isCounted: false,
      countedKey: null,
      countedPrefecture: null,
    });
  }
}

function sumAmounts(rows: HeroRow[]): number {
  return rows.reduce((total, row) => total + row.amount, 0);
}
