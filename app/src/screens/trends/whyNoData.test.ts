import { emptyDay } from '@health-trends/core/model';
import { scoreDays } from '@health-trends/core/scores';
import { addDays, rangeEnding } from '@health-trends/core/time';
import { whyNoData } from './whyNoData';

const TODAY = '2026-05-12';

test.each([
  ['sleepScore', {}, /^Needs a tracked night/, ['sleepEfficiency', 'sleepMinutes']],
  ['sleepScore', { sleepMinutes: 420 }, /^Needs sleep efficiency/, []],
  ['sleepEfficiency', { sleepMinutes: 420 }, /no waking/, []],
  ['heartScore', {}, /^Needs HRV and resting HR$/, ['hrv', 'restingHr']],
  ['heartScore', { restingHr: 55 }, /^Needs HRV too$/, ['hrv']],
  ['heartScore', { restingHr: 55, hrvMs: 50 }, /4 of 7/, []],
  ['recovery', { sleepMinutes: 420 }, /^Needs HRV or resting HR$/, ['hrv', 'restingHr']],
  ['recovery', { restingHr: 55 }, /4 of 7/, ['hrv']],
  ['nutritionScore', { dietKcal: 2000 }, /protein/, ['protein']],
  ['loadRatio', { steps: 6000 }, /^Needs activity on 7 days/, []],
])('%s with five days of %j names what is missing', (metric, fields, text, missing) => {
  const days = scoreDays([0, 1, 2, 3, 4].map((age) => ({ ...emptyDay(addDays(TODAY, -age), 1), ...fields })));
  expect(whyNoData(days, metric, rangeEnding(TODAY, 7))).toEqual({
    text: expect.stringMatching(text),
    missing,
  });
});
