import { createMemoryFileStore } from '@/dev/standIns/memoryFileStore';
import { buildEmptyPostForm, convertToFormValues } from '@/features/composer/form/postForm';
import { cleanUpDraftData, SAVED_DRAFT, saveDraft } from '@/features/composer/newPost/draft';
import { enqueuePost } from '@/features/composer/outbox/outboxActions';
import { getOutbox } from '@/features/composer/outbox/outboxStore';
import { createMemoryStorage } from '../support/memoryStorage';
import { buildLocalContent } from '../support/outbox';

let account;

beforeEach(async () => {
  account = { uid: 'user', storage: createMemoryStorage() };
  const values = convertToFormValues(buildLocalContent({ fileNames: ['user/draft'] }));
  await saveDraft(account, { postId: 'draft', values });
});

test('saveDraft removes the draft when the form is blank', async () => {
  await saveDraft(account, { postId: 'draft', values: buildEmptyPostForm(new Date(), 'public') });

  expect(await account.storage.read(SAVED_DRAFT)).toBeNull();
});

test('cleanUpDraftData removes a draft that was queued before a restart', async () => {
  await enqueuePost(getOutbox(account), 'draft', buildLocalContent());

  await cleanUpDraftData({ ...account }, createMemoryFileStore());

  expect(await account.storage.read(SAVED_DRAFT)).toBeNull();
});

test("cleanUpDraftData removes only the account's unreferenced files", async () => {
  const files = { 'user/draft': '', 'user/queued': '', 'user/unused': '', 'other/photo': '' };
  await enqueuePost(
    getOutbox(account),
    'queued',
    buildLocalContent({ fileNames: ['user/queued'] }),
  );

  await cleanUpDraftData({ ...account }, createMemoryFileStore(files));

  expect(Object.keys(files)).toEqual(['user/draft', 'user/queued', 'other/photo']);
});
