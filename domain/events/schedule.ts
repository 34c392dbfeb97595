import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import type { DateRange } from '../posts/activityDate';
import { getJstDate, shiftDate } from '../time/calendar';
import type { GroupEvent } from './event';

const MAX_LEAD_DAYS = 365;
const CHECK_IN_LEAD_HOURS = 1;
const CHECK_IN_GRACE_HOURS = 24;
const CORRECTION_DAYS = 7;

type Schedule = Pick<GroupEvent, 'startsAt' | 'minutes'>;

export function getEventEnd({ startsAt, minutes }: Schedule): Date {
  return addMinutes(startsAt, minutes);
}

export function getCheckInStart({ startsAt }: Schedule): Date {
  return addHours(startsAt, -CHECK_IN_LEAD_HOURS);
}

export function getStartDateRange(now: Date): DateRange {
  const firstDate = getJstDate(now);
  return { firstDate, lastDate: shiftDate(firstDate, MAX_LEAD_DAYS) };
}

export function isValidStart(startsAt: Date, now: Date): boolean {
  return startsAt > now && getJstDate(startsAt) <= getStartDateRange(now).lastDate;
}

/** An event is upcoming until its end, and can be joined and edited until then. */
export function isUpcoming(event: GroupEvent, now: Date): boolean {
  return event.state === 'scheduled' && now < getEventEnd(event);
}

export function isCheckInOpen(event: GroupEvent, now: Date): boolean {
  const closesAt = addHours(getEventEnd(event), CHECK_IN_GRACE_HOURS);
  return event.state === 'scheduled' && now >= getCheckInStart(event) && now < closesAt;
}

export function isCorrectable({ result }: GroupEvent, now: Date): boolean {
  return result !== null && now < addDays(result.finishedAt, CORRECTION_DAYS);
}

/** Outlasts isCheckInOpen, because a host's queued ticks can arrive days later. */
export function canRecordAttendance(event: GroupEvent, now: Date): boolean {
  return event.state === 'scheduled' ? now >= getCheckInStart(event) : isCorrectable(event, now);
}
