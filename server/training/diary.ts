import { join } from 'node:path';
import type { Food } from '@health-trends/core/foods';
import { diskCatalogue } from '@health-trends/core/foods/disk';
import * as z from 'zod';
import { average, cosine, difference, maxBy } from '../src/models/meals/embedded/vectors';
import { amount, readCsv } from './csv';
import type { EmbedTexts } from './textEncoder';

/** In cosines: for each leading digit that two FNDDS codes share, and for an e-fold gap in energy density. */
const SHARED_DIGIT = 0.06;
const DENSITY_GAP = 0.25;
const MIN_FIT = 0.4;

export interface Helping {
  food: Food;
  grams: number;
  kcal: number;
}

export interface Diary {
  /** Each holds a food once. */
  meals: Helping[][];
  ranks: { food: Food; rank: number }[];
}

const itemSchema = z.object({
  filename: z.string(),
  FoodCode: amount,
  Food_Description: z.string(),
  FoodAmt: amount,
  KCAL: amount,
});
const rankSchema = z.object({ id: amount, description: z.string(), rank: amount });

/** "Egg, whole, fried, NS as to fat (grade A)" reads "Egg whole fried". */
const shortened = (description: string) =>
  description
    .replace(/\(.*?(\)|$)/g, '')
    .split(',')
    .filter((part) => !/\bNF?S\b/.test(part))
    .slice(0, 3)
    .join(' ');

function sharedDigits(code: string, { source }: Food): number {
  if (source.kind !== 'table' || source.table !== 'fndds') return 0;
  const differs = [...code].findIndex((digit, at) => digit !== source.code[at]);
  return differs < 0 ? code.length : differs;
}

/** Finds the food that a survey's entry would be taken for, by its words, its code and its energy density. */
async function matcherFor(foods: readonly Food[], embed: EmbedTexts) {
  const names = await embed(foods.map(({ name }) => name));
  const centre = average(names);
  const known = foods.map((food, at) => ({ food, vector: difference(names[at] ?? centre, centre) }));
  const matched = new Map<number, Food | null>();

  async function match(code: number, description: string, kcalPer100g?: number): Promise<Food | null> {
    if (!shortened(description)) return null;
    const words = difference(average(await embed([shortened(description)])), centre);
    const gapTo = ({ per100g: { kcal } }: Food) =>
      Math.abs(Math.log((kcal + 30) / ((kcalPer100g ?? kcal) + 30)));
    const fitOf = ({ food, vector }: (typeof known)[number]) =>
      cosine(vector, words) + SHARED_DIGIT * sharedDigits(String(code), food) - DENSITY_GAP * gapTo(food);
    const best = maxBy(known, fitOf);
    return best && fitOf(best) >= MIN_FIT ? best.food : null;
  }
  return async (...entry: Parameters<typeof match>) => {
    if (!matched.has(entry[0])) matched.set(entry[0], await match(...entry));
    return matched.get(entry[0]);
  };
}

/** Reads SNAPMe's meals and NHANES's ranks in terms of `foods`. What fits none of them is left out. */
export async function readDiary(folder: string, foods: readonly Food[], embed: EmbedTexts): Promise<Diary> {
  const match = await matcherFor(foods, embed);
  const meals = new Map<string, Helping[]>();
  for (const item of await readCsv(join(folder, 'items.csv'), itemSchema)) {
    const { filename, FoodAmt: grams, KCAL: kcal } = item;
    const food = grams > 0 && (await match(item.FoodCode, item.Food_Description, (100 * kcal) / grams));
    if (!food) continue;
    const meal = meals.get(filename) ?? [];
    const earlier = meal.find((helping) => helping.food === food);
    const helping = { food, grams: grams + (earlier?.grams ?? 0), kcal: kcal + (earlier?.kcal ?? 0) };
    meals.set(filename, [...meal.filter((other) => other !== earlier), helping]);
  }

  const ranks = [];
  for (const { id, description, rank } of await readCsv(join(folder, 'popularity.csv'), rankSchema)) {
    const food = await match(id, description, diskCatalogue().byId(`fndds:${id}`)?.per100g.kcal);
    if (food) ranks.push({ food, rank });
  }
  return { meals: [...meals.values()], ranks };
}
