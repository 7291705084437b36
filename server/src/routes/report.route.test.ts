import { randomUUID } from 'node:crypto';
import { REPORT_SECTION_TITLES } from '@health-trends/core/model';
import { refusalOf, serve } from '../../testing/helpers';
import { weekOfDays } from '../../testing/testServer';

jest.mock('../config/limits', () => ({
  ...jest.requireActual('../config/limits'),
  WORDING_DEADLINE_MS: 300,
}));

const WORDING = 'Over this period you averaged 8,000 steps a day, with no clear change.';

async function sectionsWith(write, body = {}) {
  const server = await serve(
    write && { reports: { takes: (title) => ['Activity', 'Sleep'].includes(title), write } },
  );
  return (await (await server.report(body)).json()).sections;
}

test('without a model, all six sections state the facts', async () => {
  const sections = await sectionsWith(undefined);
  expect(sections.map(({ title, writtenBy }) => [title, writtenBy])).toEqual(
    REPORT_SECTION_TITLES.map((title) => [title, 'facts']),
  );
  expect(sections[1].body).toContain('You averaged 8,000 steps a day');
});

test('a sound wording is used, and what is missing still follows it', async () => {
  const [, activity] = await sectionsWith(async () => WORDING);
  expect(activity).toEqual({
    title: 'Activity',
    body: `${WORDING}\n\nNo workouts were recorded.`,
    writtenBy: 'model',
    endsWithCaveat: true,
  });
});

test('a faulty paragraph gives way alone', async () => {
  const days = weekOfDays().map((day) => ({ ...day, activeKcal: 400 }));
  const [, { body }] = await sectionsWith(async () => WORDING, { days });
  expect(body).toContain(`${WORDING}\n\nActive energy averaged 400 kcal a day.`);
});

test('scores, targets and usual values reach the report', async () => {
  const [summary, activity, , , nutrition] = await sectionsWith(undefined, {
    days: weekOfDays().map((day) => ({
      ...day,
      recovery: 0,
      loadRatio: 1.48,
      loadLabel: 'high',
      dietKcal: 1900,
    })),
    targets: { kcalTarget: 2000 },
    usual: { steps: { mean: 8100, sd: 900, days: 28 } },
  });
  expect(summary.body).toMatch(/Recovery averaged 0.*Training Load peaked at 1\.48/s);
  expect(summary.body + nutrition.body).toContain('2,000 kcal target on all 7 days');
  expect(activity.body).toContain('close to your usual');
});

test('the model is not asked about a section without data, and never sees the install ID', async () => {
  const write = jest.fn(async () => WORDING);
  const installId = randomUUID();
  await sectionsWith(write, { installId });
  expect(write).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(write.mock.calls)).not.toContain(installId);
});

test.each([
  ['a wrong number', async () => WORDING.replace('8,000', '9,000')],
  ['a wrong direction', async () => `${WORDING} Your steps rose.`],
  ['a failure', () => Promise.reject(new Error('Out of memory'))],
  ['a late answer', () => new Promise(() => {})],
])('%s gives way to the facts', async (_name, write) => {
  expect(await sectionsWith(write)).toEqual(await sectionsWith(undefined));
});

test.each([
  ['91 days', { windowDays: 90, days: weekOfDays(91) }, '400 invalid_request'],
  ['days beyond the window', { days: weekOfDays(8) }, '400 invalid_request'],
  ['a repeated date', { days: [...weekOfDays(3), ...weekOfDays(1)] }, '400 invalid_request'],
  ['a value out of range', { days: [{ date: '2026-03-01', restingHr: 900 }] }, '400 invalid_request'],
  ['a score out of range', { days: [{ date: '2026-03-01', recovery: 101 }] }, '400 invalid_request'],
  ['a date that does not exist', { days: [{ date: '2026-02-30' }] }, '400 invalid_request'],
  ['an unknown window', { windowDays: 14 }, '400 invalid_request'],
  [
    'two days of data',
    { days: [...weekOfDays(2), { date: '2026-03-05', workoutMinutes: 0 }] },
    '422 not_enough_data',
  ],
  ['no days', { days: [] }, '422 not_enough_data'],
  ['a huge body', { padding: 'x'.repeat(300_000) }, '413 too_large'],
])('%s is refused', async (_name, body, expected) => {
  expect(await refusalOf((await serve()).report(body))).toBe(expected);
});

test("the body's install ID must be the header's", async () => {
  expect(await refusalOf((await serve()).report({ installId: randomUUID() }, randomUUID()))).toBe(
    '400 invalid_install_id',
  );
});
