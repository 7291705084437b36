import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { AwaitsVisit, Later } from '@/components/Later';

/** A tab's content. Where it is drawn ahead of its first visit, it gives way to taps meanwhile. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  const [isDrawnAhead] = useState(!isFocused);
  const [wasVisited, setVisited] = useState(isFocused);
  if (isFocused && !wasVisited) setVisited(true);
  const content = <AwaitsVisit value={!wasVisited}>{children}</AwaitsVisit>;
  return (
    // A browser would otherwise restyle all of a tab that is being left.
    <View className={wasVisited && !isFocused ? 'flex-1 web:[content-visibility:hidden]' : 'flex-1'}>
      {isDrawnAhead ? <Later>{content}</Later> : content}
    </View>
  );
}
