import { mealAnalysisSchema, reportAnswerSchema, scanVerdictSchema } from '@health-trends/core/contract';
import { createFakeServer } from '.';

const installId = '3f2b8c1e-5a4d-4e6f-9b7a-1c2d3e4f5a6b';

function post(fake, route, signal = undefined) {
  const form = new FormData();
  form.set('photo', new Blob([Uint8Array.of(1, 2, 3)]), 'meal.jpg');
  form.set('note', 'half');
  const body = route === '/reports' ? JSON.stringify({ installId }) : form;
  return fake.fetch(`http://fake${route}`, {
    method: 'POST',
    headers: { 'X-Install-Id': installId },
    body,
    signal,
  });
}

test.each([
  ['/meal-analysis', mealAnalysisSchema],
  ['/scan-classify', scanVerdictSchema],
  ['/reports', reportAnswerSchema],
])('the canned answer of %s fits the contract', async (route, schema) => {
  const response = await post(createFakeServer(), route);
  expect(schema.safeParse(await response.json()).success).toBe(true);
});

test('scripted replies come in order, and the calls are recorded', async () => {
  const fake = createFakeServer();
  fake.replyOnce(
    '/meal-analysis',
    { malformed: true },
    { refuse: { status: 429, retryAfterSeconds: 60 } },
    { drop: true },
  );

  await expect((await post(fake, '/meal-analysis')).json()).rejects.toThrow();
  expect((await post(fake, '/meal-analysis')).headers.get('Retry-After')).toBe('60');
  await expect(post(fake, '/meal-analysis')).rejects.toThrow('Network request failed');
  expect((await post(fake, '/meal-analysis')).status).toBe(200);
  expect(fake.calls).toHaveLength(4);
  expect(fake.calls[0]).toMatchObject({ installId, note: 'half', photo: Uint8Array.of(1, 2, 3) });
});

test('a held reply ends when the caller aborts', async () => {
  const fake = createFakeServer();
  fake.replyAlways('/reports', { until: new Promise(() => {}) });
  const caller = new AbortController();
  const pending = post(fake, '/reports', caller.signal);
  caller.abort();
  await expect(pending).rejects.toMatchObject({ name: 'AbortError' });
});

test('an unreachable server receives nothing', async () => {
  const fake = createFakeServer();
  fake.setReachable(false);
  await expect(post(fake, '/reports')).rejects.toThrow('Network request failed');
  expect(fake.calls).toEqual([]);
});
