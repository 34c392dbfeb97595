import { addDays } from 'date-fns/addDays';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { getISODay } from 'date-fns/getISODay';
import { z } from 'zod';
import { formatLocalDate, getJstDate } from '../time/calendar';
import { parseLocalTime } from '../time/timeOfDay';

/** Each opening of the app schedules this far ahead, so reminders stop by themselves. */
export const REMINDER_DAY_COUNT = 7;

export const reminderSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** `HH:mm` in the device's time zone, so that a traveller is not reminded at night. */
  time: z.iso.time({ precision: -1 }),
  /** 1 is Monday and 7 is Sunday. */
  weekdays: z.array(z.int()),
});
export type ReminderSettings = z.infer<typeof reminderSettingsSchema>;

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  isEnabled: false,
  time: '08:00',
  weekdays: [1, 2, 3, 4, 5, 6, 7],
};

interface DeviceClock {
  now: Date;
  /** The server's time minus the device's time. */
  offsetMs: number;
}

/** Returns each upcoming reminder's instant on the device's clock, and the JST date that it is for. */
export function buildReminderSchedule(
  { isEnabled, time, weekdays }: ReminderSettings,
  activeDates: string[],
  { now, offsetMs }: DeviceClock,
): { triggerAt: Date; date: string }[] {
  if (!isEnabled) return [];
  const endAt = addDays(now, REMINDER_DAY_COUNT);
  return Array.from({ length: REMINDER_DAY_COUNT + 1 }, (_, dayOffset) =>
    parseLocalTime(time, formatLocalDate(addDays(now, dayOffset))),
  )
    .filter((triggerAt) => triggerAt > now && triggerAt <= endAt)
    .filter((triggerAt) => weekdays.includes(getISODay(triggerAt)))
    .map((triggerAt) => ({ triggerAt, date: getJstDate(addMilliseconds(triggerAt, offsetMs)) }))
    .filter(({ date }) => !activeDates.includes(date));
}
