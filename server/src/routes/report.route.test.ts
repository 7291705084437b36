import { randomUUID } from 'node:crypto';
import { REPORT_SECTION_TITLES } from '@health-trends/core/model';
import { refusalOf, serve } from '../../testing/helpers';
import { weekOfDays } from '../../testing/testServer';

jest.mock('../config/limits', () => ({
  ...jest.requireActual('../config/limits'),
  WORDING_DEADLINE_MS: 300,
}));

const WORDING =
  'Over this period you averaged 8,000 steps a day, and your resting heart rate was around 60 bpm.';

async function sectionsWith(write, body = {}) {
  const server = await serve(write && { reports: { titles: ['Summary', 'Sleep'], write } });
  return (await (await server.report(body)).json()).sections;
}

test('without a model, all six sections state the facts', async () => {
  const sections = await sectionsWith(undefined);
  expect(sections.map(({ title, writtenBy }) => [title, writtenBy])).toEqual(
    REPORT_SECTION_TITLES.map((title) => [title, 'facts']),
  );
  expect(sections[0].body).toContain('You averaged 8,000 steps a day.');
});

test('a sound wording is used, and what is missing still follows it', async () => {
  const [summary] = await sectionsWith(async () => WORDING, { windowDays: 30 });
  expect(summary).toEqual({
    title: 'Summary',
    body: `${WORDING}\n\nThis report rests on 7 of the window's 30 days.`,
    writtenBy: 'model',
  });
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
