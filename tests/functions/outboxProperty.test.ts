import { randomUUID } from 'node:crypto';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { focusManager } from '@tanstack/react-query';
import { array, assert, asyncProperty, constantFrom, nat, record } from 'fast-check';
import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { ApiError } from '@/domain/api/errors';
import { buildUploadUrl } from '@/domain/media/uploadUrl';
import { calculateActivityPoints, EARNING_POSTS_PER_DAY } from '@/domain/points/activityPoints';
import { POSTS } from '@/domain/posts/post';
import {
  discardQueuedPost,
  enqueuePost,
  reviseQueuedPost,
} from '@/features/composer/outbox/outboxActions';
import { startOutboxSender } from '@/features/composer/outbox/outboxSender';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createOutboxTransport } from '@/features/composer/outbox/outboxTransport';
import { removePhoto } from '@/functions/src/media/removePhoto';
import { uploadPhoto } from '@/functions/src/media/uploadPhoto';
import { UPLOADS } from '@/functions/src/media/uploads';
import { cancelPost } from '@/functions/src/posts/cancelPost';
import { createPost } from '@/functions/src/posts/createPost';
import { deletePost } from '@/functions/src/posts/deletePost';
import { callFunction } from '@/shared/firebase/callFunction';
import { createFirebaseMediaStore } from '@/shared/services/mediaStore/firebaseMediaStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildLocalContent } from '../support/outbox';
import { LOCAL_PHOTO_URI } from '../support/photos';
import { expectHeroPoints } from '../support/points';
import { readDocuments } from '../support/server';
import { createTestUser } from '../support/users';

// The real outbox and the real handlers, joined by a network that the generated events control.
jest.mock('@/shared/firebase/callFunction');
jest.mock('expo-crypto', () => jest.requireActual('../support/app/expoCryptoMock'));

const CALLABLES = { cancelPost, createPost, deletePost, removePhoto, uploadPhoto };
const NO_REPLY = new ApiError('unreachable', 'no response');

let author;
let device;
let outbox;
let stopSender;
let pendingRequests;
let delayedRequests;
let expectedContents;
let announcedIds;
let fileNamesByUrl;

async function resetSimulation() {
  author = await createTestUser();
  device = { storage: createMemoryStorage(), fileStore: createMemoryFileStore() };
  pendingRequests = [];
  delayedRequests = [];
  expectedContents = new Map();
  announcedIds = [];
  fileNamesByUrl = new Map();
  callFunction.mockImplementation(
    (_, { name }, input) =>
      new Promise((resolve, reject) =>
        pendingRequests.push({
          execute: () => author.call(CALLABLES[name], input),
          resolve,
          reject,
        }),
      ),
  );
  restartApp();
}

function restartApp() {
  stopSender?.();
  delayedRequests.push(...pendingRequests.splice(0));
  const { storage, fileStore } = device;
  const transport = createOutboxTransport({
    fileStore,
    mediaStore: createFirebaseMediaStore(null, fileStore, ''),
  });

  async function uploadFile(fileName) {
    const { url } = await transport.uploadFile(fileName);
    fileNamesByUrl.set(url, fileName);
    return { url };
  }

  outbox = getOutbox({ storage });
  stopSender = startOutboxSender({
    outbox,
    transport: { ...transport, uploadFile },
    onPublished: ({ postId }) => announcedIds.push(postId),
  });
}

async function createPhoto() {
  return { fileName: await device.fileStore.save(author.id, LOCAL_PHOTO_URI), url: null };
}

function findOldestUnsentPost() {
  return outbox.getState().posts.find((post) => !post.isDiscarded);
}

async function submitPost(variant) {
  const id = randomUUID();
  if (expectedContents.size === EARNING_POSTS_PER_DAY) return;
  const photos = await Promise.all(Array.from({ length: variant % 3 }, createPhoto));
  expectedContents.set(id, buildLocalContent({ photos }));
  await enqueuePost(outbox, id, expectedContents.get(id));
}

async function editPost(variant) {
  const post = findOldestUnsentPost();
  if (!post) return;
  const { photos } = post.content;
  const content = buildLocalContent({
    text: `Edit ${variant}`,
    minutes: 5 + variant,
    photos: variant % 2 ? photos : [...photos.slice(1), await createPhoto()],
  });
  expectedContents.set(post.id, content);
  await reviseQueuedPost(outbox, post.id, content);
}

async function discardPost() {
  const post = findOldestUnsentPost();
  if (!post) return;
  expectedContents.set(post.id, null);
  await discardQueuedPost(outbox, post.id);
}

async function completeRequest() {
  const request = pendingRequests.shift();
  await request?.execute().then(request.resolve, request.reject);
}

function loseRequest() {
  pendingRequests.shift()?.reject(NO_REPLY);
}

async function loseResponse() {
  await Promise.allSettled([pendingRequests[0]?.execute()]);
  loseRequest();
}

function delayRequest() {
  delayedRequests.push(...pendingRequests.slice(0, 1));
  loseRequest();
}

function executeDelayedRequest() {
  return Promise.allSettled([delayedRequests.pop()?.execute()]);
}

async function expireUploads() {
  for (const { id } of await readDocuments(UPLOADS, { ownerId: author.id, target: null })) {
    await author.call(removePhoto, { url: buildUploadUrl(id) });
  }
}

const EVENTS = {
  submitPost,
  editPost,
  discardPost,
  restartApp,
  completeRequest,
  loseRequest,
  loseResponse,
  delayRequest,
  executeDelayedRequest,
  expireUploads,
};

/** Ends each event with a return to the foreground, so that no run depends on a backoff timer. */
async function applyEvent({ name, variant }) {
  await EVENTS[name](variant);
  await flushPromises();
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await flushPromises();
}

async function readPublishedPosts() {
  const uploads = await readDocuments(UPLOADS, { ownerId: author.id });
  const storedUrls = uploads.map(({ id }) => buildUploadUrl(id));
  const posts = await readDocuments(POSTS, { authorId: author.id, status: 'visible' });
  return posts.map(({ id, text, minutes, photoUrls }) => {
    const urls = photoUrls.filter((url) => storedUrls.includes(url));
    return { id, text, minutes, fileNames: urls.map((url) => fileNamesByUrl.get(url)) };
  });
}

function listKeptPosts() {
  return [...expectedContents.keys()].sort().flatMap((id) => {
    const content = expectedContents.get(id);
    if (!content) return [];
    const { text, minutes, photos } = content;
    return { id, text, minutes, fileNames: photos.map((photo) => photo.fileName) };
  });
}

test('the outbox publishes each kept post exactly once, with its last edit and all its photos', async () => {
  const event = record({
    name: constantFrom(
      ...Object.keys(EVENTS),
      'completeRequest',
      'completeRequest',
      'loseResponse',
    ),
    variant: nat(300),
  });

  async function runSimulation(events) {
    await resetSimulation();
    await applyEvent({ ...events[0], name: 'submitPost' });
    for (const nextEvent of events) await applyEvent(nextEvent);
    while (pendingRequests.length > 0) await applyEvent({ name: 'completeRequest' });
    while (delayedRequests.length > 0) await executeDelayedRequest();

    const keptPosts = listKeptPosts();
    const expectedPoints = keptPosts.reduce(
      (sum, post) => sum + calculateActivityPoints(post.minutes),
      0,
    );
    expect(outbox.getState().posts).toEqual([]);
    expect(await readPublishedPosts()).toEqual(keptPosts);
    expect(announcedIds.sort()).toEqual(keptPosts.map(({ id }) => id));
    await expectHeroPoints(author, expectedPoints);
  }

  await assert(asyncProperty(array(event, { minLength: 15, maxLength: 35 }), runSimulation), {
    seed: 11,
    numRuns: 15,
    // A request that arrives after its post's discard is too rare to leave to the generator.
    examples: [[['delayRequest', 'discardPost'].map((name) => ({ name, variant: 0 }))]],
    endOnFailure: true,
  });
});
