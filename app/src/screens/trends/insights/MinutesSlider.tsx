import type { PlannedDay } from '@health-trends/core/insights';
import { Slider } from 'heroui-native/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { countOf } from '@/format/numbers';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MinutesSliderProps {
  options: readonly PlannedDay[];
  chosen: PlannedDay;
  onChoose: (option: PlannedDay) => void;
}

/** The track is green where the day would end optimal. */
export function MinutesSlider({ options, chosen, onChoose }: MinutesSliderProps) {
  const index = options.indexOf(chosen);
  const last = options.length - 1;
  const choose = (wanted: number) => onChoose(options[wanted] ?? chosen);
  const optimal = options.flatMap(({ label }, at) => (label === 'optimal' ? [at] : []));
  const share = (steps: number) => `${(100 * steps) / last}%` as const;
  const spoken = `${countOf(chosen.minutes, 'minute')}, ratio ${formatMetric('loadRatio', chosen.ratio)}, ${chosen.label}`;

  return (
    <View className="flex-row items-start">
      <IconButton icon={Minus} label="Fewer minutes" onPress={() => choose(index - 1)} />
      <View className="flex-1">
        <Slider value={index} maxValue={last} onChange={(value) => choose(Number(value))}>
          <Slider.Track background={null} hitSlop={0} className="h-11 justify-center bg-transparent">
            <View className="mx-5 h-2 overflow-hidden rounded-full bg-default">
              {optimal.length > 0 && (
                <View
                  className="absolute h-2 min-w-2 rounded-full bg-success"
                  style={{ left: share(Math.min(...optimal)), width: share(optimal.length - 1) }}
                />
              )}
            </View>
            <Slider.Thumb
              accessible
              // iOS gives the adjustable trait for this role only, and the library's `role` would override it.
              role={undefined}
              accessibilityRole="adjustable"
              aria-label="Today’s workout minutes"
              aria-valuemin={options[0]?.minutes}
              aria-valuemax={options[last]?.minutes}
              aria-valuenow={chosen.minutes}
              aria-valuetext={spoken}
              accessibilityActions={ACTIONS}
              onAccessibilityAction={({ nativeEvent }) =>
                choose(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
              }
              hitSlop={0}
              className="size-11 items-center justify-center bg-transparent p-0"
            >
              <View className="size-7 rounded-full border-4 border-surface bg-accent" />
            </Slider.Thumb>
          </Slider.Track>
        </Slider>
        <View aria-hidden className="-mt-1 flex-row justify-between px-4">
          <Text variant="caption">{options[0]?.minutes}</Text>
          <Text variant="caption">{options[last]?.minutes}</Text>
        </View>
      </View>
      <IconButton icon={Plus} label="More minutes" onPress={() => choose(index + 1)} />
    </View>
  );
}
