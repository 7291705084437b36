import { isKnown } from '@health-trends/core/numbers';

export interface Point {
  x: number;
  y: number;
}

export interface Span {
  low: number;
  high: number;
}

const short = (value: number) => Math.round(value * 10) / 10;

/** Maps one span linearly onto another. */
export const scaleOf =
  ({ low, high }: Span, from: number, to: number) =>
  (value: number): number =>
    high === low ? (from + to) / 2 : from + ((value - low) / (high - low)) * (to - from);

export function spanOf(values: readonly (number | null | undefined)[]): Span {
  const known = values.filter(isKnown);
  return known.length === 0 ? { low: 0, high: 1 } : { low: Math.min(...known), high: Math.max(...known) };
}

const STEP_FACTORS = [1, 2, 5, 10];

/** Three to five round values that enclose the span, in whole multiples of `grain`. */
export function ticksFor({ low, high }: Span, grain: number): number[] {
  const rough = Math.max((high - low) / grain / 3, 1);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = grain * power * (STEP_FACTORS.find((factor) => factor * power >= rough) ?? 1);
  const first = Math.floor(low / step + 1e-9);
  const count = Math.max(Math.ceil(high / step - 1e-9) - first, 2) + 1;
  return Array.from({ length: count }, (_, index) => (first + index) * step);
}

const slope = (from: Point, to: Point) => (to.y - from.y) / (to.x - from.x);

/** The harmonic mean of the slopes on both sides, flat at a peak, so the curve never overshoots a value. */
function tangent(before: Point | null | undefined, point: Point, after: Point | null | undefined): number {
  if (!before) return after ? slope(point, after) : 0;
  if (!after) return slope(before, point);
  const [left, right] = [slope(before, point), slope(point, after)];
  return left * right <= 0 ? 0 : (2 * left * right) / (left + right);
}

const dot = ({ x, y }: Point) => `M${short(x)} ${short(y)}h0.01`;

/** A smooth line that breaks at every null. With round caps, a lone point shows as a dot. */
export function curveThrough(points: readonly (Point | null)[]): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      if (!point) return '';
      if (!previous) return dot(point);
      const third = (point.x - previous.x) / 3;
      const leaving = previous.y + third * tangent(points[index - 2], previous, point);
      const arriving = point.y - third * tangent(previous, point, points[index + 1]);
      return `C${[previous.x + third, leaving, point.x - third, arriving, point.x, point.y].map(short).join(' ')}`;
    })
    .join('');
}

/** Many dots as one path, to be stroked with round caps. */
export const dotsAt = (points: readonly (Point | null)[]): string => points.filter(isKnown).map(dot).join('');

/** Bars with rounded tops as one path. A zero keeps a sliver, so that it differs from a gap. */
export function barsAt(points: readonly (Point | null)[], width: number, floor: number): string {
  return points
    .filter(isKnown)
    .map(({ x, y }) => {
      const height = Math.max(floor - y, 3);
      const radius = short(Math.min(width / 2, height, 6));
      const corner = (rise: number) => `a${radius} ${radius} 0 0 1 ${radius} ${rise}`;
      return `M${short(x - width / 2)} ${floor}v${short(radius - height)}${corner(-radius)}h${short(width - 2 * radius)}${corner(radius)}V${floor}z`;
    })
    .join('');
}
