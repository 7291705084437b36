import { cn } from 'heroui-native/utils';
import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** Equal, divided columns: in threes where they come out even, else in twos. With large text they wrap instead of clipping. */
export function Columns({ children }: { children: ReactNode }) {
  const columns = Children.toArray(children);
  const share = columns.length % 3 === 0 ? 'min-w-[33.3%]' : 'min-w-[49.9%]';
  return (
    <View className="flex-row flex-wrap gap-y-3 overflow-hidden">
      {columns.map((column, index) => (
        // The first divider of each line falls just outside, where it is cut off.
        <View key={index} className={cn('-left-px max-w-full grow border-l border-border px-1', share)}>
          {column}
        </View>
      ))}
    </View>
  );
}

interface FigureProps {
  figure: string;
  unit?: string;
  variant?: 'figure' | 'statistic';
}

export function Figure({ figure, unit, variant = 'figure' }: FigureProps) {
  return (
    <Text variant={variant}>
      {figure}
      {unit && <Text variant="secondary" className="tracking-normal">{` ${unit}`}</Text>}
    </Text>
  );
}

interface StatisticProps extends FigureProps {
  label: string;
  note?: string;
}

export function Statistic({ label, note, ...figure }: StatisticProps) {
  return (
    <View accessible className="items-center gap-0.5">
      <Figure {...figure} />
      <Text variant="label" className="text-center">
        {label}
      </Text>
      {note && (
        <Text variant="caption" className="text-center">
          {note}
        </Text>
      )}
    </View>
  );
}
