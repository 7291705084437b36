import { Rect } from 'react-native-svg';
import { useColor } from '@/theme/colors';
import type { Span } from './geometry';

interface BandProps {
  band: Span;
  width: number;
  yOf(value: number): number;
}

/** A shaded range behind a chart's days. */
export function Band({ band: { low, high }, width, yOf }: BandProps) {
  return (
    <Rect
      y={yOf(high)}
      width={width}
      height={yOf(low) - yOf(high)}
      fill={useColor('muted')}
      fillOpacity={0.14}
    />
  );
}
