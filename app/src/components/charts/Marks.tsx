import { Path } from 'react-native-svg';
import { useColor, type ColorName } from '@/theme/colors';
import { barsAt, dotsAt, type Point } from './geometry';

interface MarksProps {
  solid: Point[];
  /** Values that do not count. */
  hollow: Point[];
  color: ColorName;
  /** A bar's width, or a dot's. */
  size: number;
}

export function Bars({ solid, hollow, color, size, floor }: MarksProps & { floor: number }) {
  const fill = useColor(color);
  return (
    <>
      <Path d={barsAt(solid, size, floor)} fill={fill} />
      <Path d={barsAt(hollow, size, floor)} fill={fill} fillOpacity={0.12} stroke={fill} />
    </>
  );
}

/** A smaller ring would look solid. */
const MIN_RING = 7;

export function Dots({ solid, hollow, color, size }: MarksProps) {
  const [ink, surface] = [useColor(color), useColor('surface')];
  const ring = Math.max(size, MIN_RING);
  return (
    <>
      <Path d={dotsAt(hollow)} stroke={ink} strokeWidth={ring} />
      <Path d={dotsAt(hollow)} stroke={surface} strokeWidth={ring - 3} />
      <Path d={dotsAt(solid)} stroke={ink} strokeWidth={size} />
    </>
  );
}

/** Small diamonds, for the days that have a tag. */
export function TagMarks({ xs, y, radius }: { xs: readonly number[]; y: number; radius: number }) {
  const diamond = (x: number) =>
    `M${x} ${y - radius}l${radius} ${radius}l${-radius} ${radius}l${-radius} ${-radius}z`;
  return <Path d={xs.map(diamond).join('')} fill={useColor('foreground')} />;
}
