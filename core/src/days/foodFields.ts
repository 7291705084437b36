import { NUTRIENTS, recordOf, type AppFood, type Nutrient, type QuantitySample } from '../model';
import { isKnown, sum } from '../numbers';
import type { Calendar } from '../time';
import { groupBy } from './groupBy';
import { byCodePoints, sourcesOf } from './sources';

const totalOf = (values: readonly number[]) => (values.length === 0 ? null : sum(values));

/** One date's food samples, summed for each app that wrote them. */
export function sumFoodByApp(
  samplesOf: (nutrient: Nutrient) => readonly QuantitySample[],
  calendar: Calendar,
): AppFood[] {
  return [...groupBy(NUTRIENTS.flatMap(samplesOf), (sample) => sample.sourceName)]
    .sort(([a], [b]) => byCodePoints(a, b))
    .map(([app, all]) => ({
      app,
      sources: sourcesOf(all),
      ...recordOf(NUTRIENTS, (nutrient) =>
        totalOf(samplesOf(nutrient).flatMap((sample) => (sample.sourceName === app ? sample.value : []))),
      ),
      lastMinute: calendar.minuteOf(all.reduce((last, { start }) => Math.max(last, start), -Infinity)),
      isMuted: false,
    }));
}

export function foodFields(foodByApp: readonly AppFood[]) {
  const counted = foodByApp.filter((food) => !food.isMuted);
  const total = (nutrient: Nutrient) => totalOf(counted.map((food) => food[nutrient]).filter(isKnown));
  return {
    dietKcal: total('kcal'),
    protein: total('protein'),
    carbs: total('carbs'),
    fat: total('fat'),
    lastMealMinute: counted.length === 0 ? null : Math.max(...counted.map((food) => food.lastMinute)),
    foodByApp,
  };
}
