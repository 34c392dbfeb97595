import { COMMENTS } from '@/domain/comments/comment';
import { CONFIRMATIONS } from '@/domain/events/confirmation';
import { EVENTS } from '@/domain/events/event';
import { PARTICIPATIONS } from '@/domain/events/participation';
import { LIKES } from '@/domain/likes/like';
import { PAYOUTS } from '@/domain/money/payout';
import { PURCHASES } from '@/domain/money/purchase';
import { TIPS } from '@/domain/money/tip';
import { WALLETS } from '@/domain/money/wallet';
import { LEDGER } from '@/domain/points/ledger';
import { POSTS } from '@/domain/posts/post';
import { SETTINGS } from '@/domain/users/settings';
import { USERS } from '@/domain/users/user';
import { fetchOwnDocument, fetchOwnRecords, type ExportContext } from './exportRepository';

/** The top-level keys of "Download my data", in order. A new kind of personal data adds one. */
export const EXPORT_SECTIONS: Record<string, (context: ExportContext) => Promise<unknown>> = {
  email: ({ account }) => Promise.resolve(account.firebase.auth.currentUser?.email ?? null),
  profile: (context) => fetchOwnDocument(context, USERS),
  settings: (context) => fetchOwnDocument(context, SETTINGS),
  posts: async (context) => omitDeleted(await fetchOwnRecords(context, POSTS, 'authorId')),
  comments: async (context) => omitDeleted(await fetchOwnRecords(context, COMMENTS, 'authorId')),
  likes: (context) => fetchOwnRecords(context, LIKES, 'userId'),
  hostedEvents: (context) => fetchOwnRecords(context, EVENTS, 'hostId'),
  participations: (context) => fetchOwnRecords(context, PARTICIPATIONS, 'userId'),
  confirmedTime: (context) => fetchOwnRecords(context, CONFIRMATIONS, 'userId'),
  pointHistory: (context) => fetchOwnRecords(context, LEDGER, 'userId'),
  wallet: (context) => fetchOwnDocument(context, WALLETS),
  purchases: (context) => fetchOwnRecords(context, PURCHASES, 'userId'),
  tipsSent: (context) => fetchOwnRecords(context, TIPS, 'fromId'),
  tipsReceived: (context) => fetchOwnRecords(context, TIPS, 'toId'),
  payouts: (context) => fetchOwnRecords(context, PAYOUTS, 'userId'),
};

function omitDeleted<Content extends { status: string }>(contents: Content[]): Content[] {
  return contents.filter(({ status }) => status !== 'deleted');
}
