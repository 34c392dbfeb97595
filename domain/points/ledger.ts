import { z } from 'zod';
import { defineCollection, instantSchema } from '../documents';

const baseRowSchema = z.object({
  id: z.string(),
  /** `null` once the account is deleted. */
  userId: z.string().nullable(),
  amount: z.int(),
  /** The id of the post, purchase, tip or payout. */
  refId: z.string(),
  createdAt: instantSchema,
});

export const heroRowSchema = baseRowSchema.extend({
  wallet: z.literal('hero'),
  kind: z.enum(['activity', 'like_received', 'reversal']),
  reason: z.enum([
    'post-published',
    'post-edited',
    'post-deleted',
    'post-hidden',
    'post-restored',
    'post-made-private',
    'post-made-public',
    'like-added',
    'like-removed',
  ]),
  /** The `YYYY-MM` score that the row moves. A correction carries its original's month. */
  month: z.string(),
});
export type HeroRow = z.infer<typeof heroRowSchema>;

export const HERO_ROW_KINDS: Record<HeroRow['reason'], HeroRow['kind']> = {
  'post-published': 'activity',
  'post-edited': 'activity',
  'post-restored': 'activity',
  'post-made-public': 'activity',
  'post-made-private': 'reversal',
  'post-deleted': 'reversal',
  'post-hidden': 'reversal',
  'like-added': 'like_received',
  'like-removed': 'reversal',
};

const supportRowSchema = baseRowSchema.extend({
  wallet: z.literal('support'),
  kind: z.enum(['purchase', 'bonus', 'tip_sent', 'tip_received', 'cashout', 'reversal']),
  /** The wallet field that the row moves. */
  balance: z.enum(['supportBalance', 'receivedBalance']),
});
export type SupportRow = z.infer<typeof supportRowSchema>;

const ledgerRowSchema = z.discriminatedUnion('wallet', [heroRowSchema, supportRowSchema]);

export const LEDGER = defineCollection('ledger', ledgerRowSchema);
