import type { MealType } from '@health-trends/core/model';
import { Image } from 'expo-image';
import { cn } from 'heroui-native/utils';
import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { usePhotoUri } from '@/stores/mealPhotos.store';

// Times of day, since an apple beside a burger would look like a mistake.
const ICONS: Record<MealType, LucideIcon> = { breakfast: Sunrise, lunch: Sun, dinner: Moon, snack: Utensils };

interface MealPhotoProps {
  name: string | null;
  /** Picks the icon that stands in for a photo. */
  mealType?: MealType;
  className?: string;
}

export function MealPhoto({ name, mealType = 'snack', className }: MealPhotoProps) {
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
