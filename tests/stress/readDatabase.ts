import { AREA_TOTALS } from '@/domain/areas/areaTotals';
import { COMMENTS } from '@/domain/comments/comment';
import { CONFIRMATIONS } from '@/domain/events/confirmation';
import { EVENTS } from '@/domain/events/event';
import { PARTICIPATIONS } from '@/domain/events/participation';
import { LIKES } from '@/domain/likes/like';
import { MODERATION_CASES } from '@/domain/moderation/moderationCase';
import { PAYOUTS } from '@/domain/money/payout';
import { PURCHASES } from '@/domain/money/purchase';
import { TIPS } from '@/domain/money/tip';
import { WALLETS } from '@/domain/money/wallet';
import { NOTIFICATIONS } from '@/domain/notifications/notification';
import { LEDGER } from '@/domain/points/ledger';
import { ALL_TIME_PERIOD, defineScores } from '@/domain/points/scores';
import { POSTS } from '@/domain/posts/post';
import { BLOCKS } from '@/domain/safety/block';
import { REPORTS } from '@/domain/safety/report';
import { STATISTICS } from '@/domain/users/statistics';
import { USERS } from '@/domain/users/user';
import { getCollection } from '@/functions/src/runtime/database';
import { server } from '../support/server';

const COLLECTIONS = {
  allTimeScores: defineScores(ALL_TIME_PERIOD),
  areaTotals: AREA_TOTALS,
  blocks: BLOCKS,
  cases: MODERATION_CASES,
  comments: COMMENTS,
  confirmations: CONFIRMATIONS,
  events: EVENTS,
  februaryScores: defineScores('2027-02'),
  januaryScores: defineScores('2027-01'),
  ledger: LEDGER,
  likes: LIKES,
  notifications: NOTIFICATIONS,
  participations: PARTICIPATIONS,
  payouts: PAYOUTS,
  posts: POSTS,
  purchases: PURCHASES,
  reports: REPORTS,
  statistics: STATISTICS,
  tips: TIPS,
  users: USERS,
  wallets: WALLETS,
};

/** Resolves to the documents of each collection, each with its `id`. */
export async function readDatabase() {
  const database = {};
  for (const [name, definition] of Object.entries(COLLECTIONS)) {
    const { docs } = await getCollection(server, definition).get();
    database[name] = docs.map((snapshot) => ({ id: snapshot.id, ...snapshot.data() }));
  }
  return database;
}
