import { CANNED_MEAL } from '../fake';
import { gate, refusalOf, serve, until } from '../testing/helpers';

jest.mock('./config/limits', () => ({ ...jest.requireActual('./config/limits'), ANSWER_DEADLINE_MS: 2000 }));

const model = { analyse: async () => CANNED_MEAL };

test('while the photo model downloads, its routes and /health say how far it is, and reports work', async () => {
  const download = gate();
  const load = (onProgress) => (onProgress(0.42), download.passed.then(() => model));
  const server = await serve({ sources: { meals: { load, retrySeconds: 30 } } });

  const refused = await server.analyse();
  expect([refused.status, refused.headers.get('Retry-After')]).toEqual([503, '30']);
  expect((await refused.json()).error.message).toBe('The photo model is still loading: 40% downloaded');
  expect((await server.health()).status).toBe(503);
  expect((await server.report()).status).toBe(200);
  download.open();
  expect((await server.health()).status).toBe(200);
});

test('a failed download gives its cause, and is tried again', async () => {
  const load = jest.fn(() => Promise.reject(new Error('The disk is full.')));
  const server = await serve({ sources: { meals: { load, retrySeconds: 0.01 } } });
  expect((await (await server.classify()).json()).error).toEqual({
    code: 'model_unavailable',
    message: 'The photo model is unavailable: The disk is full.',
  });
  load.mockResolvedValue(model);
  await until(async () => (await server.health()).ok);
  expect((await server.analyse()).status).toBe(200);
});

test('a missing report model shows in /health without failing it', async () => {
  const server = await serve({
    sources: { reports: { load: () => Promise.reject(new Error('404')), retrySeconds: 60 } },
  });
  const response = await server.health();
  expect(response.status).toBe(200);
  expect((await response.json()).models).toEqual({
    meals: { status: 'ready' },
    reports: { status: 'unavailable', detail: '404' },
  });
});

test('a model that never answers ends in a time-out', async () => {
  const server = await serve({ meals: { analyse: () => new Promise(() => {}) } });
  expect(await refusalOf(server.analyse())).toBe('504 timeout');
});

test('the OpenAPI document describes every route', async () => {
  const { paths } = await (await fetch(`${(await serve()).url}/openapi.json`)).json();
  expect(Object.keys(paths).sort()).toEqual(['/health', '/meal-analysis', '/reports', '/scan-classify']);
  const { parameters, requestBody, responses } = paths['/meal-analysis'].post;
  expect(parameters).toMatchObject([{ in: 'header', name: 'X-Install-Id', required: true }]);
  expect(requestBody.content['multipart/form-data'].schema).toMatchObject({
    required: ['photo'],
    properties: { photo: { format: 'binary' }, note: { maxLength: 200 } },
  });
  expect(Object.keys(responses)).toEqual(['200', '400', '413', '415', '429', '502', '503', '504']);
});

test('no answer or refusal may be cached', async () => {
  const server = await serve();
  const answers = [
    server.analyse(),
    server.classify({ photo: null }),
    server.report({}, ''),
    server.report(),
    server.health(),
  ];
  for (const { headers } of await Promise.all(answers)) expect(headers.get('Cache-Control')).toBe('no-store');
});

test('an unknown route gets the error shape', async () => {
  expect(await refusalOf(fetch(`${(await serve()).url}/meal-analysis`))).toBe('404 not_found');
});

test.each([
  ['http://localhost:8081', true],
  ['http://127.0.0.1:3000', true],
  ['https://preview.example.com', true],
  ['https://other.example.com', false],
  ['http://localhost.example.com', false],
])('a page at %s may read answers, refusals included: %s', async (origin, isAllowed) => {
  const server = await serve({ env: { CORS_ORIGINS: 'https://preview.example.com' } });
  const { headers } = await server.analyse({ photo: null, headers: { Origin: origin } });
  expect(headers.get('Access-Control-Allow-Origin')).toBe(isAllowed ? origin : null);
  expect(headers.get('Access-Control-Expose-Headers')).toBe('Retry-After');
});

test('a port in use is a clear error', async () => {
  const { port } = new URL((await serve()).url);
  await expect(serve({ env: { PORT: port } })).rejects.toThrow(/choose another HOST or PORT.*EADDRINUSE/);
});
