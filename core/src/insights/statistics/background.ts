import { isKnown, sum } from '../../numbers';
import type { Column } from '../columns';
import { tamed } from './outliers';
import { leftOver, ridgeOn, type Fitted, type Term, type Vector } from './ridge';

/** How large each background effect may be, in standard deviations of the day-to-day noise. */
const SCALE = { level: 1000, weekday: 0.9, drift: 2 };
const DRIFT_WAVES = 6;
/** About how many degrees of freedom the shrunken terms, the carry-over and the effect use up. */
const FREEDOM_SPENT = 12;

const CARRY_OVER = { step: 0.1, usualSteps: 3, mostSteps: 8 };

/** A level, one for each day of the week, and slow waves that shrink as a random walk's do. */
function termsOn(days: Vector): Term[] {
  const first = days[0] ?? 0;
  const span = (days[days.length - 1] ?? 0) - first + 1;
  return [
    { values: days.map(() => 1), scale: SCALE.level },
    ...Array.from({ length: 7 }, (_, weekday) => ({
      values: days.map((day) => (day % 7 === weekday ? 1 : 0)),
      scale: SCALE.weekday,
    })),
    ...Array.from({ length: DRIFT_WAVES }, (_, wave) => ({
      values: days.map((day) => Math.cos((Math.PI * (wave + 1) * (day - first + 0.5)) / span)),
      scale: SCALE.drift / (wave + 1),
    })),
  ];
}

/** Takes out of each value what it inherits from the one before, however many days back that lies. */
function whitener(days: Vector, carryOver: number) {
  const inherited = days.map((day, index) => (index === 0 ? 0 : carryOver ** (day - (days[index - 1] ?? 0))));
  const fresh = inherited.map((share) => Math.sqrt(1 - share * share));
  function whiten(values: Vector): number[] {
    const result = values.slice();
    for (let index = 0, before = 0, length = values.length; index < length; index++) {
      const value = values[index] ?? 0;
      result[index] = (value - (inherited[index] ?? 0) * before) / (fresh[index] ?? 1);
      before = value;
    }
    return result;
  }
  return { whiten, logDeterminant: 2 * sum(fresh.map(Math.log)) };
}

/** Climbs from the usual carry-over to the one with the highest restricted likelihood. */
function likeliestModel(days: Vector, values: Vector) {
  const terms = termsOn(days);
  function modelAt(steps: number) {
    const { whiten, logDeterminant } = whitener(days, steps * CARRY_OVER.step);
    const ridge = ridgeOn(terms.map((term) => ({ values: whiten(term.values), scale: term.scale })));
    const fit = (column: Vector) => ridge.fit(whiten(column));
    const outcome = fit(values);
    const misfit =
      (days.length - 1) * Math.log(leftOver(outcome, outcome)) + logDeterminant + ridge.logDeterminant;
    return { steps, fit, outcome, misfit };
  }

  let best = modelAt(CARRY_OVER.usualSteps);
  for (const direction of [1, -1]) {
    for (
      let steps = best.steps + direction;
      steps >= 0 && steps <= CARRY_OVER.mostSteps;
      steps += direction
    ) {
      const next = modelAt(steps);
      if (!(next.misfit < best.misfit)) break;
      best = next;
    }
    if (best.steps !== CARRY_OVER.usualSteps) break;
  }
  return best;
}

export interface Estimate {
  effect: number;
  standardError: number;
}

export interface Background {
  /** The degrees of freedom of each estimate. */
  freedom: number;
  /** How the outcome moves with one unit of each dose. The doses all have their gaps on the same days. */
  estimate(doses: readonly Column[]): Estimate[];
}

/** Models what an outcome does by itself: its week, its drift, and noise that carries over (AR(1)). */
export function backgroundOf(column: Column): Background {
  const days = column.map((value, day) => (value === null ? null : day)).filter(isKnown);
  const { fit, outcome } = likeliestModel(days, tamed(column.filter(isKnown)));
  const freedom = days.length - FREEDOM_SPENT;

  function estimate(doses: readonly Column[]): Estimate[] {
    // Days without a dose get a level of their own, and still inform the background.
    const gaps = fit(days.map((day) => (doses[0]?.[day] === null ? 1 : 0)));
    const gapWeight = leftOver(gaps, gaps) || Infinity;
    const product = (a: Fitted, b: Fitted) =>
      leftOver(a, b) - (leftOver(a, gaps) * leftOver(b, gaps)) / gapWeight;
    const variation = product(outcome, outcome);

    return doses.map((values) => {
      const dose = fit(days.map((day) => values[day] ?? 0));
      const information = product(dose, dose);
      const effect = product(dose, outcome) / information;
      const unexplained = Math.max(0, variation - effect ** 2 * information);
      return { effect, standardError: Math.sqrt(unexplained / freedom / information) };
    });
  }
  return { freedom, estimate };
}
