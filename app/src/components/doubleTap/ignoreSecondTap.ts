import type { GestureResponderEvent } from 'react-native';
import { coverSpot } from './coverSpot';

/** How soon after a tap, and how near to it, another is the second half of a double tap. */
const DOUBLE_TAP = { ms: 400, points: 24 };

// One for the whole app: the second tap lands on whatever has taken the first control's place.
let last = { time: -Infinity, x: 0, y: 0 };

function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  // The touch's own time, since busy JavaScript hears of both taps late.
  const { pageX: x, pageY: y, timestamp: time = timeStamp } = nativeEvent as Partial<typeof nativeEvent>;
  // VoiceOver and keyboards press a control without touching a place.
  if (!x || !y) return false;
  const isSoon = Math.abs(time - last.time) < DOUBLE_TAP.ms;
  if (isSoon && Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP.points) return true;
  last = { time, x, y };
  coverSpot(last, DOUBLE_TAP);
  return false;
}

/** Wraps a press handler. `Tappable` and `Button` do so for every control. */
export const ignoreSecondTap =
  (onPress: () => void) =>
  (event?: GestureResponderEvent): void => {
    if (!event || !isSecondTap(event)) onPress();
  };
