import Trash from 'lucide-react-native/icons/trash-2';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from '@/components/Icon';

/** Far enough that a slanted scroll deletes nothing. */
const DELETING_DISTANCE = 110;

const renderBin = () => (
  <View aria-hidden className="flex-1 items-end justify-center rounded-3xl bg-danger pr-7">
    <Icon icon={Trash} color="accent-foreground" size={24} />
  </View>
);

interface SwipeToDeleteProps {
  /** A row that is still there afterwards slides back. */
  onDelete: () => Promise<unknown>;
  /** Letting go of a swipe must not count as a tap on the row. */
  children: (isSwiping: boolean) => ReactNode;
}

export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps) {
  const row = useRef<SwipeableMethods>(null);
  const [isSwiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={row}
      rightThreshold={DELETING_DISTANCE}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => void onDelete().then(() => row.current?.close())}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
