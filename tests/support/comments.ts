import { randomUUID } from 'node:crypto';
import { COMMENTS } from '@/domain/comments/comment';
import { createComment } from '@/functions/src/comments/createComment';
import { saveComments } from '@/functions/src/comments/saveComments';
import { runTransaction } from '@/functions/src/runtime/database';
import { readDocument, server } from './server';

export const HIDDEN_BY_REPORTS = { status: 'hidden', hiddenReason: 'reports' };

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

export async function changeTestComment({ id }, change) {
  const comment = await readDocument(COMMENTS, id);
  await runTransaction(server, (transaction) =>
    saveComments(server, transaction, [comment], () => change),
  );
}
