import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { tipAmountSchema } from '@/domain/money/tip';
import { parseIntegerInput } from '@/domain/text/typedInput';

const POINTS_UNIT = /((応援)?ポイント|points?|pts?)$/i;

export const tipFormSchema = z.object({
  amount: z
    .string()
    .trim()
    .min(1, 'tipAmountRequired')
    .transform((text) => parseIntegerInput(text.replace(POINTS_UNIT, '')))
    .pipe(tipAmountSchema),
  /** Whether `amount` was typed, as opposed to chosen from the presets. */
  isCustom: z.boolean(),
});

export type TipForm = UseFormReturn<
  z.input<typeof tipFormSchema>,
  unknown,
  z.output<typeof tipFormSchema>
>;
