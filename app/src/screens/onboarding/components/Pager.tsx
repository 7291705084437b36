import { Children, useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

interface PagerProps {
  /** Slides to this page whenever it is a new object, so that a button works again after a swipe back. */
  turn: { page: number };
  children: ReactNode;
}

/** Pages side by side, which can be swiped. */
export function Pager({ turn, children }: PagerProps) {
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const pager = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const pages = Children.toArray(children);
  const [contentWidth, setContentWidth] = useState(0);
  // A page that has only just been added can be reached once it is laid out.
  const isLaidOut = contentWidth > turn.page * width + 1;

  useEffect(() => {
    if (isLaidOut) pager.current?.scrollTo({ x: turn.page * width, animated });
  }, [turn, isLaidOut, width, animated]);

  return (
    <ScrollView
      ref={pager}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onContentSizeChange={setContentWidth}
    >
      {pages.map((page, index) => (
        <View key={index} className="h-full" style={{ width }}>
          {page}
        </View>
      ))}
    </ScrollView>
  );
}
