import type { SourceMetricId } from '@health-trends/core/scores';
import { View } from 'react-native';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { shortNameOf } from '@/format/metrics';
import { UNKNOWN, formatSigned } from '@/format/numbers';
import { describeInput, type ScoreInput } from '@/format/scoreInputs';
import { toneOfPoints } from '@/theme/colors';
import { Badge } from './Badge';
import { Columns, Figure } from './Columns';
import { IconDisc } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface InputColumnsProps {
  inputs: readonly ScoreInput[];
  onOpen: (metric: SourceMetricId) => void;
}

/** A score's inputs side by side, each leading to its own chart. */
export function InputColumns({ inputs, onOpen }: InputColumnsProps) {
  return (
    <Columns>
      {inputs.map((input) => {
        const { metric, value, note, points } = input;
        const { figure, unit } = METRIC_DESCRIPTORS[metric];
        return (
          <Tappable
            key={metric}
            aria-label={describeInput(input)}
            onPress={() => onOpen(metric)}
            className="items-center gap-0.5"
          >
            <View className="mb-1">
              <IconDisc icon={METRIC_DESCRIPTORS[metric].icon} tone={value === null ? 'neutral' : 'accent'} />
            </View>
            {value === null ? <Figure figure={UNKNOWN} /> : <Figure figure={figure(value)} unit={unit} />}
            <Text variant="label">{shortNameOf(metric)}</Text>
            <Text variant="caption">{note}</Text>
            {points !== null && (
              <View className="mt-1">
                <Badge label={formatSigned(points)} tone={toneOfPoints(points)} />
              </View>
            )}
          </Tappable>
        );
      })}
    </Columns>
  );
}
