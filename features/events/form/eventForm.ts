import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { GroupEvent } from '@/domain/events/event';
import { eventContentSchema } from '@/domain/events/eventInput';
import { isValidStart } from '@/domain/events/schedule';
import { placeSchema } from '@/domain/places/place';
import { categorySchema } from '@/domain/posts/categories';
import { measureText } from '@/domain/text/userText';
import { formatLocalDate, getJstDate, getJstDayStart, shiftDate } from '@/domain/time/calendar';
import { typedMinutesSchema } from '@/features/composer/form/postForm';
import { localPhotoSchema } from '@/shared/services/mediaStore/photoUploader';
import { getNow } from '@/shared/time/clock';
import { typedCountSchema } from '../services/typedCount';

const DEFAULT_LEAD_DAYS = 7;
const { shape } = eventContentSchema;

/** The fields as typed, valid or not. `date` and `time` are in Asia/Tokyo. */
export const eventFormValuesSchema = z.object({
  title: z.string(),
  category: categorySchema.nullable(),
  description: z.string(),
  date: z.string(),
  time: z.string(),
  minutes: z.string(),
  landmark: placeSchema.shape.landmark,
  meetingPoint: z.string(),
  capacity: z.string(),
  groupName: z.string(),
  cover: localPhotoSchema.nullable(),
  isAdult: z.boolean(),
});
export type EventFormValues = z.infer<typeof eventFormValuesSchema>;

const validFormSchema = eventFormValuesSchema.extend({
  title: shape.title,
  category: categorySchema.nullable().pipe(categorySchema),
  description: shape.description,
  minutes: z
    .string()
    .transform((text) => typedMinutesSchema.safeParse(text).data ?? NaN)
    .pipe(shape.minutes),
  landmark: placeSchema.shape.landmark.refine(Boolean, 'eventPlaceRequired').pipe(shape.landmark),
  meetingPoint: shape.meetingPoint,
  capacity: typedCountSchema.pipe(shape.capacity),
  groupName: z
    .string()
    .transform((text) => (measureText(text) > 0 ? text : null))
    .pipe(shape.groupName),
  isAdult: z.boolean().refine(Boolean, 'eventAdultRequired'),
});
export type ValidEventForm = z.output<typeof validFormSchema>;

export type EventFormApi = UseFormReturn<EventFormValues, unknown, ValidEventForm>;

export interface EventFieldProps {
  control: EventFormApi['control'];
}

/** `savedStart` stays valid after it has passed, so that a running event can be edited. */
export function buildEventFormSchema(
  savedStart?: Date,
): z.ZodType<ValidEventForm, EventFormValues> {
  return validFormSchema.refine(
    (values) => {
      const startsAt = getFormStart(values);
      return startsAt.getTime() === savedStart?.getTime() || isValidStart(startsAt, getNow());
    },
    { path: ['time'], error: 'eventStartInvalid', when: () => true },
  );
}

export function getFormStart({ date, time }: Pick<EventFormValues, 'date' | 'time'>): Date {
  return new Date(`${date}T${time}:00+09:00`);
}

export function buildEmptyEventForm(now: Date): EventFormValues {
  return {
    title: '',
    category: null,
    description: '',
    date: shiftDate(getJstDate(now), DEFAULT_LEAD_DAYS),
    time: '09:00',
    minutes: '60',
    landmark: null,
    meetingPoint: '',
    capacity: '',
    groupName: '',
    cover: null,
    isAdult: false,
  };
}

export function convertToEventForm(event: GroupEvent): EventFormValues {
  const { title, category, description, date, place, coverUrl } = event;
  const timeOfDay = new Date(event.startsAt.getTime() - getJstDayStart(date).getTime());
  return {
    title,
    category,
    description,
    date,
    time: timeOfDay.toISOString().slice('YYYY-MM-DDT'.length, 'YYYY-MM-DDTHH:mm'.length),
    minutes: String(event.minutes),
    landmark: place.landmark,
    meetingPoint: place.label,
    capacity: String(event.capacity ?? ''),
    groupName: event.groupName ?? '',
    cover: coverUrl === null ? null : { fileName: null, url: coverUrl },
    isAdult: true,
  };
}

/**
 * Returns the same weekday of a later month, such as its second Sunday, after `today`. A fifth
 * weekday becomes the last one.
 */
export function getRepeatDate(date: string, today: string): string {
  const source = parseISO(date);
  const weekIndex = Math.floor((source.getDate() - 1) / 7);
  for (let monthCount = 1; ; monthCount += 1) {
    const month = addMonths(source, monthCount);
    const dates = eachDayOfInterval({ start: startOfMonth(month), end: endOfMonth(month) })
      .filter((day) => day.getDay() === source.getDay())
      .map(formatLocalDate);
    const candidate = dates[Math.min(weekIndex, dates.length - 1)];
    if (candidate !== undefined && candidate > today) return candidate;
  }
}
