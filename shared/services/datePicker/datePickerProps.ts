import type { DateRange } from '@/domain/posts/activityDate';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  isVisible: boolean;
  title: string;
  date: string;
  range: DateRange;
  onSelect: (date: string) => void;
  onClose: () => void;
}
