import fc from 'fast-check';
import { reportDaySchema } from '../contract';
import { emptyDay } from '../model';
import { addDays } from '../time';
import { hasEnoughDays, toReportDays } from '.';

const history = (...days) =>
  days.map((day, index) => ({ ...emptyDay(addDays('2026-03-01', index), 5), ...day }));

test('only the date and the numbers are sent', () => {
  const [sent] = toReportDays(history({ steps: 5000, sources: ['watch'], bedMinute: -30 }));
  expect(Object.keys(sent)).toEqual(Object.keys(reportDaySchema.shape));
});

test('a stray value becomes null and the rest of its day stays', () => {
  expect(toReportDays(history({ steps: 5000, restingHr: 400 }))[0]).toMatchObject({
    steps: 5000,
    restingHr: null,
  });
});

test('whatever the values, the result fits the contract', () => {
  const day = fc.record({ steps: fc.double(), sleepEfficiency: fc.double(), vo2max: fc.double() });
  fc.assert(
    fc.property(fc.array(day), (days) => {
      for (const sent of toReportDays(history(...days))) reportDaySchema.parse(sent);
    }),
    { seed: 1 },
  );
});

test('three days with any data are enough, and empty days do not count', () => {
  expect(hasEnoughDays(history({ steps: 1 }, {}, { hrvMs: 40 }, {}))).toBe(false);
  expect(hasEnoughDays(history({ steps: 0 }, { workoutMinutes: 20 }, { hrvMs: 40 }))).toBe(true);
});

test("today's running totals are left out, unless the minimum needs them", () => {
  const days = history({ steps: 9000 }, { steps: 9000 }, { steps: 9000 }, { steps: 300 });
  const steps = (sent) => sent.map((day) => day.steps);
  expect(steps(toReportDays(days, '2026-03-04'))).toEqual([9000, 9000, 9000]);
  expect(steps(toReportDays(days.slice(1), '2026-03-04'))).toEqual([9000, 9000, 300]);
});

test('HRV is sent like with like', () => {
  const night = { hrvMs: 60, hrvTiming: 'night' };
  const sent = toReportDays(history(night, night, night, { steps: 1, hrvMs: 25, hrvTiming: 'daytime' }));
  expect(sent.map((day) => day.hrvMs)).toEqual([60, 60, 60, null]);
});

test('a night that the tracker partly missed is not sent as a short night', () => {
  const whole = { sleepMinutes: 450 };
  const sent = toReportDays(
    history(whole, whole, whole, { steps: 1, sleepMinutes: 130, isNightIncomplete: true }),
  );
  expect(sent.map((day) => day.sleepMinutes)).toEqual([450, 450, 450, null]);
});

test("today's food is sent where no other day has any", () => {
  const days = history({ steps: 9000 }, { steps: 9000 }, { steps: 9000 }, { steps: 300, dietKcal: 450 });
  expect(toReportDays(days, '2026-03-04')[3]).toMatchObject({ steps: null, dietKcal: 450 });
});
