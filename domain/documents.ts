import { z } from 'zod';

/** A Firestore collection's path and the schema of its documents. */
export interface CollectionDefinition<Document> {
  path: string;
  schema: z.ZodType<Document>;
}

export function defineCollection<Document>(
  path: string,
  schema: z.ZodType<Document>,
): CollectionDefinition<Document> {
  return { path, schema };
}

/** One path segment. Firestore reserves ids that start and end with two underscores. */
export const idSchema = z
  .string()
  .regex(/^[A-Za-z0-9][\w-]{0,199}$/)
  // Clients choose ids, and the app's stores are objects keyed by them.
  .refine((id) => !(id in Object.prototype));

const timestampSchema = z.custom<{ toDate: () => Date }>(
  (value) => typeof value === 'object' && value !== null && 'toDate' in value,
);

export const isoInstantSchema = z.iso.datetime().transform((text) => new Date(text));

/** Reads a Firestore Timestamp of either SDK, the ISO string of a JSON copy, or a Date. */
export const instantSchema = z.union([
  timestampSchema.transform((timestamp) => timestamp.toDate()),
  isoInstantSchema,
  z.date(),
]);
