import { z } from 'zod';
import { idSchema } from '../documents';
import { isUserHidden } from '../moderation/visibility';
import type { User } from '../users/user';
import type { Post } from './post';

export function hasWebPage(post: Post, author: User): boolean {
  if (post.status !== 'visible' || isUserHidden(author)) return false;
  return post.isSharedOnWeb ?? author.allowsWebSharing;
}

export const setWebSharingContract = {
  name: 'setWebSharing',
  input: z.object({ postId: idSchema, isShared: z.boolean() }),
  output: z.null(),
};
