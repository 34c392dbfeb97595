import { calculateActivityPoints, EARNING_POSTS_PER_DAY } from '@/domain/points/activityPoints';
import { getRankForPoints } from '@/domain/points/ranks';
import { getScoreListing } from '@/domain/points/scores';
import { getJstDate, getJstMonth } from '@/domain/time/calendar';
import { DELETED_AUTHOR_ID } from '@/domain/users/deletion';
import { excludeDeleted, findDocument, selectDocuments, sumLedger } from './aggregation';

const MONTHS = ['2027-01', '2027-02'];

export const POINT_INVARIANTS = {
  *'each total and score equals its ledger rows'(database) {
    for (const { id, totalPoints } of excludeDeleted(database.users)) {
      const rows = selectDocuments(database.ledger, { userId: id, wallet: 'hero' });
      const getPoints = (scores) => findDocument(scores, id)?.points ?? 0;
      yield [`${id} total`, totalPoints, sumLedger(rows, {})];
      yield [`${id} all time`, getPoints(database.allTimeScores), sumLedger(rows, {})];
      yield [
        `${id} January`,
        getPoints(database.januaryScores),
        sumLedger(rows, { month: '2027-01' }),
      ];
      yield [
        `${id} February`,
        getPoints(database.februaryScores),
        sumLedger(rows, { month: '2027-02' }),
      ];
    }
  },

  *"each current score has its user's prefecture and visibility"(database) {
    for (const { id, prefecture, isListed } of [
      ...database.allTimeScores,
      ...database.februaryScores,
    ]) {
      yield [id, { prefecture, isListed }, getScoreListing(findDocument(database.users, id))];
    }
  },

  *'each rank matches its total'({ users }) {
    for (const { id, rank, totalPoints } of users) yield [id, rank, getRankForPoints(totalPoints)];
  },

  *'no rank is announced twice'({ notifications }) {
    const rankUps = selectDocuments(notifications, { type: 'rank-up' });
    for (const { userId, rank } of rankUps) {
      yield [`${userId} ${rank}`, selectDocuments(rankUps, { userId, rank }).length, 1];
    }
  },

  *"each post's rows equal its activity and like points, or 0 if it forfeited them"(
    database,
    workload,
  ) {
    for (const post of selectOwnedPosts(database)) {
      // A deletion that removes a like from a forfeited post writes no row for it.
      if (hasDeletedLiker(database.users, findDocument(workload.posts, post.id))) continue;
      const isForfeited = post.status === 'deleted' || post.hiddenReason === 'moderator';
      const activityPoints = post.pointsAwarded === 0 ? 0 : calculateActivityPoints(post.minutes);
      for (const month of MONTHS) {
        const rows = selectDocuments(database.ledger, { refId: post.id, month });
        const points =
          sumLikeRows(rows) + (getJstMonth(post.createdAt) === month ? activityPoints : 0);
        yield [`${post.id} ${month}`, sumLedger(rows, {}), isForfeited ? 0 : points];
      }
    }
  },

  *'each like earned one point, in its own month'({ users, likes, ledger }, workload) {
    for (const { id, likerIds } of workload.posts) {
      if (hasDeletedLiker(users, { likerIds })) continue;
      const postLikes = selectDocuments(likes, { postId: id });
      for (const month of MONTHS) {
        const rows = selectDocuments(ledger, { refId: id, month });
        const monthLikes = postLikes.filter(({ createdAt }) => getJstMonth(createdAt) === month);
        yield [`${id} ${month}`, sumLikeRows(rows), monthLikes.length];
      }
    }
  },

  *'the daily cap limits the posts that earn points'(database) {
    const posts = selectOwnedPosts(database).map((post) => ({
      ...post,
      date: getJstDate(post.composedAt),
    }));
    for (const { authorId, date } of posts) {
      const dayPosts = selectDocuments(posts, { authorId, date });
      const earningCount = dayPosts.filter(({ pointsAwarded }) => pointsAwarded > 0).length;
      yield [`${authorId} ${date}`, earningCount, Math.min(dayPosts.length, EARNING_POSTS_PER_DAY)];
    }
  },
};

function hasDeletedLiker(users, { likerIds }) {
  return likerIds.some((likerId) => findDocument(users, likerId).status === 'deleted');
}

function selectOwnedPosts({ posts }) {
  return posts.filter(({ authorId }) => authorId !== DELETED_AUTHOR_ID);
}

function sumLikeRows(rows) {
  return sumLedger(rows, { reason: 'like-added' }) + sumLedger(rows, { reason: 'like-removed' });
}
