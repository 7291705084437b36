import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon } from '@/components/Icon';

export interface Scene {
  icon: LucideIcon;
  sky: [top: string, bottom: string];
}

const HILLS = [
  'M0 78C14 66 24 80 38 73S62 58 76 66 92 64 100 58V100H0z',
  'M0 88C16 78 30 92 48 85S78 74 100 80V100H0z',
];

/** A drawn landscape whose hills are trend lines. Its colours are a picture's, the same in light and dark. */
export function Picture({ icon, sky: [top, bottom] }: Scene) {
  const skyId = `sky${top.slice(1)}`;
  return (
    <View
      aria-hidden
      className="max-h-96 min-h-28 grow-[3] items-center justify-center overflow-hidden rounded-3xl"
    >
      <View className="absolute inset-0">
        <Svg width="100%" height="100%" viewBox="0 10 100 80" preserveAspectRatio="xMidYMid slice">
          <Defs>
            <LinearGradient id={skyId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={top} />
              <Stop offset="1" stopColor={bottom} />
            </LinearGradient>
          </Defs>
          <Rect width={100} height={100} fill={`url(#${skyId})`} />
          {[17, 26, 36].map((radius) => (
            <Circle key={radius} cx={50} cy={50} r={radius} fill="white" fillOpacity={0.09} />
          ))}
          {HILLS.map((hill) => (
            <Path key={hill} d={hill} fill="black" fillOpacity={0.2} />
          ))}
        </Svg>
      </View>
      <Icon icon={icon} size={64} strokeWidth={1.5} color="accent-foreground" />
    </View>
  );
}
