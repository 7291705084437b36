import { addDays } from '../time';
import { joinParagraphs, reportFacts, sectionFacts } from '.';

function reportOn(columns, windowDays = 7) {
  const length = Math.max(...Object.values(columns).map((values) => values.length));
  const days = Array.from({ length }, (_, index) => ({
    date: addDays('2026-03-02', index),
    ...Object.fromEntries(Object.entries(columns).map(([field, values]) => [field, values[index]])),
  }));
  const sections = sectionFacts(reportFacts(days.reverse(), windowDays));
  return Object.fromEntries(sections.map(({ title, text, caveat }) => [title, joinParagraphs(text, caveat)]));
}

test('a phone-only week says what it has, and what it lacks', () => {
  expect(reportOn({ steps: [6000, 6100, 5900, 8000, 10_000, 10_100, 9900] })).toEqual({
    Summary:
      'You averaged 8,000 steps a day.\n\nYour step count rose from about 6,000 steps in the earlier days to 10,000 steps in the later ones.',
    Activity:
      'You averaged 8,000 steps a day. Your most active day was Saturday 7 March, with 10,100 steps. Your step count rose from about 6,000 steps in the earlier days to 10,000 steps in the later ones.\n\nNo workouts were recorded.',
    Heart: 'No resting heart rate or heart rate variability was recorded. Both come from a watch.',
    Sleep: 'No time asleep was recorded. A watch worn overnight records it.',
    Nutrition: 'No food was logged in this window.',
    'Suggestions for reflection':
      'Your step count rose in the later days. What made it easier to get moving?\n\nWhich day felt best, and what would you like to repeat from it?',
  });
});

test('a gap is left out of the average and named', () => {
  const { Sleep } = reportOn({ steps: Array(7).fill(5000), sleepMinutes: [400, null, 479.6] });
  expect(Sleep).toContain('You slept an average of 7 hours 20 minutes a night.');
  expect(Sleep).toContain('Your longest night, 8 hours, ended on Wednesday 4 March');
  expect(Sleep).toContain('known for only 2 of the 7 days');
});

test.each([
  ['within the usual swing', [52, 60, 53, 56, 61, 54, 62]],
  ['too small to notice', [55, 55, 55, 55, 56, 56, 56]],
])('a change %s is no change', (_name, restingHr) => {
  expect(reportOn({ restingHr }).Heart).toContain('with no clear change');
});

test('five readings are too few for any trend', () => {
  const { Summary } = reportOn({ restingHr: [50, 50, 60, 70, 70] });
  expect(Summary).not.toMatch(/rose|no clear change/);
  expect(Summary).toContain('too few readings');
});

test('rest days are not workouts, and one reading is not an average', () => {
  const { Activity, Heart } = reportOn({
    steps: [1, 1, 1],
    workoutMinutes: [45, 0, 30],
    vo2max: [null, 41.25],
  });
  expect(Activity).toContain('You worked out on 2 days, for 1 hour 15 minutes in all.');
  expect(Activity).toContain('You averaged 1 step a day.');
  expect(Heart).toContain('recorded once: 41.3 ml/kg/min on Tuesday 3 March');
});
