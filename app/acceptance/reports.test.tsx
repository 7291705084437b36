import { createHash } from 'node:crypto';
import { reportRequestSchema } from '@health-trends/core/contract';
import { sampleHistory } from '@health-trends/core/localHealth';
import { DISCLAIMER, REPORT_SECTION_TITLES } from '@health-trends/core/model';
import { CANNED_REPORT } from '@health-trends/server/fake';
import { act, screen, userEvent } from '@testing-library/react-native';
import { Share } from 'react-native';
import { FAILURES, heldReply, withoutWaiting } from '../testing/failures';
import { createPhone, settle, tap } from '../testing/phone';
import { databaseFile } from '../testing/sqlite';

const AGREED = { mealPhoto: true, autoScan: false, report: true };
const THIS_WEEK = '7-day report, 6 May – 12 May';

async function launch({ days = 40, isPro = false, consents = AGREED } = {}) {
  const phone = createPhone({ settings: { consents } });
  const { clock, health, billing } = phone.devices;
  health.set({ samples: sampleHistory('watch', '2026-05-12', clock.now(), clock.calendar(), { days }) });
  if (isPro) await billing.purchase('pro.monthly');
  await phone.launch();
  return phone;
}

async function openReports(options?: Parameters<typeof launch>[0]) {
  const phone = await launch(options);
  await tap('Reports');
  return phone;
}

const generateButton = () => screen.getByRole('button', { name: 'Generate' });
const storedReports = () => databaseFile().prepare('SELECT * FROM reports').all();

test('check 5: after today’s report, a free user’s Generate is disabled and gives the next date', async () => {
  const phone = await openReports();
  await tap('Generate');
  await tap('Back');

  expect(generateButton()).toBeDisabled();
  expect(screen.getByText('Next report on Tue 19 May')).toBeOnTheScreen();
  await tap('Generate');
  expect(phone.server.calls).toHaveLength(1);

  phone.setNow('2026-05-19T00:00');
  await phone.foreground();
  expect(screen.getByText('1 report available')).toBeOnTheScreen();
});

test('check 6: malformed output shows as a failed report, and the quota is unchanged', async () => {
  const phone = await openReports();
  phone.server.replyOnce('/reports', { json: { sections: 'All is well.' } });
  expect(screen.getByText('1 report available')).toBeOnTheScreen();
  await tap('Generate');
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('1 report available')).toBeOnTheScreen();

  await phone.restart();
  await tap('Reports');
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(generateButton()).toBeEnabled();
  await tap('Remove failed report');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('an answer with only a Summary fails, and costs nothing', async () => {
  const phone = await openReports();
  phone.server.replyOnce('/reports', { json: { sections: CANNED_REPORT.sections.slice(0, 1) } });
  await tap('Generate');
  expect(storedReports()).toMatchObject([{ status: 'failed', sections: '[]' }]);
  expect(screen.getByText('1 report available')).toBeOnTheScreen();
});

test('a report keeps its charts when Health changes, and is shared as text', async () => {
  const phone = await openReports();
  await tap('Generate');
  const charts = () =>
    screen.getAllByRole('img', { name: /over 7 days, from/ }).map(({ props }) => props['aria-label']);
  const drawn = charts();
  expect(drawn).toHaveLength(5);

  phone.devices.health.set({
    samples: sampleHistory('phone', '2026-05-12', phone.devices.clock.now(), phone.devices.clock.calendar()),
  });
  await phone.restart();
  await tap('Reports');
  await tap(THIS_WEEK);
  expect(charts()).toEqual(drawn);

  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await tap('Share report');
  const [[{ message }]] = share.mock.calls;
  expect(message).toMatch(/^7-day report, 6 May 2026 – 12 May 2026\n\nSUMMARY \(AI-worded\)\nCanned/);
  expect(message.endsWith(DISCLAIMER)).toBe(true);
});

test('an unreadable report is counted and kept, and an old one without charts still opens', async () => {
  const phone = await openReports();
  const insert = databaseFile().prepare(
    `INSERT INTO reports VALUES (?, 1, '2026-05-12', 7, 'free', ?, 'digest', 'done', NULL)`,
  );
  insert.run('old', '[{"title": "Summary", "body": "Only a Summary."}]');
  insert.run('torn', '[{"title": "Summ');
  await phone.restart();
  await tap('Reports');
  expect(screen.getByText('1 report could not be read')).toBeOnTheScreen();
  await tap(THIS_WEEK);
  expect(screen.getByText('Only a Summary.')).toBeOnTheScreen();
  expect(storedReports()).toHaveLength(2);
});

test('check 10: offline, the HRV chart is drawn from the cache and Generate needs a connection', async () => {
  const phone = await launch();
  // With Health locked too, nothing but the cache can draw the chart.
  phone.devices.health.set({ isLocked: true });
  await act(async () => phone.devices.network.setOnline(false));
  await phone.restart();

  await userEvent.press(screen.getAllByRole('button', { name: /^HRV/ })[0]);
  await settle();
  expect(screen.getByRole('img', { name: /^HRV/ })).toBeOnTheScreen();
  expect(screen.queryByText('No data in this window')).toBeNull();
  await tap('Back');
  await tap('Reports');
  await tap('Generate');
  expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  expect(generateButton()).toBeDisabled();
  expect(storedReports()).toEqual([]);

  await act(async () => phone.devices.network.setOnline(true));
  await settle();
  expect(screen.queryByText('Needs a connection')).toBeNull();
  expect(generateButton()).toBeEnabled();
});

test.each(FAILURES)(
  '%s: the report says so, costs nothing and can be retried',
  async (_name, reply, words) => {
    const phone = await openReports();
    phone.server.replyOnce('/reports', reply);
    await withoutWaiting(() => tap('Generate'));
    expect(screen.getByText(words)).toBeOnTheScreen();
    expect(screen.getByText('1 report available')).toBeOnTheScreen();

    await phone.foreground();
    await tap('Retry');
    expect(screen.getByText('Canned words under Sleep.')).toBeOnTheScreen();
    expect(storedReports()).toMatchObject([{ status: 'done', error: null }]);
  },
);

test('a server that is down disables Generate, and is tried again with nothing asked of the user', async () => {
  const phone = await launch();
  phone.server.setReachable(false);
  await withoutWaiting(async () => {
    await tap('Reports');
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
    phone.server.setReachable(true);
  }, 5000);
  expect(generateButton()).toBeEnabled();
});

test('nothing is sent before consent, and then only the window’s numbers and the install ID', async () => {
  const phone = await openReports({ consents: { ...AGREED, report: false } });
  await tap('Generate');
  await phone.answer('Not now');
  expect(phone.server.calls).toEqual([]);

  await tap('Generate');
  await phone.answer('Allow');
  const [{ json, installId }] = phone.server.calls;
  const request = reportRequestSchema.parse(json);
  expect(json).toEqual({ ...request, installId, windowDays: 7 });
  expect([request.days.length, request.days[0].date]).toEqual([7, '2026-05-06']);
  const inputsDigest = createHash('sha256').update(JSON.stringify(json.days)).digest('hex');
  expect(storedReports()).toMatchObject([{ inputsDigest, tier: 'free', windowDays: 7 }]);
});

test('with under three days of data, Generate says why and calls nothing', async () => {
  const phone = await openReports({ days: 2 });
  await tap('Generate');
  expect(screen.getByText('A report needs 3 days with data')).toBeOnTheScreen();
  expect(generateButton()).toBeDisabled();
  expect(phone.server.calls).toEqual([]);
});

test('progress leads to the six sections and the disclaimer, and deleting refunds nothing', async () => {
  const phone = await openReports();
  const { reply, release } = heldReply();
  phone.server.replyOnce('/reports', reply);
  await tap('Generate');
  expect(screen.getByText('Writing your report…')).toBeOnTheScreen();
  expect(generateButton()).toBeDisabled();

  await release();
  for (const name of REPORT_SECTION_TITLES) expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getAllByText('AI-worded')).toHaveLength(1);
  expect(screen.getByText(DISCLAIMER)).toBeOnTheScreen();

  await tap('Delete report');
  await phone.answer('Delete');
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  expect(generateButton()).toBeDisabled();
  expect(storedReports()).toEqual([]);
});

test('diagnostic and emergency claims are replaced before a report is stored', async () => {
  const phone = await openReports();
  const body = 'You likely have atrial fibrillation. An occasional treat is fine.';
  const sections = [...CANNED_REPORT.sections, { title: 'Go to the ER now', body }];
  phone.server.replyOnce('/reports', { json: { sections } });
  await tap('Generate');
  expect(screen.getByText(`${DISCLAIMER} An occasional treat is fine.`)).toBeOnTheScreen();
  expect(JSON.stringify(storedReports())).not.toMatch(/fibrillation|the ER/);
});

test('a report that a kill left pending is failed at launch, at no cost', async () => {
  const phone = await openReports();
  phone.server.replyOnce('/reports', heldReply().reply);
  await withoutWaiting(async () => {
    await tap('Generate');
    await phone.restart();
  });
  await tap('Reports');
  expect(screen.getByText(/interrupted.*Nothing was used/)).toBeOnTheScreen();
  expect(screen.getByText('1 report available')).toBeOnTheScreen();
});

test('a report that cannot be saved says so and costs nothing', async () => {
  await openReports();
  databaseFile().exec(
    `CREATE TRIGGER disk_full BEFORE UPDATE ON reports BEGIN SELECT RAISE(FAIL, 'full'); END`,
  );
  await tap('Generate');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByText('Failed')).toBeOnTheScreen();
  expect(screen.getByText('1 report available')).toBeOnTheScreen();
});

test('Pro reports are listed newest first, and stay readable after Pro ends', async () => {
  const phone = await openReports({ isPro: true });
  await tap('Generate');
  await tap('Back');
  phone.setNow('2026-05-13T08:00');
  await phone.foreground();
  await tap('30 days', 'radio');
  await tap('Generate');
  await tap('Back');
  expect(phone.server.calls[1].json).toMatchObject({ windowDays: 30 });

  await phone.devices.billing.expire();
  await phone.foreground();
  const rows = screen.getAllByRole('button', { name: /-day report/ });
  expect(rows).toHaveLength(2);
  expect(rows[1]).toHaveAccessibleName(THIS_WEEK);
  await tap('30-day report, 14 Apr – 13 May');
  expect(screen.getByText('Canned words under Heart.')).toBeOnTheScreen();
});

test('a long history is shown a page at a time', async () => {
  const phone = await openReports();
  await tap('Generate');
  const copy = databaseFile().prepare(
    `INSERT INTO reports SELECT ?, createdAt, lastDate, windowDays, tier, sections, inputsDigest, status, error
     FROM reports LIMIT 1`,
  );
  for (let index = 0; index < 24; index++) copy.run(`copy ${index}`);
  await phone.restart();
  await tap('Reports');
  expect(screen.getAllByLabelText(THIS_WEEK)).toHaveLength(20);
  await tap('Show older reports');
  expect(screen.getAllByLabelText(THIS_WEEK)).toHaveLength(25);
  expect(screen.queryByText('Show older reports')).toBeNull();
});
