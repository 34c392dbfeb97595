import { z } from 'zod';

/** The fields by which rules and queries decide who sees a post or a comment. */
export const visibilitySchema = z.object({
  status: z.enum(['visible', 'hidden', 'deleted']),
  /** `author` means that the author is suspended or under review. */
  hiddenReason: z.enum(['reports', 'moderator', 'author']).nullable(),
});
export type Visibility = z.infer<typeof visibilitySchema>;
