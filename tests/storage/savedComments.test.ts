import { buildNewComment } from '@/domain/comments/comment';
import { SAVED_COMMENTS } from '@/features/comments/services/savedComments';
import { createMemoryStorage } from '../support/memoryStorage';

const DRAFTS = { other: { text: 'Well done', replyTarget: null } };

function buildSubmission(id, text) {
  const fields = { id, text, postId: 'post', authorId: 'user', createdAt: new Date(0) };
  return { comment: buildNewComment(fields, null), replyTarget: null };
}

describe('unsent comments that are truncated in their last submission', () => {
  const submissions = [buildSubmission('first', 'Thank you'), buildSubmission('second', 'See you')];
  let savedComments;

  beforeEach(async () => {
    const storage = createMemoryStorage();
    await storage.write(SAVED_COMMENTS, { drafts: DRAFTS, submissions });
    storage.editJson('unsentComments', (json) => json.slice(0, -60));
    savedComments = await storage.read(SAVED_COMMENTS);
  });

  test('keep the drafts and the other submissions', () => {
    expect(savedComments).toMatchObject({ drafts: DRAFTS, submissions: [submissions[0]] });
  });

  test('return its text as a draft', () => {
    expect(savedComments.drafts.post.text).toBe('See you');
  });
});
