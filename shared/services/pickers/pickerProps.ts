import type { DateRange } from '@/domain/posts/activityDate';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps extends VisibilityProps {
  title: string;
  date: string;
  range: DateRange;
  onSelect: (date: string) => void;
}

/** Times of day are `HH:mm`, without a time zone. */
export interface TimePickerProps extends VisibilityProps {
  title: string;
  time: string;
  onSelect: (time: string) => void;
}
