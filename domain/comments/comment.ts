import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';
import { visibilitySchema } from '../moderation/visibilitySchema';
import { buildTextSchema } from '../text/userText';

export const MAX_COMMENT_LENGTH = 300;

export const commentSchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  /** `null` until the server has stored the comment, and once that account is deleted. */
  postAuthorId: z.string().nullable().default(null),
  /** A block between the two authors makes `status` hidden, without a `hiddenReason`. */
  isBlocked: z.boolean().default(false),
  /** The root comment of a reply's thread; `null` for a root comment. */
  parentId: z.string().nullable(),
  /** The user whom a reply to another reply addresses. */
  addresseeId: z.string().nullable(),
  /** Empty once the comment is deleted. */
  text: z.string(),
  /** See buildSortKey. */
  sortKey: z.string(),
  createdAt: instantSchema,
  ...visibilitySchema.shape,
});
export type Comment = z.infer<typeof commentSchema>;

export const COMMENTS = defineCollection('comments', commentSchema);

type NewCommentFields = Pick<Comment, 'id' | 'postId' | 'authorId' | 'text' | 'createdAt'> &
  Partial<Pick<Comment, 'postAuthorId'>>;

/** Threads have one reply level, so a reply to a reply attaches to the root comment. */
export function buildNewComment(fields: NewCommentFields, replyTarget: Comment | null): Comment {
  return {
    postAuthorId: null,
    isBlocked: false,
    ...fields,
    parentId: replyTarget && (replyTarget.parentId ?? replyTarget.id),
    addresseeId: replyTarget?.parentId ? replyTarget.authorId : null,
    sortKey: buildSortKey(fields, replyTarget),
    status: 'visible',
    hiddenReason: null,
  };
}

/**
 * Returns a materialised path, `<root>` or `<root>/<reply>`. One query in this order lists each
 * root comment followed by its replies, all oldest first.
 */
function buildSortKey({ id, createdAt }: NewCommentFields, replyTarget: Comment | null): string {
  const segment = `${createdAt.toISOString()}_${id}`;
  return replyTarget ? `${replyTarget.sortKey.split('/')[0]}/${segment}` : segment;
}

export const commentTextSchema = buildTextSchema({
  minLength: 1,
  maxLength: MAX_COMMENT_LENGTH,
  tooShort: 'commentRequired',
  tooLong: 'commentTooLong',
});

export const createCommentContract = {
  name: 'createComment',
  // The client creates `id`, so that a retry after a lost response comments once.
  input: z.object({
    id: idSchema,
    postId: idSchema,
    replyTargetId: idSchema.nullable(),
    text: commentTextSchema,
  }),
  output: z.object({ sortKey: z.string() }),
};

export const deleteCommentContract = {
  name: 'deleteComment',
  input: z.object({ commentId: idSchema }),
  output: z.null(),
};
