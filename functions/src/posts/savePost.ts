import { assignAreas } from '@/domain/areas/assignAreas';
import { diffCounts } from '@/domain/counts';
import type { HeroRow } from '@/domain/points/ledger';
import { POSTS, type Post } from '@/domain/posts/post';
import { reconcilePostPoints } from '@/domain/posts/reconciliation';
import type { User } from '@/domain/users/user';
import type { Transaction } from 'firebase-admin/firestore';
import { updateAreaTotals } from '../areas/updateAreaTotals';
import { addHeroRow } from '../ledger/ledger';
import { getCollection } from '../runtime/database';
import { saveChanges } from '../runtime/saveChanges';
import type { ServerServices } from '../runtime/services';
import {
  incrementLikeStatistics,
  incrementOwnStatistics,
  incrementPostStatistics,
} from '../users/statistics';

interface PostChange {
  author: User;
  /** The post as read in this transaction; absent for a new post. */
  before?: Post;
  after: Post;
}

/**
 * Writes a post with the ledger rows, statistics and area totals that its change implies. Publishing,
 * editing, deleting, hiding and restoring all go through here, so each post's points are correct by month.
 */
export function savePost(
  services: ServerServices,
  transaction: Transaction,
  change: PostChange,
): void {
  const { before } = change;
  const post = savePostPoints(services, transaction, change);
  if (before) incrementOwnStatistics(services, transaction, before, -1);
  incrementOwnStatistics(services, transaction, post, 1);
  if (before?.status === 'visible') incrementPostStatistics(services, transaction, before, -1);
  if (post.status === 'visible') incrementPostStatistics(services, transaction, post, 1);
}

/** savePost without the counts of posts and minutes, which likes do not change. Returns the post. */
export function savePostPoints(
  services: ServerServices,
  transaction: Transaction,
  change: PostChange,
): Post {
  const { author, before, after } = change;
  const post = {
    ...assignAreas(reconcilePostPoints(after), author.prefecture),
    revision: after.revision + 1,
  };
  saveChanges(transaction, getCollection(services, POSTS).doc(post.id), { before, after: post });
  updateAreaTotals(services, transaction, { removedPosts: before && [before], addedPosts: [post] });

  const reason = getLedgerReason(change);
  for (const [month, amount] of diffCounts(after.creditedPoints, post.creditedPoints)) {
    const id = `post_${post.id}_${post.revision}_${month}`;
    addHeroRow(services, transaction, { id, user: author, reason, amount, month, refId: post.id });
  }

  for (const [activityDate, difference] of diffCounts(after.countedLikes, post.countedLikes)) {
    incrementLikeStatistics(services, transaction, {
      authorId: author.id,
      activityDate,
      difference,
    });
  }
  return post;
}

function getLedgerReason({ before, after }: PostChange): HeroRow['reason'] {
  if (!before?.wasPublic) return 'post-published';
  if (after.likeCount < before.likeCount) return 'like-removed';
  if (after.status === 'deleted') return 'post-deleted';
  if (after.hiddenReason === 'moderator') return 'post-hidden';
  if (after.audience === 'private') return 'post-made-private';
  if (before.audience === 'private') return 'post-made-public';
  return before.hiddenReason === 'moderator' ? 'post-restored' : 'post-edited';
}
