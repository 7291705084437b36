import {
  FOOD_GROUPS,
  FOOD_STATES,
  FOOD_TABLES,
  type Food,
  type FoodSource,
  type Portion,
} from '../food.types';

const FIELD = '\t';
const ENTRY = '|';
const PART = '~';

/** A food of the tables, with the word for its kind, by which near-duplicates fold. */
export interface Row {
  food: Food;
  kind: string;
}

function sourceFields({ id, name, source }: Food): string[] {
  if (source.kind === 'own') throw new Error(`${name} is no food of the tables`);
  if (source.kind === 'recipe')
    return [
      'recipe',
      source.ingredients.map((part) => [part.foodId, part.name, part.grams].join(PART)).join(ENTRY),
    ];
  const key = `${source.table}:${source.code}`;
  return [key === id ? '' : key, source.description === name ? '' : source.description];
}

export function writeRow({ food, kind }: Row): string {
  const { kcal, protein, carbs, fat } = food.per100g;
  return [
    food.id,
    food.name,
    food.state ?? '',
    kind,
    FOOD_GROUPS.indexOf(food.group),
    [kcal, protein, carbs, fat].join(PART),
    food.portions.map(({ label, grams }) => label + PART + grams).join(ENTRY),
    food.aliases.join(ENTRY),
    ...sourceFields(food),
  ].join(FIELD);
}

export const idOfRow = (line: string): string => line.slice(0, line.indexOf(FIELD));

// Fields are read by index: destructuring an array goes through an iterator, which Hermes runs slowly.
const fieldsOf = (text: string, separator: string) => {
  const fields = text.split(separator);
  return (index: number) => fields[index] ?? '';
};

function readPortion(text: string): Portion {
  const gap = text.indexOf(PART);
  return { label: text.slice(0, gap), grams: Number(text.slice(gap + 1)) };
}

function readSource(key: string, text: string): FoodSource {
  const table = FOOD_TABLES.find((known) => key.startsWith(known));
  if (table) return { kind: 'table', table, code: key.slice(table.length + 1), description: text };
  const ingredients = text.split(ENTRY).map((entry) => {
    const part = fieldsOf(entry, PART);
    return { foodId: part(0), name: part(1), grams: Number(part(2)) };
  });
  return { kind: 'recipe', ingredients };
}

export function readRow(line: string): Row {
  const field = fieldsOf(line, FIELD);
  const figure = fieldsOf(field(5), PART);
  const portions = field(6).split(ENTRY);
  const food: Food = {
    id: field(0),
    name: field(1),
    aliases: field(7) ? field(7).split(ENTRY) : [],
    group: FOOD_GROUPS[Number(field(4))] ?? 'main',
    per100g: { kcal: +figure(0), protein: +figure(1), carbs: +figure(2), fat: +figure(3) },
    portions: [readPortion(portions[0] ?? ''), ...portions.slice(1).map(readPortion)],
    source: readSource(field(8) || field(0), field(9) || field(1)),
  };
  const state = FOOD_STATES.find((known) => known === field(2));
  if (state) food.state = state;
  return { food, kind: field(3) };
}
