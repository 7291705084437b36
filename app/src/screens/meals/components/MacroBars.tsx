import { MACROS, energyShare, type Macro } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';
import { clamp } from '@health-trends/core/numbers';
import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { NUTRIENT_NAMES, formatFigure } from '@/format/meals';

const COLOURS: Record<Macro, { track: string; fill: string }> = {
  protein: { track: 'bg-protein/15', fill: 'bg-protein' },
  carbs: { track: 'bg-carbs/15', fill: 'bg-carbs' },
  fat: { track: 'bg-fat/15', fill: 'bg-fat' },
};

interface MacroBarsProps {
  nutrition: Nutrition;
  /** Only protein has a target. A bar without one shows its share of the energy. */
  proteinTarget?: number;
}

export function MacroBars({ nutrition, proteinTarget }: MacroBarsProps) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-3">
      {MACROS.map((macro) => {
        const target = macro === 'protein' ? proteinTarget : undefined;
        const share = target ? nutrition[macro] / target : energyShare(nutrition, macro);
        const amount = `${formatFigure(nutrition[macro])}\u00a0g`;
        const caption = target ? `of ${target}\u00a0g` : `${Math.round(share * 100)}% of kcal`;
        return (
          <View key={macro} accessible className="min-w-[28%] grow items-center gap-1.5">
            <Text variant="label">{NUTRIENT_NAMES[macro]}</Text>
            <View className={cn('h-2 self-stretch overflow-hidden rounded-full', COLOURS[macro].track)}>
              <View
                className={cn('h-2 rounded-full', COLOURS[macro].fill)}
                style={{ width: `${clamp(share, 0, 1) * 100}%` }}
              />
            </View>
            <View className="items-center">
              <Text variant="strong" className="font-bold">
                {amount}
              </Text>
              <Text variant="caption">{caption}</Text>
            </View>
          </View>
        );
      })}
    </View>
  );
}
