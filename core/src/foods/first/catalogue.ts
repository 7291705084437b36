import { ROWS } from './catalogue.generated';
import { FOOD_GROUPS, type Food, type PortionRow } from '../food.types';
import { wordsOf } from './words';

const COOKED =
  /^((White|Brown) rice|Pasta|Quinoa|Couscous|Lentils|Chicken (breast|thigh)|Ground \w+|Salmon|Steak)$/;

// Rows are read by index: destructuring an array goes through an iterator, which Hermes runs slowly.
const portionOf = (row: PortionRow) => ({ label: row[0], grams: row[1] });

export const FOODS: readonly Food[] = FOOD_GROUPS.flatMap((group) =>
  ROWS[group].map((row): Food => ({
    id: `plain:${wordsOf(row[0]).join('-')}`,
    name: row[0],
    ...(COOKED.test(row[0]) && { state: 'cooked' }),
    source: { kind: 'table', table: 'fndds', code: String(row[2]), description: row[0] },
    aliases: row[1],
    code: row[2],
    group,
    per100g: { kcal: row[3][0], protein: row[3][1], carbs: row[3][2], fat: row[3][3] },
    portions: [portionOf(row[4][0]), ...row[4].slice(1).map(portionOf)],
  })),
);
