import { clamp } from '@health-trends/core/numbers';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useColor, type ColorName } from '@/theme/colors';

function shapeOf(width: number, strokeWidth: number) {
  const radius = (width - strokeWidth) / 2;
  const reach = radius * Math.SQRT1_2;
  return {
    width,
    strokeWidth,
    height: width / 2 + reach + strokeWidth / 2,
    arc: `M ${width / 2 - reach} ${width / 2 + reach} a ${radius} ${radius} 0 1 1 ${2 * reach} 0`,
    length: 1.5 * Math.PI * radius,
  };
}

const SHAPES = { large: shapeOf(220, 15), small: shapeOf(108, 10) };
const FILL_MS = 350;

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface RingProps {
  /** 0 to 1. */
  share: number;
  color?: ColorName;
  size?: keyof typeof SHAPES;
  summary: string;
  /** The figure in the middle. */
  children: ReactNode;
  /** Sits in the arc's opening. */
  footer?: ReactNode;
}

/** A 270° arc that is open below. */
export function Ring({ share, color = 'accent', size = 'large', summary, children, footer }: RingProps) {
  const { width, strokeWidth, height, arc, length } = SHAPES[size];
  const filled = useSharedValue(0);
  useEffect(() => {
    // withTiming follows the system's Reduce Motion setting by default.
    filled.set(withTiming(clamp(share, 0, 1), { duration: FILL_MS, easing: Easing.out(Easing.cubic) }));
  }, [filled, share]);
  const fill = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - filled.get()) }));
  const stroke = { d: arc, fill: 'none', strokeWidth, strokeLinecap: 'round' } as const;
  const fillColor = useColor(color);

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      className={size === 'large' ? 'items-center py-2' : 'items-center'}
    >
      <View style={{ width, height }}>
        <Svg width={width} height={height}>
          <Path {...stroke} stroke={useColor('muted')} strokeOpacity={0.2} />
          {share > 0 && (
            <AnimatedPath
              {...stroke}
              stroke={fillColor}
              strokeDasharray={[length, width * Math.PI]}
              animatedProps={fill}
            />
          )}
        </Svg>
        <View
          className="absolute items-center justify-center"
          style={{ width, height: width, paddingHorizontal: strokeWidth + width / 18 }}
        >
          {children}
        </View>
      </View>
      {footer && <View className="-mt-6 min-h-6 items-center">{footer}</View>}
    </View>
  );
}
