import { randomUUID } from 'node:crypto';
import { COMMENTS } from '@/domain/comments/comment';
import { createComment } from '@/functions/src/comments/createComment';
import { readDocument } from './server';

export function buildCommentInput(post, overrides = {}) {
  return {
    id: randomUUID(),
    postId: post.id,
    replyTargetId: null,
    text: 'Thank you for doing this.',
    ...overrides,
  };
}

export async function createTestComment(author, post, overrides = {}) {
  const input = buildCommentInput(post, overrides);
  await author.call(createComment, input);
  return readDocument(COMMENTS, input.id);
}
