import type { VisibilityProps } from '@/shared/components/ui/useOverlay';

/** Times of day are `HH:mm`, without a time zone. */
export interface TimePickerProps extends VisibilityProps {
  title: string;
  time: string;
  onSelect: (time: string) => void;
}
