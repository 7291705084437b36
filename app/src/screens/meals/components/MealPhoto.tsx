import type { MealType } from '@health-trends/core/model';
import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Apple from 'lucide-react-native/icons/apple';
import Coffee from 'lucide-react-native/icons/coffee';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { usePhotoUri } from '@/stores/mealPhotos.store';

const ICONS: Record<MealType, LucideIcon> = {
  breakfast: Coffee,
  lunch: Sandwich,
  dinner: Soup,
  snack: Apple,
};

interface MealPhotoProps {
  name: string | null;
  /** Picks the icon that stands in for a photo. */
  mealType?: MealType;
  className?: string;
}

export function MealPhoto({ name, mealType = 'dinner', className }: MealPhotoProps) {
  const uri = usePhotoUri(name);
  return (
    <View
      aria-hidden
      className={cn(
        'size-12 items-center justify-center overflow-hidden rounded-2xl bg-accent/10',
        className,
      )}
    >
      {uri ? (
        // A copy in the disk cache would outlive the meal.
        <Image
          source={{ uri }}
          alt=""
          recyclingKey={uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={ICONS[mealType]} color="accent-ink" size={22} />
      )}
    </View>
  );
}
