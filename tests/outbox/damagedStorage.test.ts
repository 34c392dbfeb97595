import { onlineManager } from '@tanstack/react-query';
import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { convertToFormValues } from '@/features/composer/form/postForm';
import { cleanUpDraftData, SAVED_DRAFT, saveDraft } from '@/features/composer/newPost/draft';
import { reviseQueuedPost } from '@/features/composer/outbox/outboxActions';
import { buildLocalContent } from '../support/outbox';
import {
  advanceTime,
  listArguments,
  outbox,
  restartSender,
  storage,
  submitPost,
  transport,
} from '../support/outboxSender';

const POST_IDS = Array.from({ length: 10 }, (_, index) => `post${index}`);
const DAMAGED = { code: 'queued-post-damaged' };

async function restartOnline() {
  restartSender();
  onlineManager.setOnline(true);
  await advanceTime();
}

function listPublishedIds() {
  return listArguments(transport.publishPost).map(({ id }) => id);
}

async function listFilesAfterCleanup(fileName) {
  const files = { [fileName]: '' };
  await cleanUpDraftData({ uid: 'user', storage }, createMemoryFileStore(files));
  return Object.keys(files);
}

beforeEach(async () => {
  onlineManager.setOnline(false);
  for (const id of POST_IDS)
    await submitPost({ text: `Text of ${id}`, fileNames: [`user/${id}`] }, id);
});

describe.each([
  ['fails its schema', (json) => json.replace(/(.*)"minutes":60/, '$1"minutes":"x"')],
  ['is truncated', (json) => json.slice(0, json.lastIndexOf('"minutes"'))],
])('when the tenth queued post %s', (_, damageJson) => {
  beforeEach(async () => {
    storage.editJson('outbox', damageJson);
    await restartOnline();
  });

  test('the other nine publish', () => {
    expect(listPublishedIds()).toEqual(POST_IDS.slice(0, 9));
  });

  test('it keeps its text and photo across a restart', async () => {
    await restartOnline();

    const content = { text: 'Text of post9', photos: [{ fileName: 'user/post9' }] };
    expect(outbox.getState().posts).toMatchObject([{ content, permanentError: DAMAGED }]);
  });

  test('it publishes after an edit', async () => {
    await reviseQueuedPost(outbox, 'post9', buildLocalContent());
    await advanceTime();

    expect(listPublishedIds()).toEqual(POST_IDS);
  });
});

describe('when nothing of the outbox is readable', () => {
  beforeEach(async () => {
    storage.editJson('outbox', () => '\u0000');
    await restartOnline();
    await submitPost({}, 'new');
  });

  test('a new post publishes', () => {
    expect(listPublishedIds()).toEqual(['new']);
  });

  test('its photos are not removed', async () => {
    expect(await listFilesAfterCleanup('user/post0')).toEqual(['user/post0']);
  });
});

test('an outbox whose first read fails is read again before the next post is queued', async () => {
  jest.spyOn(storage.backend, 'getItem').mockRejectedValueOnce(new Error('disk I/O error'));
  await restartOnline();

  await submitPost({}, 'new');

  expect(listPublishedIds()).toEqual([...POST_IDS, 'new']);
});

describe('a draft that is truncated before its photos', () => {
  beforeEach(async () => {
    const content = buildLocalContent({ text: 'Swept the street', fileNames: ['user/draft'] });
    await saveDraft({ storage }, { postId: 'draft', values: convertToFormValues(content) });
    storage.editJson('draft', (json) => json.slice(0, json.indexOf('"photos"')));
  });

  test('keeps its category and text', async () => {
    const { values } = await storage.read(SAVED_DRAFT);

    expect(values).toMatchObject({ category: 'litter', text: 'Swept the street', minutes: '' });
  });

  test('does not have its photos removed', async () => {
    expect(await listFilesAfterCleanup('user/draft')).toEqual(['user/draft']);
  });
});

describe.each([
  ['an unknown value', (json) => json.replace('"private"', '"privxte"')],
  ['a damaged key', (json) => json.replace('"audience":"private"', '"audiexce":"private"')],
  ['truncation', (json) => json.slice(0, json.indexOf('"audience":"private"'))],
])('an audience that is unreadable through %s', (_, damageJson) => {
  test('keeps a queued post private and unsent', async () => {
    await submitPost({ audience: 'private' }, 'secret');
    storage.editJson('outbox', damageJson);

    await restartOnline();

    expect(listPublishedIds()).toEqual(POST_IDS);
    expect(outbox.getState().posts).toMatchObject([{ content: { audience: 'private' } }]);
  });

  test('keeps a draft private', async () => {
    const values = convertToFormValues(buildLocalContent({ audience: 'private' }));
    await saveDraft({ storage }, { postId: 'draft', values });
    storage.editJson('draft', damageJson);

    expect((await storage.read(SAVED_DRAFT)).values.audience).toBe('private');
  });
});
