import DateTimePicker from '@react-native-community/datetimepicker';
import { useClock } from '@/stores/clock.store';
import { useColor } from '@/theme/colors';
import type { TimePickerProps } from './timePicker.types';

export function TimePicker({ label, date, minute, onChange }: TimePickerProps) {
  const calendar = useClock((clock) => clock.calendar);
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      accentColor={useColor('accent')}
      value={new Date(calendar.instantAt(date, minute))}
      onValueChange={(_event, picked) =>
        onChange(calendar.dateOf(picked.getTime()), calendar.minuteOf(picked.getTime()))
      }
    />
  );
}
