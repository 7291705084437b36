import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import * as z from 'zod';
import type { FoodGroup, FoodRow, PortionRow } from '../../core/src/foods/food.types';
import type { Fndds } from './fndds';

const list = z.string().transform((text) => text.split(';').filter(Boolean));

/** "slice 28" is one slice of 28 g, and "2 slices 56" keeps its own count. */
const portion = z
  .string()
  .regex(/^.+ \d+$/, 'A portion is a label and whole grams, such as "slice 28"')
  .transform((text): PortionRow => {
    const gap = text.lastIndexOf(' ');
    const label = text.slice(0, gap);
    return [/^\d/.test(label) ? label : `1 ${label}`, Number(text.slice(gap))];
  });

const line = z.tuple([
  z.string().min(1),
  list,
  z.string().transform(Number),
  list.pipe(z.tuple([portion], portion)),
]);

const SPOONED = /^1 (serving|bowl|glass|handful|pot)$/;

/** How FNDDS words a cup of a food as it is eaten, plainest first. */
const CUPS = [
  '',
  ', cooked',
  ', cooked, diced',
  ', popped',
  ', without shell',
  ', crumbled',
  ', shredded',
].map((form) => `1 cup${form}`);

/** FNDDS's own household measure, for foods that can be spooned or poured. */
function measures(group: FoodGroup, code: number, portions: PortionRow[], fndds: Fndds): PortionRow[] {
  // Leaves pack too loosely for a cup of one salad to stand for another's.
  if (group === 'salad') return [];
  const isCondiment = group === 'condiment';
  if (!isCondiment && !portions.some(([label]) => SPOONED.test(label))) return [];
  const label = isCondiment ? '1 tbsp' : '1 cup';
  const grams = (isCondiment ? ['1 tablespoon'] : CUPS)
    .map((description) => fndds.portionGrams(code, description))
    .find(Boolean);
  return grams === undefined || portions.some(([other]) => other === label)
    ? []
    : [[label, Math.round(grams)]];
}

/** A group's authored lines, joined with their FNDDS figures. */
export function readGroup(group: FoodGroup, fndds: Fndds): FoodRow[] {
  const lines = parse(readFileSync(`scripts/foods/catalogue/${group}.txt`), { delimiter: '|' });
  return lines.map((fields) => {
    const parsed = line.safeParse(fields);
    if (!parsed.success) throw new Error(`${group}.txt, ${fields[0]}: ${z.prettifyError(parsed.error)}`);
    const [name, aliases, code, portions] = parsed.data;
    const food = fndds.food(code);
    if (!food) throw new Error(`${group}.txt, ${name}: FNDDS has no code ${code}`);
    const { kcal, protein, carbs, fat } = food;
    return [
      name,
      aliases,
      code,
      [kcal, protein, carbs, fat],
      [...portions, ...measures(group, code, portions, fndds)],
    ];
  });
}
