import { z } from 'zod';

/** For a `recoverySchema`: keeps the items that match `itemSchema`, and never fails. */
export function buildFilteredArraySchema<Item>(itemSchema: z.ZodType<Item>): z.ZodType<Item[]> {
  return z
    .array(itemSchema.nullable().catch(null))
    .transform((items) => items.filter((item) => item !== null))
    .catch([]);
}
