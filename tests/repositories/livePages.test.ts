import { EventEmitter, on } from 'node:events';
import { deleteApp } from 'firebase/app';
import { getDocsFromServer, onSnapshot } from 'firebase/firestore';
import { buildNewComment, COMMENTS } from '@/domain/comments/comment';
import { watchCommentPages } from '@/features/comments/services/commentRepository';
import { watchNotificationPages } from '@/features/notifications/services/notificationRepository';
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

test('watchCommentPages opens 2,000 comments with one page and its authors', async () => {
  await writeComments(2_000);

  watchCommentPages(account, post.id, observer);
  await waitForItemCount(20);

  expect(await countQueriedDocuments()).toEqual([20, 1]);
});

test('watchCommentPages loses no comment when a reply enters an earlier page', async () => {
  await writeComments(25);
  watchCommentPages(account, post.id, observer);
  (await waitForItemCount(20)).loadNextPage();
  const [firstId, ...otherIds] = (await waitForItemCount(25)).items.map(({ id }) => id);

  const [pages, response] = await Promise.all([
    waitForItemCount(26),
    createTestComment(user, post, { replyTargetId: firstId }),
  ]);

  expect(pages.items.map(({ id }) => id)).toEqual([firstId, response.id, ...otherIds]);
});

test('watchNotificationPages reports a document that it cannot parse as an error', async () => {
  const notification = { type: 'unknown', userId: user.id, createdAt: new Date() };
  await server.firestore.doc('notifications/unknown').set(notification);

  watchNotificationPages(account, observer);

  await expect(waitForItemCount(1)).rejects.toMatchObject({ code: 'internal' });
});

test('watchNotificationPages reads at most 60 documents in 3 calls', async () => {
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

  watchNotificationPages(account, observer);
  await waitForItemCount(20);

  expect(await countQueriedDocuments()).toEqual([20, 20, 20]);
});
