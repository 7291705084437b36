import type { LoadLabel } from '@health-trends/core/model';
import { clamp } from '@health-trends/core/numbers';
import { LOAD } from '@health-trends/core/scores';
import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { formatMetric } from '@/format/metrics';
import type { Tone } from '@/theme/colors';
import { Badge } from './Badge';
import { Text } from './Text';

const SCALE = { from: 0.4, to: 1.9 };

const ZONES: Record<LoadLabel, { from: number; to: number; tone: Tone; fill: string }> = {
  low: { from: SCALE.from, to: LOAD.optimalFrom, tone: 'accent', fill: 'bg-accent' },
  optimal: { from: LOAD.optimalFrom, to: LOAD.optimalUpTo, tone: 'success', fill: 'bg-success' },
  high: { from: LOAD.optimalUpTo, to: LOAD.highUpTo, tone: 'warning', fill: 'bg-warning' },
  'very high': { from: LOAD.highUpTo, to: SCALE.to, tone: 'danger', fill: 'bg-danger' },
};

const EDGES = [LOAD.optimalFrom, LOAD.optimalUpTo, LOAD.highUpTo];

const placeOf = (ratio: number) =>
  `${100 * clamp((ratio - SCALE.from) / (SCALE.to - SCALE.from), 0.02, 0.98)}%` as const;

interface LoadGaugeProps {
  ratio: number;
  label: LoadLabel;
  /** For a tile, which has no room for the zones' edges. */
  isCompact?: boolean;
}

/** A load ratio with its label, over a bar of the four zones. */
export function LoadGauge({ ratio, label, isCompact = false }: LoadGaugeProps) {
  return (
    <View className={isCompact ? 'gap-1.5' : 'gap-3'}>
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant={isCompact ? 'title' : 'statistic'} className="font-bold">
          {formatMetric('loadRatio', ratio)}
        </Text>
        <Badge label={label} tone={ZONES[label].tone} />
      </View>
      <View aria-hidden className={isCompact ? 'h-2.5' : 'h-7'}>
        <View className="h-2 flex-row gap-0.5">
          {Object.entries(ZONES).map(([name, { from, to, fill }]) => (
            <View
              key={name}
              className={cn('rounded-full', fill, name !== label && 'opacity-25')}
              style={{ flex: 100 * (to - from) }}
            />
          ))}
        </View>
        <View
          className="absolute -top-1.5 -ml-2.5 size-5 rounded-full border-4 border-surface bg-foreground"
          style={{ left: placeOf(ratio) }}
        />
        {(isCompact ? [] : EDGES).map((edge) => (
          <Text
            key={edge}
            variant="caption"
            allowFontScaling={false}
            className="absolute top-3.5 -ml-4 w-8 text-center text-[11px]"
            style={{ left: placeOf(edge) }}
          >
            {edge}
          </Text>
        ))}
      </View>
    </View>
  );
}
