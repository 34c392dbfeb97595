import { z } from 'zod';
import { sumCounts } from '../counts';
import { idSchema } from '../documents';
import { buildPlaceFields } from '../places/place';
import type { Post } from './post';

export const deletePostContract = {
  name: 'deletePost',
  input: z.object({ postId: idSchema }),
  output: z.null(),
};

export const POST_TOMBSTONE_FIELDS = {
  status: 'deleted',
  hiddenReason: null,
  text: '',
  photoUrls: [],
  eventId: null,
  confirmedMark: null,
  ...buildPlaceFields(null),
  areaCodes: [],
  authorPrefecture: null,
} satisfies Partial<Post>;

/**
 * Returns the tombstone of `post`: no text, place or photos. It keeps the id, so that a retried
 * createPost cannot publish it again, and the point counts, so that a late like can be reversed.
 */
export function buildPostTombstone(post: Post): Post {
  return { ...post, ...POST_TOMBSTONE_FIELDS };
}

/** Returns the activity and like points that deleting `post` reverses. */
export function sumCreditedPoints(post: Pick<Post, 'creditedPoints'>): number {
  return sumCounts(post.creditedPoints);
}
