import { z } from 'zod';
import type { EventResult } from '@/domain/events/event';
import { guestCountSchema, quantitySchema } from '@/domain/events/eventInput';
import { typedMinutesSchema } from '@/features/composer/form/postForm';
import { typedCountSchema } from '../services/typedCount';

type ResultFigures = Pick<EventResult, 'minutes' | 'guestCount' | 'quantity'>;

/** An empty `amount` means that the event has no quantity. */
export const resultFormSchema = z.object({
  minutes: typedMinutesSchema,
  guestCount: typedCountSchema.transform((count) => count ?? 0).pipe(guestCountSchema),
  quantity: z
    .object({ amount: typedCountSchema, unit: z.string() })
    .transform(({ amount, unit }) => (amount === null ? null : { amount, unit }))
    .pipe(quantitySchema.nullable()),
});

export function convertToResultForm({
  minutes,
  guestCount,
  quantity,
}: ResultFigures): z.input<typeof resultFormSchema> {
  return {
    minutes: String(minutes),
    guestCount: String(guestCount),
    quantity: { amount: String(quantity?.amount ?? ''), unit: quantity?.unit ?? '' },
  };
}
