import type { MealAnalysis } from '@health-trends/core/contract';
import type { Food } from '@health-trends/core/foods';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import { ApiError } from '../../../apiError';
import { NOT_FOOD, toMealAnalysis } from '../mealAnalysis';
import { gramsOf, type Serving } from '../serving';
import type { SeenItem, Sighting } from './sighting.schema';

/** Cautious starting values. They are not calibrated, since the operator chooses the model. */
const BY_CERTAINTY: Record<Sighting['certainty'], { confidence: number; kcalSpread: number }> = {
  high: { confidence: 0.8, kcalSpread: 0.45 },
  medium: { confidence: 0.6, kcalSpread: 0.6 },
  low: { confidence: 0.35, kcalSpread: 0.9 },
};

/** The share of confidence lost when no figure comes from the catalogue. */
const UNMATCHED_DOUBT = 0.3;
const UNLISTED_ID = 'unlisted';
const ALTERNATIVES_SOUGHT = 5;

/** A food that the catalogue lacks keeps the model's own figures, cut to what 100 g can hold. */
function unlistedFood(name: string, item: SeenItem): Food {
  const { kcalPer100g, proteinPer100g, carbsPer100g, fatPer100g, grams } = item;
  const fit = Math.min(1, 100 / (proteinPer100g + carbsPer100g + fatPer100g));
  return {
    id: UNLISTED_ID,
    source: { kind: 'own' },
    name: name.charAt(0).toUpperCase() + name.slice(1),
    aliases: [],
    group: 'main',
    per100g: {
      kcal: kcalPer100g,
      protein: proteinPer100g * fit,
      carbs: carbsPer100g * fit,
      fat: fatPer100g * fit,
    },
    portions: [{ label: '1 serving', grams }],
  };
}

function servingsOf(item: SeenItem): Serving[] {
  const name = item.name.replace(/\s+/g, ' ').trim();
  if (!/\p{L}/u.test(name)) return [];
  const food = diskCatalogue().match(name) ?? unlistedFood(name, item);
  return [{ food, grams: item.grams, alternatives: diskCatalogue().search(name, ALTERNATIVES_SOUGHT) }];
}

export function analyseSighting({ isFood, items, certainty }: Sighting, note: string): MealAnalysis {
  if (!isFood) return NOT_FOOD;
  const seen = items.flatMap(servingsOf);
  // Answering "not food" here would charge the user for the model's failure.
  if (seen.length === 0) throw new ApiError('model_failed', 'The model saw food but named none.');

  const { confidence, kcalSpread } = BY_CERTAINTY[certainty];
  const unmatchedShare = gramsOf(seen.filter(({ food }) => food.id === UNLISTED_ID)) / gramsOf(seen);
  return toMealAnalysis({
    servings: seen,
    note,
    confidence: confidence * (1 - UNMATCHED_DOUBT * unmatchedShare),
    kcalSpread,
  });
}
