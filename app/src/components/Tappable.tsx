import { cn } from 'heroui-native/utils';
import { Pressable, type PressableProps } from 'react-native';
import { ignoreSecondTap } from './doubleTap/ignoreSecondTap';

interface TappableProps extends PressableProps {
  onPress?: () => void;
  /** For a control that stays in place and is meant to be tapped in quick succession, such as a stepper. */
  isRepeatable?: boolean;
}

/** Anything that can be tapped: thumb-sized, announced as a button, visibly pressed, and deaf to a double tap. */
export function Tappable({ className, onPress, isRepeatable = false, ...props }: TappableProps) {
  return (
    <Pressable
      role="button"
      className={cn('min-h-11 min-w-11 active:scale-[0.985] active:opacity-70', className)}
      onPress={onPress && (isRepeatable ? () => onPress() : ignoreSecondTap(onPress))}
      {...props}
    />
  );
}
