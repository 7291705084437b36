import fc from 'fast-check';
import { diceFor } from '../localHealth/history/dice';
import { WINDOWS, emptyDay, type DailyMetrics } from '../model';
import { mean } from '../numbers';
import { METRICS, scoreDays, seriesOf } from '../scores';
import { addDays, rangeEnding } from '../time';
import {
  FUEL,
  HISTORY_DAYS,
  PATTERN,
  changeOf,
  findPatterns,
  fuelOf,
  planLoad,
  regularityOf,
  usualRangeOf,
} from '.';

const TODAY = '2026-05-12';
const NO_TAGS = new Map();

function dayOf(seed: number, age: number, gaps: number, swing: number): DailyMetrics {
  const dice = diceFor(seed, age);
  const value = (usual: number) =>
    dice.chance(gaps) ? null : Math.max(0, Math.round(dice.around(usual, usual * swing)));
  const [hrvMs, sleepMinutes, dietKcal] = [value(50), value(430), value(2200)];
  const bedMinute = sleepMinutes && Math.round(dice.around(-40, 200 * swing));
  return {
    ...emptyDay(addDays(TODAY, -age), 0),
    steps: value(8000),
    activeKcal: value(500),
    workoutMinutes: value(20) ?? 0,
    restingHr: value(58),
    hrvMs,
    hrvTiming: hrvMs === null ? null : 'night',
    sleepMinutes,
    sleepEfficiency: sleepMinutes && sleepMinutes / (sleepMinutes + 40),
    bedMinute,
    wakeMinute: bedMinute === null ? null : bedMinute + sleepMinutes,
    dietKcal,
    protein: dietKcal && value(90),
    lastMealMinute: dietKcal && value(1100),
  };
}

/** Newest day first. From empty to long, from whole to mostly gaps, and from constant to wild. */
const lives = fc
  .tuple(fc.nat(), fc.nat(200), fc.constantFrom(0, 0.1, 0.4, 0.9), fc.constantFrom(0, 0.01, 0.15, 1))
  .map(([seed, length, gaps, swing]) => Array.from({ length }, (_, age) => dayOf(seed, age, gaps, swing)));
const metrics = fc.constantFrom(...Object.keys(METRICS));
const windows = fc.constantFrom(...WINDOWS);

const scored = (days: DailyMetrics[], today = TODAY) => scoreDays(days, { through: today });
const check = (property) => fc.assert(property, { seed: 1, numRuns: 40 });
const numbersIn = (value: unknown): number[] =>
  typeof value === 'number'
    ? [value]
    : Object.values(typeof value === 'object' ? (value ?? {}) : {}).flatMap(numbersIn);

/** Spoils some days in each of the ways that leave a value out. */
const spoiled = (life: DailyMetrics[], seed: number) =>
  life.map((day, age) => {
    const dice = diceFor(seed + 1, age);
    const spoils = [
      { hrvMs: day.hrvMs && 6 * day.hrvMs },
      { restingHr: day.restingHr && 20 },
      { hrvTiming: day.hrvTiming && 'daytime' },
      { hrvTracker: 'app:Ring', restingHrTracker: 'app:Ring' },
      { isNightIncomplete: true },
      { dietKcal: day.dietKcal && 300 },
      { isUnfinished: true },
    ];
    return Object.assign({ ...day }, ...spoils.filter(() => dice.chance(0.12)));
  });

test('a window has one average: on its tile, in its chart’s solid marks, and in its comparison', () => {
  let compared = 0;
  check(
    fc.property(lives, fc.nat(), windows, (life, seed, window) => {
      const days = scored(spoiled(life, seed));
      for (const metric of Object.keys(METRICS)) {
        const { points, summary } = seriesOf(days, metric, rangeEnding(TODAY, window));
        const solid = points
          .filter(({ value, leftOut }) => value !== null && !leftOut)
          .map(({ value }) => value);
        const change = changeOf(days, metric, window, TODAY);
        if (solid.length > 0)
          expect(summary).toMatchObject({
            average: mean(solid),
            min: Math.min(...solid),
            max: Math.max(...solid),
            despite: [],
          });
        if (change.status === 'needsDays') continue;
        expect(change.current).toEqual({ average: summary.average, days: summary.days });
        compared += 1;
      }
    }),
  );
  expect(compared).toBeGreaterThan(50);
});

test('every figure is finite', () => {
  check(
    fc.property(lives, metrics, windows, (life, metric, window) => {
      const days = scored(life);
      const insights = [
        usualRangeOf(days, metric, window, TODAY),
        changeOf(days, metric, window, TODAY),
        findPatterns(days, NO_TAGS, TODAY),
        fuelOf(days, TODAY),
        planLoad(days, TODAY, 12 * 60),
        regularityOf(days, window, TODAY),
      ];
      expect(numbersIn(insights).filter((figure) => !Number.isFinite(figure))).toEqual([]);
    }),
  );
});

test('a comparison has enough days, and is a pattern exactly where its interval leaves out zero', () => {
  check(
    fc.property(lives, (life) => {
      for (const finding of findPatterns(scored(life), NO_TAGS, TODAY).findings) {
        if (!('interval' in finding)) continue;
        const { status, interval, effect, lower, higher } = finding;
        expect(status === 'pattern').toBe(interval.low > 0 || interval.high < 0);
        expect(higher.average - lower.average).toBeCloseTo(effect);
        expect(Math.min(lower.values.length, higher.values.length)).toBeGreaterThanOrEqual(
          PATTERN.minGroupDays,
        );
      }
    }),
  );
});

test('patterns depend neither on the units nor on days before their history', () => {
  const verdicts = (life) => findPatterns(scored(life), NO_TAGS, TODAY).findings.map(({ status }) => status);
  check(
    fc.property(lives, (life) => {
      const recent = life.slice(0, HISTORY_DAYS + 30);
      const doubled = recent.map((day) => ({ ...day, restingHr: day.restingHr && 2 * day.restingHr }));
      expect(verdicts(doubled)).toEqual(verdicts(life));
    }),
  );
});

test('turning a metric upside down turns its change round', () => {
  const OPPOSITE = { higher: 'lower', lower: 'higher' };
  check(
    fc.property(lives, windows, fc.nat(20), (life, window, rise) => {
      const statusOf = (sign: number) => {
        const turned = life.map((day, age) => ({
          ...day,
          restingHr: day.restingHr && 500 + sign * (day.restingHr + (age < window ? rise : 0)),
        }));
        return changeOf(scored(turned.filter((day) => day.restingHr !== 0)), 'restingHr', window, TODAY)
          .status;
      };
      expect(statusOf(-1)).toBe(OPPOSITE[statusOf(1)] ?? statusOf(1));
    }),
  );
});

test('a change can be judged after exactly the days that it says are missing', () => {
  check(
    fc.property(lives, windows, (life, window) => {
      const statusAfter = (wait: number) => {
        const more = Array.from({ length: wait }, (_, at) => dayOf(1, -1 - at, 0, 0.1));
        const today = addDays(TODAY, wait);
        return changeOf(scored([...life, ...more], today), 'sleepMinutes', window, today);
      };
      const change = statusAfter(0);
      if (change.status !== 'needsDays') return;
      expect(statusAfter(change.missingDays - 1).status).toBe('needsDays');
      expect(statusAfter(change.missingDays).status).not.toBe('needsDays');
    }),
  );
});

test("today's unfinished totals move no comparison", () => {
  check(
    fc.property(lives, windows, fc.nat(50_000), ([today, ...past], window, amount) => {
      const insightsOf = (life) => {
        const days = scored(life);
        return [
          usualRangeOf(days, 'steps', window, TODAY),
          changeOf(days, 'dietKcal', window, TODAY),
          fuelOf(days, TODAY),
        ];
      };
      const busy = { ...emptyDay(TODAY, 0), ...today, steps: amount, dietKcal: amount };
      expect(insightsOf([busy, ...past])).toEqual(insightsOf(past));
    }),
  );
});

test('fuel compares groups of enough days', () => {
  check(
    fc.property(lives, (life) => {
      const fuel = fuelOf(scored(life), TODAY);
      if (fuel.status !== 'compared') return;
      expect(Math.min(fuel.easyDays, fuel.hardDays)).toBeGreaterThanOrEqual(FUEL.minGroupDays);
      expect(fuel.easyDays + fuel.hardDays + fuel.partialDays).toBeLessThanOrEqual(HISTORY_DAYS);
    }),
  );
});

test('more planned minutes never lower the ratio, so the optimal ones form one range', () => {
  check(
    fc.property(lives, fc.nat(24 * 60 - 1), (life, minute) => {
      const { options = [], optimal } = planLoad(scored(life), TODAY, minute) ?? {};
      const ratios = options.map(({ ratio }) => ratio);
      expect(ratios).toEqual([...ratios].sort((a, b) => a - b));
      for (const { minutes, label } of options) {
        expect(label === 'optimal').toBe(
          optimal !== null && minutes >= optimal.from && minutes <= optimal.to,
        );
      }
    }),
  );
});

test('sleeping at another time of day leaves the regularity as it is', () => {
  check(
    fc.property(lives, windows, fc.nat(24 * 60), (life, window, shift) => {
      const later = life.map((day) => {
        if (day.bedMinute === null) return day;
        // A night belongs to the date on which it ends.
        const wakeMinute = (day.wakeMinute + shift + 1440) % 1440;
        return { ...day, wakeMinute, bedMinute: day.bedMinute + wakeMinute - day.wakeMinute };
      });
      const [before, after] = [life, later].map((days) => regularityOf(scored(days), window, TODAY));
      if (before.status !== 'measured') return;
      expect(after).toMatchObject({
        spread: { bed: expect.closeTo(before.spread.bed), wake: expect.closeTo(before.spread.wake) },
      });
    }),
  );
});
