import { cn } from 'heroui-native/utils';
import { Pressable, type PressableProps } from 'react-native';

/** Anything that can be tapped: thumb-sized, announced as a button, and visibly pressed. */
export function Tappable({ className, ...props }: PressableProps) {
  return (
    <Pressable
      role="button"
      className={cn('min-h-11 min-w-11 active:scale-[0.985] active:opacity-70', className)}
      {...props}
    />
  );
}
