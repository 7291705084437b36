import type { FoodElsewhere, UnreadableMeal } from '@health-trends/core/meals';
import type { LucideIcon } from 'lucide-react-native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import EyeOff from 'lucide-react-native/icons/eye-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { ask } from '@/components/prompt/ask';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure, formatKcal } from '@/format/meals';
import { setFoodAppMuted } from '@/stores/choices.store';
import { deleteWithUndo, tryTo } from '../mealActions';
import { KcalFigure } from './DayRows';

interface OtherRowProps {
  icon: LucideIcon;
  title: string;
  description: string;
  /** Left out where it does not count. */
  kcal?: number;
  onMore: () => Promise<void>;
}

/** Food in a day that is not a meal to open. */
function OtherRow({ icon, title, description, kcal, onMore }: OtherRowProps) {
  const isTextLarge = useIsTextLarge();
  return (
    <View className="flex-row items-center rounded-3xl border border-dashed border-border">
      <View accessible className="flex-1 flex-row items-center gap-3 py-3 pl-3">
        {!isTextLarge && (
          <View className="size-12 items-center justify-center rounded-2xl bg-fill">
            <Icon icon={icon} color="muted" size={22} />
          </View>
        )}
        <View className="flex-1">
          <Text variant="strong">{title}</Text>
          <Text variant="secondary">
            {isTextLarge && kcal !== undefined ? `${description}\n${formatKcal(kcal)}` : description}
          </Text>
        </View>
        {!isTextLarge && kcal !== undefined && <KcalFigure kcal={kcal} />}
      </View>
      <IconButton
        icon={EllipsisVertical}
        label={`Options for ${title}`}
        onPress={() => void onMore()}
        isPlain
      />
    </View>
  );
}

export function ElsewhereRow({ food: { app, isMuted, kcal, protein } }: { food: FoodElsewhere }) {
  const title = app || 'Typed into Health';

  async function offerSwitch() {
    const choice = await ask({
      title,
      message: isMuted
        ? 'Its food will count in your totals and scores again, on every day.'
        : 'Switch it off if it repeats meals that are logged elsewhere. Its food then counts on no day, and stays in Health.',
      choices: [{ label: isMuted ? 'Switch on' : 'Switch off' }],
    });
    if (choice) await tryTo('switch it', () => setFoodAppMuted(app, !isMuted));
  }

  return (
    <OtherRow
      icon={isMuted ? EyeOff : HeartPulse}
      title={title}
      description={
        isMuted
          ? `Switched off · ${formatKcal(kcal)} not counted`
          : `In Health · ${formatFigure(protein)}\u00a0g protein`
      }
      kcal={isMuted ? undefined : kcal}
      onMore={offerSwitch}
    />
  );
}

export function UnreadableRow({ meal: { id, totalKcal } }: { meal: UnreadableMeal }) {
  async function offerDelete() {
    const choice = await ask({
      title: 'This meal could not be read',
      message: 'It is kept as it is, and its totals still count.',
      choices: [{ label: 'Delete', isDestructive: true }],
      cancelLabel: 'Keep',
    });
    if (choice) await deleteWithUndo({ id, name: 'the unreadable meal' });
  }
  return (
    <OtherRow
      icon={TriangleAlert}
      title="Unreadable meal"
      description="Kept as it is"
      kcal={totalKcal}
      onMore={offerDelete}
    />
  );
}
