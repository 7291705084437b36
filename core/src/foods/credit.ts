import type { Food, FoodTable } from './food.types';

const TABLE_NAMES: Record<FoodTable, string> = {
  fndds: 'USDA FNDDS 2021-2023',
  sr28: 'USDA Standard Reference 28',
  cofid: "McCance and Widdowson's CoFID",
};

/** Where a food's figures come from, in one line. */
export function creditOf({ source, name }: Food): string {
  if (source.kind === 'own') return 'Your own food';
  if (source.kind === 'recipe') {
    const ingredients = source.ingredients.map((part) => `${part.name} ${part.grams} g`);
    return `Estimate from a recipe: ${ingredients.join('; ')}`;
  }
  const table = TABLE_NAMES[source.table];
  return source.description === name ? table : `${table}: ${source.description}`;
}
