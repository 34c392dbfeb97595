import { z } from 'zod';

const fakeReceiptSchema = z.object({
  storeTxId: z.string(),
  productId: z.string(),
  accountToken: z.string(),
  state: z.enum(['paid', 'pending', 'cancelled']).default('paid'),
  isTest: z.boolean().default(false),
});

export function formatFakeReceipt(fields: z.input<typeof fakeReceiptSchema>): string {
  return JSON.stringify(fields);
}

export function parseFakeReceipt(receipt: string): z.output<typeof fakeReceiptSchema> {
  return fakeReceiptSchema.parse(JSON.parse(receipt));
}
