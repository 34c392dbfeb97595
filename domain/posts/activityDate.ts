import { getJstDate, shiftDate } from '../time/calendar';
import type { Post } from './post';

const MAX_BACKDATE_DAYS = 7;
const MAX_QUEUED_DAYS = 30;

export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** Returns the activity dates that a post composed at `composedAt` may carry. */
export function getActivityDateRange(composedAt: Date): DateRange {
  const lastDate = getJstDate(composedAt);
  return { firstDate: shiftDate(lastDate, -MAX_BACKDATE_DAYS), lastDate };
}

export function isDateInRange(date: string, { firstDate, lastDate }: DateRange): boolean {
  return date >= firstDate && date <= lastDate;
}

export function isQueuedTooLong(composedAt: Date, now: Date): boolean {
  return getJstDate(composedAt) < shiftDate(getJstDate(now), -MAX_QUEUED_DAYS);
}

/** A post is prompt if it was composed by the end of the day after its activity. */
export function isPromptPost(post: Pick<Post, 'activityDate' | 'composedAt'>): boolean {
  return getJstDate(post.composedAt) <= shiftDate(post.activityDate, 1);
}
