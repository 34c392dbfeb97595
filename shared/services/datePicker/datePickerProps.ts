import type { DateRange } from '@/domain/posts/activityDate';
import type { VisibilityProps } from '@/shared/components/ui/useOverlay';

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerProps extends VisibilityProps {
  title: string;
  date: string;
  range: DateRange;
  onSelect: (date: string) => void;
}
