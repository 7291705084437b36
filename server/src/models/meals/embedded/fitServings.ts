import { clamp, sum } from '@health-trends/core/numbers';
import { gramsOf, kcalOf, type Serving } from '../serving';
import { eachAmount, type Amounts } from './portionModel';

const ROUNDS = 20;
const STEPS = [1.1, 1 / 1.1];
/** The typical error of each amount's square root, on weighed plates. */
const TYPICAL_ERROR: Amounts = { kcal: 3, grams: 2.5, protein: 1, carbs: 1, fat: 1 };
/** The meal's weight may stray from the expected one by this factor to meet the energy, and no further. */
const MAX_STRETCH = 1.7;
/** The share of a meal that its drinks leave to the food, however large they are. */
const LEAST_FOR_FOOD = 0.2;

const amountsOf = (servings: readonly Serving[]): Amounts =>
  eachAmount((key) =>
    sum(servings.map(({ food, grams }) => grams * (key === 'grams' ? 1 : food.per100g[key] / 100))),
  );

/** A glass or a can says more of a drink's size than the rest of the photo does. */
export const isDrink = ({ food }: Serving) => food.group === 'drink';

function scaleToEnergy(servings: readonly Serving[], target: Amounts): Serving[] {
  const [drinks, foods] = [servings.filter(isDrink), servings.filter((serving) => !isDrink(serving))];
  const factorFor = (wanted: number, amountOf: typeof kcalOf) =>
    Math.max(wanted - amountOf(drinks), wanted * LEAST_FOR_FOOD) / amountOf(foods);
  const byWeight = factorFor(target.grams, gramsOf);
  const byEnergy = kcalOf(foods) > 0 ? factorFor(target.kcal, kcalOf) : byWeight;
  const factor = clamp(byEnergy, byWeight / MAX_STRETCH, byWeight * MAX_STRETCH);
  return servings.map((serving) =>
    isDrink(serving) ? serving : { ...serving, grams: serving.grams * factor },
  );
}

/**
 * Sizes the servings to the target's energy. As far as the target is trusted (0 to 1), weight also moves
 * between them to meet its other amounts.
 */
export function fitServings(usual: readonly Serving[], target: Amounts, trust: number): Serving[] {
  const sized = (factors: readonly number[]) =>
    scaleToEnergy(
      usual.map((serving, at) => ({ ...serving, grams: serving.grams * (factors[at] ?? 1) })),
      target,
    );
  const costOf = (factors: readonly number[]) => {
    const amounts = amountsOf(sized(factors));
    const misses = eachAmount(
      (key) => ((Math.sqrt(amounts[key]) - Math.sqrt(target[key])) / TYPICAL_ERROR[key]) ** 2,
    );
    return trust * sum(Object.values(misses)) + sum(factors.map((factor) => Math.log(factor) ** 2));
  };

  let factors = usual.map(() => 1);
  for (let round = 0; round < ROUNDS; round++) {
    for (const at of usual.keys()) {
      for (const step of STEPS) {
        const tried = factors.with(at, (factors[at] ?? 1) * step);
        if (costOf(tried) < costOf(factors)) factors = tried;
      }
    }
  }
  return sized(factors);
}
