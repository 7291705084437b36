import type { SeriesPoint } from '@health-trends/core/scores';
import { cn } from 'heroui-native/utils';
import { View } from 'react-native';

/** The days' shape at a glance. A missing day is a gap, and one that does not count is hollow. */
export function WeekBars({ points }: { points: readonly SeriesPoint[] }) {
  const highest = Math.max(1, ...points.map(({ value }) => value ?? 0));
  return (
    <View aria-hidden className="max-h-24 min-h-10 grow flex-row gap-1.5">
      {points.map(({ date, value, leftOut }) => (
        <View key={date} className="flex-1">
          {value !== null && (
            <View
              className={cn(
                'absolute inset-x-0 bottom-0 min-h-1 rounded-sm',
                leftOut ? 'border-[1.5px] border-accent' : 'bg-accent',
              )}
              style={{ height: `${(100 * value) / highest}%` }}
            />
          )}
        </View>
      ))}
    </View>
  );
}
