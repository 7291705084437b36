import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, starting from a guess so that the first frame already has a picture. */
export function useWidth(guess: number) {
  const [width, setWidth] = useState(guess);
  // A hidden screen can report no width. Keeping the old one spares a redraw on the way back.
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setWidth((known) => nativeEvent.layout.width || known);
  return { width, onLayout };
}
