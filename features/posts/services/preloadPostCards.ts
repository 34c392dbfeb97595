import type { Post } from '@/domain/posts/post';
import { preloadUsers } from '@/features/users/services/userCache';
import type { Account } from '@/shared/account/account';
import { preloadLikes } from '../likes/likeStore';
import { cachePosts } from './postCache';

/** Caches a page of posts with all that their cards show: one batch of authors, one of likes. */
export async function preloadPostCards(account: Account, posts: Post[]): Promise<void> {
  const authorIds = posts.map((post) => post.authorId);
  const postIds = posts.map((post) => post.id);
  cachePosts(account, posts);
  await Promise.all([preloadUsers(account, authorIds), preloadLikes(account, postIds)]);
}
