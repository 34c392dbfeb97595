import { z } from 'zod';
import { postSchema } from '@/domain/posts/post';
import type { PageCursor } from '@/shared/firebase/fetchPage';
import type { FeedDescriptor } from './feedDescriptor';

const positionSchema = postSchema.pick({ id: true, activityDate: true, createdAt: true });

/** A post's position in a feed, which is also a page's cursor. postCache holds its content. */
export const feedEntrySchema = positionSchema.extend({
  /** The position is in the fallback feed. */
  isFallback: z.boolean().optional(),
  /** prependOwnPost inserted the entry, so posts between it and the fetched page may be missing. */
  isPrepended: z.boolean().optional(),
});
export type FeedEntry = z.infer<typeof feedEntrySchema>;

export function getSortValues(
  { scope }: FeedDescriptor,
  { activityDate, createdAt, id }: FeedEntry,
): unknown[] {
  return scope === 'author' ? [activityDate, createdAt, id] : [createdAt, id];
}

/** Reads single fields, because the document as a whole may be unreadable. */
export function parseCursor(document: PageCursor): FeedEntry | null {
  if (!document) return null;
  const fields = Object.keys(positionSchema.shape).map((field): unknown[] => [
    field,
    document.get(field),
  ]);
  return positionSchema.parse(Object.fromEntries(fields));
}
