import { randomUUID } from 'node:crypto';
import { createComment } from '@/functions/src/comments/createComment';
import { updateBlockedTerms } from '@/functions/src/operator/updateBlockedTerms';
import { editPost } from '@/functions/src/posts/editPost';
import { createProfile } from '@/functions/src/users/createProfile';
import { updateProfile } from '@/functions/src/users/updateProfile';
import { buildPostInput, createTestPost } from '../support/posts';
import { server } from '../support/server';
import { createCaller, createTestUser } from '../support/users';

const text = 'A big ＳＣＡＭ';

let user;
let postId;

beforeEach(async () => {
  await updateBlockedTerms(server, 'add', ['scam']);
  user = await createTestUser();
  postId = (await createTestPost(user)).id;
});

test.each([
  ['a new name', () => createCaller().call(createProfile, { displayName: text, prefecture: null })],
  [
    'a changed name',
    () => user.call(updateProfile, { displayName: text, prefecture: null, avatarUrl: null }),
  ],
  ['a new post', () => createTestPost(user, { text })],
  [
    'an edited post',
    () => user.call(editPost, buildPostInput({ postId, text, photoUrls: [], place: null })),
  ],
  [
    'a place label',
    () => createTestPost(user, { place: { label: text, landmark: null, isNearby: false } }),
  ],
  [
    'a comment',
    () => user.call(createComment, { id: randomUUID(), postId, replyTargetId: null, text }),
  ],
])('%s with a blocked term is rejected, and the term is named', async (_, sendRequest) => {
  await expect(sendRequest()).rejects.toMatchObject({
    code: 'blocked-term',
    values: { term: 'scam' },
  });
});

test('a default term is rejected although the operator has not listed it', async () => {
  await expect(createTestPost(user, { text: '死ね' })).rejects.toMatchObject({
    code: 'blocked-term',
  });
});
