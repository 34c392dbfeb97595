import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type Control, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { placeSchema } from '@/domain/places/place';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';
import { audienceSchema, type Audience } from '@/domain/posts/audience';
import { categorySchema } from '@/domain/posts/categories';
import { minutesSchema, postContentSchema } from '@/domain/posts/postInput';
import { parseIntegerInput } from '@/domain/text/typedInput';
import { getJstDate } from '@/domain/time/calendar';
import { localPhotoSchema } from '@/shared/services/mediaStore/photoUploader';
import { getNow } from '@/shared/time/clock';
import type { LocalContent } from '../outbox/queuedPost';

const MINUTES_UNIT = /(分間?|min(ute)?s?)$/i;

export const typedMinutesSchema = z
  .string()
  .trim()
  .min(1, 'minutesRequired')
  .transform((text) => parseIntegerInput(text.replace(MINUTES_UNIT, '')))
  .pipe(minutesSchema);

/** The fields as typed, valid or not. */
export const postFormValuesSchema = z.object({
  category: categorySchema.nullable(),
  text: z.string(),
  photos: z.array(localPhotoSchema),
  minutes: z.string(),
  place: placeSchema.nullable(),
  activityDate: z.string(),
  audience: audienceSchema,
  /** Set by an event's prefilled post. */
  eventId: z.string().nullish(),
});
export type PostFormValues = z.infer<typeof postFormValuesSchema>;

export type PostFormApi = UseFormReturn<PostFormValues, unknown, LocalContent>;

export interface PostFieldProps {
  control: Control<PostFormValues, unknown, LocalContent>;
}

/** The date window ends at `composedAt`, or at the time of validation if that is `null`. */
export function buildPostFormSchema(
  composedAt: Date | null,
): z.ZodType<LocalContent, PostFormValues> {
  return postFormValuesSchema.extend({
    category: categorySchema.nullable().pipe(categorySchema),
    text: postContentSchema.shape.text,
    minutes: typedMinutesSchema,
    activityDate: z
      .string()
      .refine((date) => isDateInRange(date, getActivityDateRange(composedAt ?? getNow()))),
  });
}

export function buildEmptyPostForm(now: Date, audience: Audience): PostFormValues {
  return {
    category: null,
    text: '',
    photos: [],
    minutes: '',
    place: null,
    activityDate: getJstDate(now),
    audience,
  };
}

export function convertToFormValues(content: LocalContent): PostFormValues {
  return postFormValuesSchema.parse({ ...content, minutes: String(content.minutes) });
}

/** `composedAt` is `null` for a post whose date window is set when it is submitted. */
export function usePostForm(defaultValues: PostFormValues, composedAt: Date | null): PostFormApi {
  const resolver = zodResolver(buildPostFormSchema(composedAt));
  // PostForm scrolls to the first error, which the keyboard would cover.
  return useForm({ resolver, defaultValues, shouldFocusError: false });
}
