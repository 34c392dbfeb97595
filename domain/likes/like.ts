import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';

const likeSchema = z.object({ postId: z.string(), userId: z.string(), createdAt: instantSchema });
export type Like = z.infer<typeof likeSchema>;

export const LIKES = defineCollection('likes', likeSchema);

/** The id makes a like unique on its pair of post and user. */
export function getLikeId(postId: string, userId: string): string {
  return `${postId}_${userId}`;
}

export const setLikeContract = {
  name: 'setLike',
  // The target state, not a toggle, so that a repeated request changes nothing.
  input: z.object({ postId: idSchema, isLiked: z.boolean() }),
  output: z.object({ likeCount: z.int() }),
};
