import { scaled, type Estimate, type MealIdentity } from '@health-trends/core/meals';
import { memo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { MEAL_TYPE_NAMES, formatFigure, formatMealTime } from '@/format/meals';
import { formatNumber } from '@/format/numbers';
import { usePhoneDate } from '@/stores/clock.store';
import { MacroBars } from '../components/MacroBars';
import { MealPhoto } from '../components/MealPhoto';
import { changeItems, useTotals, type ItemsStore } from '../items/itemsStore';
import type { MealFormState } from './useMealForm';
import { useMealName } from './useMealName';

const SCALES = { Halve: 0.5, Double: 2 };

interface ConfidenceProps {
  confidence: number;
  kcal: number;
  range?: Estimate['kcalRange'];
}

/** The range is the photo's, so it is dropped once the user's corrections have left it. */
function Confidence({ confidence, kcal, range }: ConfidenceProps) {
  return (
    <Text variant="secondary">
      {range && range.low <= kcal && kcal <= range.high && (
        <Text variant="secondary" className="font-semibold text-foreground">
          {`Likely ${formatNumber(range.low)} to ${formatNumber(range.high)}\u00a0kcal · `}
        </Text>
      )}
      {`AI\u00a0confidence\u00a0${Math.round(confidence * 100)}%`}
    </Text>
  );
}

/** Portions are judged by eye, so a tap shows the photo across the card. */
function Photo({ name }: { name: string }) {
  const [isLarge, setLarge] = useState(false);
  return (
    <Tappable
      aria-label={isLarge ? 'Shrink the photo' : 'Enlarge the photo'}
      onPress={() => setLarge(!isLarge)}
      className={isLarge ? 'w-full' : undefined}
    >
      <MealPhoto name={name} className={isLarge ? 'aspect-square h-auto w-full' : 'size-22'} />
    </Tappable>
  );
}

const Scales = memo(function Scales({ store }: { store: ItemsStore }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Object.entries(SCALES).map(([label, factor]) => (
        <Button
          key={label}
          label={label}
          spokenLabel={`${label} the meal`}
          variant="tertiary"
          className="min-h-11 grow"
          onPress={() => changeItems(store, (items) => items.map((item) => scaled(item, factor)))}
        />
      ))}
    </View>
  );
});

export function MealSummary({ identity, meal }: { identity: MealIdentity; meal: MealFormState }) {
  const { photoUri, aiConfidence } = identity;
  const [mealType, time] = useWatch({ control: meal.form.control, name: ['mealType', 'time'] });
  const name = useMealName(meal);
  const totals = useTotals(meal.store);
  const today = usePhoneDate();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
        {photoUri && <Photo name={photoUri} />}
        <View className={useIsTextLarge() ? 'basis-full' : 'shrink grow basis-36'}>
          <Text variant="strong" className="font-semibold">
            {name.text.trim() || name.fallback || 'New meal'}
          </Text>
          {/* Another day is picked out, since an older photo is easily taken for today's meal. */}
          <Text variant="secondary" tone={time.date === today ? undefined : 'accent'}>
            {`${MEAL_TYPE_NAMES[mealType]} · ${formatMealTime(time, today)}`}
          </Text>
          <Figure variant="statistic" figure={formatFigure(totals.kcal)} unit="kcal" />
        </View>
      </View>
      {aiConfidence !== null && (
        <Confidence confidence={aiConfidence} kcal={totals.kcal} range={meal.estimate.estimate?.kcalRange} />
      )}
      <MacroBars nutrition={totals} />
      <Scales store={meal.store} />
    </Card>
  );
}
