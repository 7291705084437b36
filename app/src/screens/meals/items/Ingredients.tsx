import { withoutState, type Food } from '@health-trends/core/foods';
import type { Units } from '@health-trends/core/model';
import { Text } from '@/components/Text';
import { formatRoughWeight } from '@/format/meals';

/** Marks a dish that no table has as an estimate, and says what it was added up from. */
export function Ingredients({ food, grams, units }: { food: Food; grams: number; units: Units }) {
  if (food.source.kind !== 'recipe') return null;
  const share = grams / food.portions[0].grams;
  const parts = food.source.ingredients.map(
    (part) => `${withoutState(part.name)} ${formatRoughWeight(part.grams * share, units)}`,
  );
  return (
    <Text variant="caption">
      <Text variant="caption" className="font-semibold text-foreground">
        Estimate
      </Text>
      {` from ${parts.join(' · ')}`}
    </Text>
  );
}
