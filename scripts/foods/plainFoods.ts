import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import {
  FOOD_GROUPS,
  type Food,
  type FoodGroup,
  type FoodState,
  type Portion,
} from '../../core/src/foods/food.types';
import { shownName } from '../../core/src/foods/itemOf';
import { fold } from '../../core/src/foods/words/stem';
import type { Nutrient } from '../../core/src/model';
import { roundTo, sum } from '../../core/src/numbers';
import type { Entry } from './sourceTables';
import { tableFood } from './tableFoods';
import { STATE_WORDS } from './tableNames';
import { distinctPortions, householdPortions } from './tablePortions';

const list = z.string().transform((text) => text.split(';').filter(Boolean));

const weighed = z
  .string()
  .regex(/^.+ [\d.]+$/, 'Give a name and its grams, such as "slice 28"')
  .transform((text) => ({ name: text.replace(/ \S+$/, ''), grams: Number(text.replace(/^.* /, '')) }));

/** "slice 28" is one slice of 28 g, and "2 slices 56" keeps its own count. */
const portion = weighed.transform(({ name, grams }): Portion => ({
  label: /^\d+ /.test(name) ? name : `1 ${name}`,
  grams,
}));

const lineSchema = z.tuple([
  z.string().min(1),
  list,
  z.string().min(1),
  list.pipe(z.tuple([portion], portion)),
]);

interface Line {
  group: FoodGroup;
  name: string;
  aliases: string[];
  source: string;
  portions: Food['portions'];
}

const readLines = (group: FoodGroup): Line[] =>
  parse(readFileSync(`scripts/foods/catalogue/${group}.txt`), { delimiter: '|' }).map((fields) => {
    const parsed = lineSchema.safeParse(fields);
    if (!parsed.success) throw new Error(`${group}.txt, ${fields[0]}: ${z.prettifyError(parsed.error)}`);
    const [name, aliases, source, portions] = parsed.data;
    return { group, name, aliases, source, portions };
  });

/** Plain foods that are also weighed raw or dry. */
const COOKED_UNSAID =
  /^((White|Brown|Wild|Sticky) rice|(Whole wheat pasta|Pasta)|(Rice |Glass |Soba )?noodles|Quinoa|Couscous|Bulgur|Barley|Millet|Buckwheat|Spelt|Polenta|Lentils|Chickpeas|(Black|Kidney|Pinto|White|Butter) beans|Chicken (breast|thigh|leg|drumstick)|(Lean g|G)round \w+|(\w+ |T-bone )?steak|Beef|Pork( chop| tenderloin| belly)?|Lamb( chops)?|Veal|Venison|Turkey|Duck breast|Liver|Salmon|White fish|Cod|Haddock|Tilapia|Sea bass|Halibut|Trout|Mackerel|Swordfish|Shrimp)$/i;

function stateOf(name: string): FoodState | null {
  if (name === 'Rolled oats') return 'dry';
  return COOKED_UNSAID.test(name) && !STATE_WORDS.test(name) ? 'cooked' : null;
}

const slugOf = (name: string) => fold(name).replace(/[^a-z\d]+/g, '-');

function fromRecipe(
  parts: { food: Food; grams: number }[],
  usual: Portion,
): Pick<Food, 'per100g' | 'source'> {
  const total = sum(parts.map(({ grams }) => grams));
  const served = parts.map(({ food, grams }) => ({ food, grams: roundTo((grams * usual.grams) / total, 1) }));
  const per100g = (key: Nutrient) =>
    roundTo(
      sum(served.map(({ food, grams }) => food.per100g[key] * grams)) / sum(served.map(({ grams }) => grams)),
      2,
    );
  return {
    per100g: {
      kcal: per100g('kcal'),
      protein: per100g('protein'),
      carbs: per100g('carbs'),
      fat: per100g('fat'),
    },
    source: {
      kind: 'recipe',
      ingredients: served.map(({ food, grams }) => ({ foodId: food.id, name: shownName(food), grams })),
    },
  };
}

/** The authored foods, with the figures of their table entry or of their recipe. */
export function readPlainFoods(entries: readonly Entry[]): Food[] {
  const lines = FOOD_GROUPS.flatMap(readLines);
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const entryOf = (key: string) => byId.get(key.includes(':') ? key : `fndds:${key}`);

  function ingredientOf(text: string, dish: string) {
    const { name, grams } = weighed.parse(text);
    const entry = entryOf(name);
    const line = lines.find((other) => other.name === name);
    if (entry) return { food: tableFood(entry), grams };
    if (line) return { food: foodOf(line), grams };
    throw new Error(`${dish}: no food is called ${name}`);
  }

  function foodOf({ group, name, aliases, source, portions }: Line): Food {
    const state = stateOf(name);
    const named = { id: `plain:${slugOf(name)}`, name, ...(state && { state }), aliases, group };
    if (source.includes(' ')) {
      const parts = source.split('+').map((part) => ingredientOf(part, name));
      return { ...named, portions, ...fromRecipe(parts, portions[0]) };
    }
    const entry = entryOf(source);
    if (!entry) throw new Error(`${name}: no table has the code ${source}`);
    const [, ...others] = distinctPortions([...portions, ...householdPortions(entry)]);
    return {
      ...named,
      portions: [portions[0], ...others],
      per100g: entry.per100g,
      source: tableFood(entry).source,
    };
  }

  return lines.map(foodOf);
}
