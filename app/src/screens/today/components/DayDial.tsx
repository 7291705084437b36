import { MAX_SCORE, recoveryBandOf } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { cn } from 'heroui-native/utils';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon } from '@/components/Icon';
import { useIsLater } from '@/components/Later';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { formatDate } from '@/format/dates';
import { RECOVERY_BANDS } from '@/format/recovery';
import { useColor } from '@/theme/colors';

const SIZE = 34;
const STROKE = 3.5;
const RADIUS = (SIZE - STROKE) / 2;
const ROUND = 2 * Math.PI * RADIUS;
const FROM_THE_TOP = `M${SIZE / 2} ${STROKE / 2}a${RADIUS} ${RADIUS} 0 0 1 0 ${2 * RADIUS}a${RADIUS} ${RADIUS} 0 0 1 0 ${-2 * RADIUS}`;

/** The arc's length repeats what its colour says. A score of 0 still leaves a dot. */
function Arc({ recovery }: { recovery: number }) {
  const color = useColor(RECOVERY_BANDS[recoveryBandOf(recovery)].color);
  return (
    <View className="absolute">
      <Svg width={SIZE} height={SIZE} fill="none" strokeWidth={STROKE} strokeLinecap="round">
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={RADIUS} stroke={color} strokeOpacity={0.2} />
        <Path
          d={FROM_THE_TOP}
          stroke={color}
          strokeDasharray={[0.1 + (ROUND * recovery) / MAX_SCORE, ROUND]}
        />
      </Svg>
    </View>
  );
}

interface DayDialProps {
  date: LocalDate;
  recovery: number | null;
  tags?: readonly string[];
  /** Stands above the dial. */
  weekday?: string;
  isSelected: boolean;
  isLocked: boolean;
  onSelect: (date: LocalDate) => void;
}

function describe({ date, recovery, tags = [], isLocked }: DayDialProps): string {
  const name = formatDate(date, 'EEEE d MMMM');
  if (isLocked) return `${name}, needs Pro`;
  return [name, recovery === null ? 'no Recovery' : `Recovery ${Math.round(recovery)}`, ...tags].join(', ');
}

/** A date inside the ring of its Recovery. A dot marks a tagged day. */
export const DayDial = memo(function DayDial(props: DayDialProps) {
  const { date, recovery, tags, weekday, isSelected, isLocked, onSelect } = props;
  // The arcs follow the first frame, which launch waits for.
  const isLater = useIsLater();
  return (
    <Tappable
      aria-label={describe(props)}
      aria-current={isSelected ? 'date' : undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onSelect(date)}
      className={cn('flex-1 items-center gap-0.5 rounded-2xl py-1.5', isSelected && 'bg-foreground/8')}
    >
      {weekday && (
        <Text
          variant="caption"
          allowFontScaling={false}
          className={cn('text-[11px] leading-[14px]', isSelected && 'font-semibold text-foreground')}
        >
          {weekday}
        </Text>
      )}
      <View
        className={cn(
          'size-[34px] items-center justify-center rounded-full',
          recovery === null && !isLocked && 'border border-dashed border-separator',
        )}
      >
        {isLater && recovery !== null && !isLocked && <Arc recovery={recovery} />}
        <Text
          variant="secondary"
          allowFontScaling={false}
          className={cn('text-[13px] leading-[16px]', !isLocked && 'font-semibold text-foreground')}
        >
          {Number(date.slice(-2))}
        </Text>
        {isLocked && <Icon icon={Lock} color="muted" size={10} strokeWidth={2.5} />}
        {tags && !isLocked && (
          <View className="absolute -right-1 top-0 size-1.5 rounded-full bg-foreground" />
        )}
      </View>
    </Tappable>
  );
});
