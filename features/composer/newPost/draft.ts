import { z } from 'zod';
import { categorySchema } from '@/domain/posts/categories';
import type { Account } from '@/shared/account/account';
import type { FileStore } from '@/shared/services/fileStore/fileStore';
import type { StorageEntry } from '@/shared/storage/deviceStorage';
import { postFormValuesSchema, type PostFormValues } from '../form/postForm';
import { getOutbox } from '../outbox/outboxStore';
import { listFileNames } from '../outbox/queuedPost';
import { SAVED_OUTBOX } from '../outbox/savedOutbox';
import { damagedContentSchema, version1AudienceSchema } from '../outbox/savedPost';

const draftSchema = z.object({
  /** The id that the post gets if this version of the draft is submitted. */
  postId: z.string(),
  values: postFormValuesSchema,
});
type Draft = z.infer<typeof draftSchema>;

const recoverySchema: z.ZodType<Draft> = z.object({
  postId: z.string().catch(''),
  values: damagedContentSchema.extend({
    category: categorySchema.nullable().catch(null),
    minutes: z.string().catch(''),
  }),
});

const VERSION_1_DRAFT: StorageEntry<Draft> = {
  name: 'draft',
  version: 1,
  schema: draftSchema.extend({
    values: postFormValuesSchema.extend({ audience: version1AudienceSchema }),
  }),
  recoverySchema,
};

export const SAVED_DRAFT: StorageEntry<Draft> = {
  name: 'draft',
  version: 2,
  schema: draftSchema,
  recoverySchema,
  migration: { sources: [VERSION_1_DRAFT], buildValue: (storage) => storage.read(VERSION_1_DRAFT) },
};

function isBlank({ category, text, photos, minutes, place }: PostFormValues): boolean {
  return !category && !text && photos.length === 0 && !minutes && !place;
}

/** A blank form removes the draft, so that its date does not carry over to another day. */
export function saveDraft({ storage }: Account, draft: Draft): Promise<void> {
  return isBlank(draft.values) ? storage.remove(SAVED_DRAFT) : storage.write(SAVED_DRAFT, draft);
}

/**
 * Removes an earlier run's stale data: a draft that was queued just before the app was killed,
 * and the files of photos that were removed from a form. Call it before any form opens.
 */
export async function cleanUpDraftData(
  account: Account,
  fileStore: FileStore,
  retainedNames: string[] = [],
): Promise<void> {
  const [fileNames, queuedPosts, draft] = await Promise.all([
    fileStore.list(account.uid),
    getOutbox(account).initialPosts,
    account.storage.read(SAVED_DRAFT),
  ]);
  if (queuedPosts.some((post) => post.id === draft?.postId))
    await account.storage.remove(SAVED_DRAFT);

  // Any file can belong to the unreadable part of a value.
  for (const entry of [SAVED_OUTBOX, SAVED_DRAFT]) {
    if (await account.storage.hasUnreadableValue(entry)) return;
  }

  const usedNames = listFileNames([
    ...queuedPosts.flatMap((post) => post.content.photos),
    ...(draft?.values.photos ?? []),
  ]);
  const unusedNames = fileNames.filter((name) => ![...usedNames, ...retainedNames].includes(name));
  await Promise.all(unusedNames.map((name) => fileStore.remove(name)));
}
