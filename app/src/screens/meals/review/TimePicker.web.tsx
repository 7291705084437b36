import { DAY_MS, MINUTE_MS, dateOfDayNumber, dayNumber } from '@health-trends/core/time';
import type { TimePickerProps } from './timePicker.types';

export function TimePicker({ label, date, minute, onChange }: TimePickerProps) {
  return (
    <input
      type="datetime-local"
      aria-label={label}
      max="9999-12-31T23:59"
      defaultValue={new Date(dayNumber(date) * DAY_MS + minute * MINUTE_MS).toISOString().slice(0, 16)}
      onChange={({ target: { valueAsNumber: wallClock } }) => {
        if (wallClock >= 0)
          onChange(dateOfDayNumber(Math.floor(wallClock / DAY_MS)), (wallClock % DAY_MS) / MINUTE_MS);
      }}
      className="min-h-11 max-w-full rounded-xl bg-fill px-3 font-normal text-base text-foreground dark:scheme-dark"
    />
  );
}
