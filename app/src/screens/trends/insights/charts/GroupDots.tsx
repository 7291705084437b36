import type { PatternGroup } from '@health-trends/core/insights';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { dotsAt, scaleOf, spanOf, type Point } from '@/components/charts/geometry';
import { useWidth } from '@/components/charts/useWidth';
import { Text } from '@/components/Text';
import { countOf } from '@/format/numbers';
import { useColor } from '@/theme/colors';

const HEIGHT = 48;
const DOT = 6;

/** Dots that would overlap pile up on alternate sides of the middle line, closer together in a tall pile. */
function swarm(places: readonly number[]): Point[] {
  const piles: number[] = [];
  const stacked = places.map((x) => {
    const pile = Math.round(x / DOT);
    const level = piles[pile] ?? 0;
    piles[pile] = level + 1;
    return { x, pile, level };
  });
  return stacked.map(({ x, pile, level }) => {
    const gap = Math.min(DOT, (HEIGHT - DOT) / (piles[pile] ?? 1));
    return { x, y: HEIGHT / 2 + Math.ceil(level / 2) * gap * (level % 2 ? -1 : 1) };
  });
}

interface GroupDotsProps {
  groups: readonly (PatternGroup & { name: string })[];
  format(value: number): string;
}

/** Each group's mornings as dots on one shared scale, with a mark at its average. */
export function GroupDots({ groups, format }: GroupDotsProps) {
  const { width, onLayout } = useWidth(326);
  const [ink, muted, accent, border] = [
    useColor('foreground'),
    useColor('muted'),
    useColor('accent'),
    useColor('border'),
  ];
  const span = spanOf(groups.flatMap(({ values, average }) => [...values, average]));
  const xOf = scaleOf(span, DOT, width - DOT);
  const summary = groups.map(
    ({ name, values, average }) =>
      `${name}: ${format(average)} on average, ${countOf(values.length, 'day')}.`,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={summary.join(' ')}
      onLayout={onLayout}
      className="gap-2.5 overflow-hidden"
    >
      {groups.map(({ name, values, average }, index) => (
        <View key={index}>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary">
              {name} · {countOf(values.length, 'day')}
            </Text>
            <Text variant="secondary" className="font-semibold text-foreground">
              {format(average)}
            </Text>
          </View>
          <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round">
            <Path d={`M0 ${HEIGHT / 2}H${width}`} stroke={border} />
            <Path
              d={dotsAt(swarm(values.map(xOf)))}
              stroke={index === 0 ? muted : accent}
              strokeOpacity={0.7}
              strokeWidth={DOT}
            />
            <Path d={`M${xOf(average)} ${DOT}V${HEIGHT - DOT}`} stroke={ink} strokeWidth={3} />
          </Svg>
        </View>
      ))}
      <View className="flex-row justify-between gap-3">
        <Text variant="caption">{format(span.low)}</Text>

        <Text variant="caption">{format(span.high)}</Text>
      </View>
      <Text variant="caption" className="-mt-2 text-center">
        A dot for each morning
      </Text>
    </View>
  );
}
