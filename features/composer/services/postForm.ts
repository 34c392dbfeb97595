import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { categorySchema } from '@/domain/posts/categories';
import { minutesSchema, postContentSchema, type PostContent } from '@/domain/posts/postInput';
import { parseIntegerInput } from '@/domain/text/typedInput';
import { getJstDate } from '@/domain/time/calendar';

const MINUTES_UNIT = /(分間?|min(ute)?s?)$/i;

export const typedMinutesSchema = z
  .string()
  .trim()
  .min(1, 'minutesRequired')
  .transform((text) => parseIntegerInput(text.replace(MINUTES_UNIT, '')))
  .pipe(minutesSchema);

/** postContentSchema, from the values as the form holds them. */
export const postFormSchema = postContentSchema.extend({
  category: categorySchema.nullable().pipe(categorySchema),
  minutes: typedMinutesSchema,
});

type PostFormValues = z.input<typeof postFormSchema>;

export interface PostFieldProps {
  control: Control<PostFormValues, unknown, PostContent>;
}

export function buildEmptyPostForm(now: Date): PostFormValues {
  return { category: null, text: '', minutes: '', activityDate: getJstDate(now) };
}
