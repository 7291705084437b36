import type { LocalDate } from '@health-trends/core/time';
import { View } from 'react-native';
import { formatDate } from '@/format/dates';
import { Text } from '../Text';

const WEEK = 7;

/** A week's weekdays, or else the first, middle and last date. `inset` is the room for the axis values. */
export function DateAxis({ dates, inset }: { dates: readonly LocalDate[]; inset: number }) {
  const isWeek = dates.length <= WEEK;
  const shown = isWeek ? dates : [dates[0], dates[dates.length >> 1], dates[dates.length - 1]];
  return (
    <View className={isWeek ? 'flex-row' : 'flex-row justify-between'} style={{ marginRight: inset }}>
      {shown.map(
        (date) =>
          date && (
            <Text
              key={date}
              allowFontScaling={false}
              variant="caption"
              className={isWeek ? 'flex-1 text-center text-[11px]' : 'text-[11px]'}
            >
              {formatDate(date, isWeek ? 'EEE' : 'd MMM')}
            </Text>
          ),
      )}
    </View>
  );
}

interface AxisValuesProps {
  ticks: readonly number[];
  yOf(tick: number): number;
  labelOf(tick: number): string;
}

export function AxisValues({ ticks, yOf, labelOf }: AxisValuesProps) {
  return ticks.map((tick) => (
    <View key={tick} className="absolute right-0 h-4 justify-center" style={{ top: yOf(tick) - 8 }}>
      <Text allowFontScaling={false} variant="caption" className="text-[11px]">
        {labelOf(tick)}
      </Text>
    </View>
  ));
}
