import { clamp } from '@health-trends/core/numbers';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColor, type ColorName } from '@/theme/colors';

const SIZE = 220;
const STROKE = 15;
const RADIUS = (SIZE - STROKE) / 2;
const REACH = RADIUS * Math.SQRT1_2;
const HEIGHT = SIZE / 2 + REACH + STROKE / 2;
const ARC = `M ${SIZE / 2 - REACH} ${SIZE / 2 + REACH} a ${RADIUS} ${RADIUS} 0 1 1 ${2 * REACH} 0`;
const ARC_LENGTH = 1.5 * Math.PI * RADIUS;
const FILL_MS = 350;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingProps {
  /** 0 to 1. */
  share: number;
  color?: ColorName;
  summary: string;
  /** The figure in the middle. */
  children: ReactNode;
  /** Sits in the arc's opening. */
  footer?: ReactNode;
}

/** A 270° arc that is open below. */
export function Ring({ share, color = 'accent', summary, children, footer }: RingProps) {
  const filled = useSharedValue(0);
  useEffect(() => {
    // withTiming follows the system's Reduce Motion setting by default.
    filled.set(withTiming(clamp(share, 0, 1), { duration: FILL_MS, easing: Easing.out(Easing.cubic) }));
  }, [filled, share]);
  const fill = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - filled.get()) }));
  const stroke = { d: ARC, fill: 'none', strokeWidth: STROKE, strokeLinecap: 'round' } as const;
  const fillColor = useColor(color);

  return (
    <View accessible role="img" aria-label={summary} className="items-center py-2">
      <View style={{ width: SIZE, height: HEIGHT }}>
        <Svg width={SIZE} height={HEIGHT}>
          <Path {...stroke} stroke={useColor('muted')} strokeOpacity={0.2} />
          {share > 0 && (
            <AnimatedPath
              {...stroke}
              stroke={fillColor}
              strokeDasharray={[ARC_LENGTH, SIZE * Math.PI]}
              animatedProps={fill}
            />
          )}
        </Svg>
        <View className="absolute items-center justify-center px-7" style={{ width: SIZE, height: SIZE }}>
          {children}
        </View>
      </View>
      {footer && <View className="-mt-6 min-h-6 items-center">{footer}</View>}
    </View>
  );
}
