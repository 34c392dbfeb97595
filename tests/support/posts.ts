import { randomUUID } from 'node:crypto';
import { POSTS } from '@/domain/posts/post';
import { getJstDate } from '@/domain/time/calendar';
import { setLike } from '@/functions/src/likes/setLike';
import { createPost } from '@/functions/src/posts/createPost';
import { savePost } from '@/functions/src/posts/savePost';
import { runTransaction } from '@/functions/src/runtime/database';
import { readDocument, server } from './server';

export function buildPostInput(overrides = {}) {
  return {
    id: randomUUID(),
    category: 'litter',
    text: 'Picked up litter along the river.',
    minutes: 60,
    activityDate: getJstDate(server.getNow()),
    composedAt: server.getNow().toISOString(),
    ...overrides,
  };
}

export async function createTestPost(author, overrides = {}) {
  const input = buildPostInput(overrides);
  await author.call(createPost, input);
  return readDocument(POSTS, input.id);
}

/** Publishes "Activity 1" to "Activity <postCount>" in order. */
export async function createTestPosts(author, { postCount }) {
  const posts = [];
  for (let number = 1; number <= postCount; number += 1) {
    posts.push(await createTestPost(author, { text: `Activity ${number}` }));
  }
  return posts;
}

/** Changes `fields` of a stored post through savePost, with the ledger rows that follow. */
export async function changeTestPost(author, post, fields) {
  const before = await readDocument(POSTS, post.id);
  const change = { author: await author.readProfile(), before, after: { ...before, ...fields } };
  await runTransaction(server, async (transaction) => savePost(server, transaction, change));
}

export function likePost(user, post) {
  return user.call(setLike, { postId: post.id, isLiked: true });
}

export function unlikePost(user, post) {
  return user.call(setLike, { postId: post.id, isLiked: false });
}
