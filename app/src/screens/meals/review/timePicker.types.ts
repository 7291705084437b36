import type { LocalDate } from '@health-trends/core/time';

/** Shows and gives a time on the wall clock, whatever zone the phone is in. */
export interface TimePickerProps {
  label: string;
  date: LocalDate;
  minute: number;
  onChange: (date: LocalDate, minute: number) => void;
}
