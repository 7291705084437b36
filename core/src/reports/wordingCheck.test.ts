import fc from 'fast-check';
import { addDays } from '../time';
import { replaceClaims, reportFacts, sectionFacts, textOf, wordingFault } from '.';

const WEEK = [6000, 6100, 5900, 8000, 10_000, 10_100, 9900].map((steps, index) => ({
  date: addDays('2026-03-02', index),
  steps,
  sleepMinutes: 450,
  restingHr: index < 3 ? 62 : index > 3 ? 58 : 60,
}));

const passageOf = (title) =>
  sectionFacts(reportFacts(WEEK, 7)).find((section) => section.title === title).passages[0];

const SUMMARY =
  'You walked 8,000 steps a day and slept 7 hours 30 minutes a night, while your resting heart rate averaged 60 bpm. ' +
  'Your steps rose from 6,000 to 10,000, and your resting heart rate fell from 62 to 58 bpm.';

test.each([
  ['8,000', '8000'],
  ['7 hours 30 minutes', '7.5 hours'],
  ['7 hours 30 minutes', 'seven hours and 30 minutes'],
  ['60 bpm', '60 beats per minute'],
  ['rose', 'went up'],
  ['rose', 'improved'],
  ['fell', 'improved'],
  ['fell', 'dropped'],
])('"%s" may be worded "%s"', (plain, worded) => {
  expect(wordingFault(SUMMARY.replace(plain, worded), passageOf('Summary'))).toBeNull();
});

test.each([
  ['8,000', '8,100', 'wrong_number'],
  ['8,000', 'nine thousand', 'wrong_number'],
  ['8,000 steps', '8,000 km of steps', 'wrong_number'],
  ['8,000', '10,000', 'wrong_number'],
  ['7 hours 30 minutes', '7 hours', 'wrong_number'],
  ['7 hours 30 minutes', '60 minutes', 'wrong_number'],
  ['resting heart rate averaged', 'sleep averaged', 'wrong_number'],
  ['rose', 'doubled', 'wrong_number'],
  ['rose', 'fell', 'wrong_direction'],
  ['rose', 'declined', 'wrong_direction'],
  ['rose', 'held steady', 'wrong_direction'],
  ['rose', 'never rose', 'wrong_direction'],
  ['fell', 'worsened', 'wrong_direction'],
  ['fell', 'was higher', 'wrong_direction'],
  ['from 6,000 to 10,000', 'from 10,000 to 6,000', 'wrong_direction'],
  ['58 bpm.', '58 bpm. Your sleep is improving.', 'wrong_direction'],
  ['58 bpm.', '58 bpm. Overall there was no change.', 'wrong_direction'],
  [' and slept 7 hours 30 minutes a night', '', 'incomplete'],
  ['58 bpm.', '58 bpm. You should sleep more.', 'advice'],
  ['60 bpm', 'a healthy 60 bpm', 'advice'],
  ['58 bpm.', '58 bpm because of the walking.', 'advice'],
  ['58 bpm.', '58 bpm, which is bradycardia.', 'claim'],
  ['58 bpm.', '58 bpm. Paris is lovely in spring.', 'off_topic'],
  ['58 bpm.', '58 bpm. You ate plenty of protein.', 'off_topic'],
  ['58 bpm.', '58 bpm on Friday.', 'off_topic'],
  ['You walked', 'I walked', 'off_topic'],
  ['58 bpm.', '58', 'degenerate'],
  ['You walked', '**Steps** You walked', 'degenerate'],
  ['a night,', 'a night, slept 7.5 hours,', 'degenerate'],
  [SUMMARY, `${SUMMARY} ${SUMMARY}`, 'degenerate'],
  [SUMMARY, '', 'degenerate'],
])('"%s" worded "%s" is %s', (plain, worded, fault) => {
  expect(wordingFault(SUMMARY.replace(plain, worded), passageOf('Summary'))).toBe(fault);
});

test('a peak is not an average', () => {
  const text = textOf(passageOf('Activity').statements);
  const swapped = text.replace('8,000', '#').replace('10,100', '8,000').replace('#', '10,100');
  expect(wordingFault(swapped, passageOf('Activity'))).toBe('wrong_number');
});

test.each([
  ['As your steps climbed, what do you think helped you get going?', null],
  ['As your steps fell, what do you think got in the way?', 'wrong_direction'],
  ['Your step count rose in the later days. Keep it up!', 'off_topic'],
  ['Your step count rose. Could you reach 12,000 steps?', 'wrong_number'],
  ['Your step count rose. You loved those walks. What made it easier?', 'off_topic'],
  ['What do you think made it easier?', 'off_topic'],
])('the reflection "%s" is %s', (text, fault) => {
  expect(wordingFault(text, passageOf('Suggestions for reflection'))).toBe(fault);
});

test("whatever the days, the fixed sentences hold no falsehood by the checker's own rules, and no claim", () => {
  const some = (min, max) => fc.option(fc.integer({ min, max }), { freq: 4 });
  const day = fc.record({
    steps: some(0, 30_000),
    activeKcal: some(0, 2000),
    workoutMinutes: some(0, 200),
    vo2max: some(30, 60),
    restingHr: some(40, 90),
    hrvMs: some(10, 150),
    sleepMinutes: some(100, 600),
    deepMinutes: some(0, 120),
    sleepEfficiency: some(60, 100).map((percent) => percent && percent / 100),
    dietKcal: some(500, 4000),
    protein: some(0, 200),
  });
  fc.assert(
    fc.property(fc.array(day, { minLength: 3, maxLength: 14 }), fc.boolean(), (days, isSorted) => {
      // Sorting each field makes clear trends, which random days seldom have.
      const column = (field) => days.map((one) => one[field]).sort((a, b) => (isSorted ? a - b : 0));
      const dated = days.map((one, index) => ({
        ...Object.fromEntries(Object.keys(one).map((field) => [field, column(field)[index]])),
        date: addDays('2026-03-02', index),
      }));
      for (const { passages, text, caveat } of sectionFacts(reportFacts(dated, 30))) {
        expect(text + caveat).not.toBe('');
        expect(replaceClaims(`${text} ${caveat}`)).toBe(`${text} ${caveat}`);
        const texts = passages.map(({ statements }) => textOf(statements));
        expect(texts.filter((one, index) => wordingFault(one, passages[index]))).toEqual([]);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});
