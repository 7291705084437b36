import type { Food, FoodGroup } from '@health-trends/core/foods';
import { clamp, sum } from '@health-trends/core/numbers';
import type { Companions, Habit } from '../src/models/meals/embedded/lexicon';
import { cosine } from '../src/models/meals/embedded/vectors';
import { tidy } from './algebra';
import type { Diary, Helping } from './diary';

/** A helping leads its meal from this share of the energy, or of the weight. */
const LEADING = { kcal: 0.25, grams: 0.4 };
/** Most foods are seldom in the diary, so each borrows from its group: an e-fold less for each such fall in cosine. */
const BORROWING_REACH = 0.2;
/** In helpings: the say of the catalogue's portion on a food's amount, and of its whole group on its companions. */
const CATALOGUE_SAY = 5;
const GROUP_SAY = 2;
const MAX_LOG_PORTIONS = 1.2;

/** The prior only settles close calls: what people photograph is less ordinary than what they eat. */
const PRIOR = { weight: 0.3, max: 1, rareShare: 2e-4 };
/** Three in four helpings of a condiment lead no meal, and few of the rest can be seen. */
const CONDIMENT_PRIOR = -3;
/** Zipf's law overstates the first few ranks. */
const TOP_RANK = 30;

const EASILY_HIDDEN: readonly FoodGroup[] = ['side', 'bread', 'dairy', 'drink', 'condiment'];
const MIN_COMPANION = { kcal: 20, chance: 0.2 };
const LISTED_COMPANIONS = 4;

interface Lead extends Helping {
  others: Helping[];
}
type Weighted = Lead & { weight: number };

const totalOf = <Row>(rows: readonly Row[], valueOf: (row: Row) => number) => sum(rows.map(valueOf));

const leadsOf = (meal: readonly Helping[]): Lead[] =>
  meal
    .filter((helping) =>
      (['kcal', 'grams'] as const).some(
        (key) => helping[key] > LEADING[key] * totalOf(meal, (one) => one[key]),
      ),
    )
    .map((lead) => ({
      ...lead,
      others: meal.filter((other) => other !== lead && other.kcal >= MIN_COMPANION.kcal),
    }));

function priorOf(food: Food, leads: readonly Lead[], ranks: Diary['ranks']): number {
  const zipf = (rows: Diary['ranks']) => totalOf(rows, ({ rank }) => 1 / Math.max(TOP_RANK, rank));
  const inSurvey = zipf(ranks.filter((row) => row.food === food)) / zipf(ranks);
  const inDiary = leads.filter((lead) => lead.food === food).length / leads.length;
  const prior = Math.min(PRIOR.max, PRIOR.weight * Math.log1p((inSurvey + inDiary) / 2 / PRIOR.rareShare));
  return prior + (food.group === 'condiment' ? CONDIMENT_PRIOR : 0);
}

function usualGrams(food: Food, leads: readonly Weighted[]): number {
  const logPortions = (lead: Lead) =>
    clamp(Math.log(lead.grams / lead.food.portions[0].grams), -MAX_LOG_PORTIONS, MAX_LOG_PORTIONS);
  const say = CATALOGUE_SAY + totalOf(leads, ({ weight }) => weight);
  return food.portions[0].grams * Math.exp(totalOf(leads, (lead) => lead.weight * logPortions(lead)) / say);
}

function companionsOf(leads: readonly Weighted[], group: FoodGroup): Companions[] {
  const total = totalOf(leads, ({ weight }) => weight);
  const chances = new Map<string, number>();
  let [chance, kcal] = [0, 0];
  for (const { others, weight } of leads) {
    const helpings = others.filter(({ food }) => food.group === group);
    if (helpings.length > 0) chance += weight / total;
    kcal += (weight / total) * totalOf(helpings, (helping) => helping.kcal);
    for (const { food } of helpings) chances.set(food.id, (chances.get(food.id) ?? 0) + weight / total);
  }
  if (!(chance >= MIN_COMPANION.chance)) return [];
  const likeliest = [...chances].sort((a, b) => b[1] - a[1]).slice(0, LISTED_COMPANIONS);
  const foods = Object.fromEntries(likeliest.map(([id, share]) => [id, tidy(share, 2)]));
  return [{ group, chance: tidy(chance, 2), kcal: Math.round(kcal / chance), foods }];
}

/** By food ID: how often each food is eaten, in what amount, and with what. */
export function habitsOf(
  vectors: ReadonlyMap<Food, Float32Array>,
  { meals, ranks }: Diary,
): Record<string, Habit> {
  const leads = meals.flatMap(leadsOf);
  const habits = [...vectors].map(([food, vector]): [string, Habit] => {
    const kin = leads.filter((lead) => lead.food.group === food.group);
    const alike = kin.map((lead) => ({
      ...lead,
      weight: Math.exp((cosine(vector, vectors.get(lead.food) ?? vector) - 1) / BORROWING_REACH),
    }));
    const pooled = alike.map((lead) => ({ ...lead, weight: lead.weight + GROUP_SAY / kin.length }));
    const hidden = EASILY_HIDDEN.filter((group) => group !== food.group);
    return [
      food.id,
      {
        prior: tidy(priorOf(food, leads, ranks), 2),
        grams: Math.round(usualGrams(food, alike)),
        companions: hidden.flatMap((group) => companionsOf(pooled, group)),
      },
    ];
  });
  return Object.fromEntries(habits);
}
