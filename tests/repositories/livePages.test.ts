import { EventEmitter, on } from 'node:events';
import { deleteApp } from 'firebase/app';
import { getDocsFromServer, onSnapshot } from 'firebase/firestore';
import { buildNewComment, COMMENTS } from '@/domain/comments/comment';
import { buildCommentPagesQuery } from '@/features/comments/services/commentRepository';
import { buildNotificationPagesQuery } from '@/features/notifications/services/notificationRepository';
import { addNotification } from '@/functions/src/notifications/addNotification';
import { createClientAccount } from '../support/clientAccount';
import { createTestComment } from '../support/comments';
import { createTestPost } from '../support/posts';
import { server } from '../support/server';
import { createTestUser } from '../support/users';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('firebase/firestore', () => {
  const sdk = jest.requireActual('firebase/firestore');
  return {
    ...sdk,
    getDocsFromServer: jest.fn(sdk.getDocsFromServer),
    onSnapshot: jest.fn(sdk.onSnapshot),
  };
});

let user;
let post;
let account;
let emitter;

const observer = {
  onValue: (pages) => pages.isLoadingNextPage || emitter.emit('loaded', pages),
  onError: (error) => emitter.emit('error', error),
};

beforeEach(async () => {
  jest.clearAllMocks();
  emitter = new EventEmitter();
  user = await createTestUser();
  post = await createTestPost(user);
  account = createClientAccount(user);
});

afterEach(() => {
  onSnapshot.mock.results.forEach(({ value: unsubscribe }) => unsubscribe());
  return deleteApp(account.firebase.firestore.app);
});

async function waitForItemCount(expected) {
  for await (const [pages] of on(emitter, 'loaded')) {
    if (pages.items.length === expected) return pages;
  }
}

/** Runs each query that the SDK has received again, and returns their document counts. */
function countQueriedDocuments() {
  const queries = [...onSnapshot.mock.calls, ...getDocsFromServer.mock.calls].map(
    ([query]) => query,
  );
  return Promise.all(queries.map(async (query) => (await getDocsFromServer(query)).size));
}

/** Writes root comments with the ids "0" to "<commentCount - 1>". */
function writeComments(commentCount) {
  const batch = server.firestore.batch();
  for (let index = 0; index < commentCount; index += 1) {
    const fields = {
      id: `${index}`,
      postId: post.id,
      authorId: user.id,
      text: 'Thanks',
      createdAt: new Date(index),
    };
    batch.set(server.firestore.doc(`${COMMENTS.path}/${index}`), buildNewComment(fields, null));
  }
  return batch.commit();
}

test('the comment query opens 2,000 comments with one page and its authors', async () => {
  await writeComments(2_000);

  buildCommentPagesQuery(account, post.id).subscribe(observer);
  await waitForItemCount(20);

  expect(await countQueriedDocuments()).toEqual([20, 1]);
});

test('the comment query loses no comment when a reply enters an earlier page', async () => {
  await writeComments(25);
  buildCommentPagesQuery(account, post.id).subscribe(observer);
  (await waitForItemCount(20)).loadNextPage();
  const [firstId, ...otherIds] = (await waitForItemCount(25)).items.map(({ id }) => id);

  const [pages, reply] = await Promise.all([
    waitForItemCount(26),
    createTestComment(user, post, { replyTargetId: firstId }),
  ]);

  expect(pages.items.map(({ id }) => id)).toEqual([firstId, reply.id, ...otherIds]);
});

test('the notification query skips a notification of an unknown type', async () => {
  const notification = { type: 'unknown', userId: user.id, createdAt: new Date() };
  const batch = server.firestore
    .batch()
    .set(server.firestore.doc('notifications/unknown'), notification);
  addNotification(server, batch, {
    type: 'like',
    userId: user.id,
    targetId: post.id,
    actorIds: [],
  });
  await batch.commit();

  buildNotificationPagesQuery(account).subscribe(observer);

  expect((await waitForItemCount(1)).items).toMatchObject([{ type: 'like' }]);
});

test('the notification query reads at most 60 documents in 3 calls', async () => {
  const profile = await user.readProfile();
  const batch = server.firestore.batch();
  for (let index = 0; index < 50; index += 1) {
    const id = `${index}`;
    batch.set(server.firestore.doc(`users/${id}`), { ...profile, id });
    batch.set(server.firestore.doc(`posts/${id}`), { ...post, id });
    addNotification(server, batch, {
      type: 'like',
      userId: user.id,
      targetId: id,
      actorIds: [id, '0'],
    });
  }
  await batch.commit();

  buildNotificationPagesQuery(account).subscribe(observer);
  await waitForItemCount(20);

  expect(await countQueriedDocuments()).toEqual([20, 20, 20]);
});

test('the comment query pages past an unreadable comment at the end of a page', async () => {
  await writeComments(25);
  await server.firestore.doc(`${COMMENTS.path}/19`).update({ text: null });
  buildCommentPagesQuery(account, post.id).subscribe(observer);

  (await waitForItemCount(19)).loadNextPage();

  expect((await waitForItemCount(24)).hasNextPage).toBe(false);
});
