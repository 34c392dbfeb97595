import { z } from 'zod';
import { defineCollection, idSchema, instantSchema } from '../documents';

export const tipAmountSchema = z
  .int('tipAmountNotInteger')
  .min(1, 'tipAmountOutOfRange')
  .max(10_000, 'tipAmountOutOfRange');

const tipSchema = z.object({
  id: z.string(),
  /** `fromId` and `toId` are `null` once that account is deleted. */
  fromId: z.string().nullable(),
  toId: z.string().nullable(),
  /** `null` for a tip sent from a profile. */
  postId: z.string().nullable(),
  amount: z.int(),
  createdAt: instantSchema,
});
export type Tip = z.infer<typeof tipSchema>;

export const TIPS = defineCollection('tips', tipSchema);

export const sendTipContract = {
  name: 'sendTip',
  input: z.object({
    /** The client's idempotency key. */
    id: idSchema,
    toId: idSchema,
    postId: idSchema.nullable(),
    amount: tipAmountSchema,
  }),
  /** `isReplay` means that an earlier request with this `id` had already sent the tip. */
  output: z.object({ isReplay: z.boolean() }),
};
export type TipInput = z.infer<typeof sendTipContract.input>;
