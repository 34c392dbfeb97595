import { ApiError } from '@/domain/api/errors';
import { getActivityDateRange, isDateInRange } from '@/domain/posts/activityDate';

export function assertActivityDate(activityDate: string, composedAt: Date): void {
  const range = getActivityDateRange(composedAt);
  if (!isDateInRange(activityDate, range)) {
    throw new ApiError(
      'activity-date-out-of-range',
      `activityDate (${activityDate}) is outside ${range.firstDate} to ${range.lastDate}`,
    );
  }
}
