/** Times of day are `HH:mm`, without a time zone. */
export interface TimePickerProps {
  isVisible: boolean;
  title: string;
  time: string;
  onSelect: (time: string) => void;
  onClose: () => void;
}
