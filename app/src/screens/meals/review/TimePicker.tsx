import { systemCalendar } from '@health-trends/core/time';
import DateTimePicker from '@react-native-community/datetimepicker';
import { useColor } from '@/theme/colors';
import type { TimePickerProps } from './timePicker.types';

export function TimePicker({ label, date, minute, onChange }: TimePickerProps) {
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode="datetime"
      display="compact"
      accentColor={useColor('accent')}
      value={new Date(systemCalendar.instantAt(date, minute))}
      onValueChange={(_event, picked) =>
        onChange(systemCalendar.dateOf(picked.getTime()), systemCalendar.minuteOf(picked.getTime()))
      }
    />
  );
}
