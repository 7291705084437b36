import fc from 'fast-check';
import { addDays, datesIn, rangeEnding } from '../time';
import { DEFAULT_TARGETS, targetHistoryOf, targetsOn, withTargets } from '.';

test('a change of targets holds from its date on, and leaves every earlier date alone', () => {
  const change = fc.record({
    // The clock can also be set back.
    daysLater: fc.integer({ min: -2, max: 3 }),
    kcalTarget: fc.constantFrom(1800, 2000),
    proteinTarget: fc.constantFrom(100, 140),
  });
  fc.assert(
    fc.property(fc.array(change), (changes) => {
      let settings = { ...DEFAULT_TARGETS, pastTargets: [] };
      let today = '2026-05-12';
      for (const { daysLater, ...targets } of changes) {
        today = addDays(today, daysLater);
        const before = targetHistoryOf(settings);
        settings = withTargets(settings, targets, today);
        for (const date of datesIn(rangeEnding(addDays(today, 5), 30))) {
          const { from, ...expected } = date < today ? targetsOn(before, date) : targets;
          expect(targetsOn(targetHistoryOf(settings), date)).toMatchObject(expected);
        }
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
