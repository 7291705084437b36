import { addDays } from '../time';
import { reportFacts, sectionFacts, textOf, wordingFault } from '.';

const WEEK = [6000, 6100, 5900, 8000, 10_000, 10_100, 9900].map((steps, index) => ({
  date: addDays('2026-03-02', index),
  steps,
  sleepMinutes: 450,
  restingHr: index < 3 ? 62 : index > 3 ? 58 : 60,
}));

const passagesOf = (title, days = WEEK) =>
  sectionFacts(reportFacts({ days, windowDays: 7 })).find((section) => section.title === title).passages;

const MIXED = {
  kind: 'description',
  statements: [
    ...['Activity', 'Sleep', 'Heart'].map((title) => passagesOf(title)[0].statements[0]),
    ...passagesOf('Summary')
      .slice(0, 2)
      .flatMap(({ statements }) => statements),
  ],
};

const SUMMARY =
  'You walked 8,000 steps a day and slept 7 hours 30 minutes a night, while your resting heart rate averaged 60 bpm. ' +
  'Your steps rose from 6,000 earlier to 10,000, and your resting heart rate fell from 62 earlier to 58 bpm.';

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
  expect(wordingFault(SUMMARY.replace(plain, worded), MIXED)).toBeNull();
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
  ['6,000 earlier to 10,000', '10,000 earlier to 6,000', 'wrong_direction'],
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
  expect(wordingFault(SUMMARY.replace(plain, worded), MIXED)).toBe(fault);
});

test.each([
  ['Your hardest day was', 'Your hardest day came on', null],
  ['Recovery was 10', 'Your Recovery was 10', null],
  [/10( on .* against )60/, '60$110', 'wrong_number'],
  [/(Thursday 5 March)(.*)(Sunday 8 March)/, '$3$2$1', 'wrong_number'],
  ['morning after', 'morning before', 'wrong_direction'],
  ['peaked at', 'averaged', 'wrong_number'],
  ['(high)', '(low)', 'advice'],
  [/\(high\)(.*)\(optimal\)/, '(optimal)$1(high)', 'wrong_direction'],
])('among figures of one measure, %s worded "%s" is %s', (plain, worded, fault) => {
  const days = WEEK.map(({ date }, index) => ({
    date,
    steps: 8000,
    workoutMinutes: index === 3 ? 95 : 5,
    recovery: index === 4 ? 10 : 60,
    loadRatio: index === 3 ? 1.45 : 1.1,
  }));
  const [passage] = passagesOf('Summary', days);
  const text = textOf(passage.statements);
  expect(text.replace(plain, worded)).not.toBe(text);
  expect(wordingFault(text.replace(plain, worded), passage)).toBe(fault);
});

test('a peak is neither the latest nor an average', () => {
  const [passage] = passagesOf('Activity');
  const redated = textOf(passage.statements).replace('walked the most', 'took your most recent steps');
  expect(wordingFault(redated, passage)).not.toBeNull();
  const swapped = textOf(passage.statements).replace(/8,000(.*)10,100/, '10,100$18,000');
  expect(wordingFault(swapped, passage)).toBe('wrong_number');
});

test.each([
  ['As your steps climbed, what do you think helped you get going?', null],
  ['As your steps fell, what do you think got in the way?', 'wrong_direction'],
  ['Your step count rose in the later days. Keep it up!', 'off_topic'],
  ['Your step count rose. Could you reach 12,000 steps?', 'wrong_number'],
  ['Your step count rose. You loved those walks. What made it easier?', 'off_topic'],
  ['What do you think made it easier?', 'off_topic'],
])('the reflection "%s" is %s', (text, fault) => {
  expect(wordingFault(text, passagesOf('Suggestions for reflection')[0])).toBe(fault);
});
