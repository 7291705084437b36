import { REQUEST_TIMEOUT_MS } from '@health-trends/core/contract';
import { CANNED_MEAL, CANNED_REPORT, createFakeServer } from '@health-trends/server/fake';
import { createLocalNetwork } from '@/device/network/localNetwork';
import { sendAsIphone } from '../../testing/iphoneFetch';
import { createApi, type Api } from './api';
import { COST_NOTHING } from './apiError';

const INSTALL_ID = '3f0c1f4e-8a57-4c1b-9d2e-5b6a7c8d9e0f';
const EVERY_BYTE = Uint8Array.from({ length: 512 }, (_, index) => index % 256);
const DAYS = [{ date: '2026-05-11', steps: 8000 }];

function setUp() {
  const server = createFakeServer();
  const api = createApi(createLocalNetwork(sendAsIphone(server)), () => INSTALL_ID);
  const outcomes: boolean[] = [];
  api.onOutcome((isReachable) => outcomes.push(isReachable));
  return { server, api, outcomes };
}

afterEach(() => jest.useRealTimers());

test('a photo and its note arrive unchanged through the encoder of expo/fetch', async () => {
  const { server, api } = setUp();
  const note = 'půl porce "bez omáčky"\r\n--x 🍜';
  expect(await api.analyseMeal(EVERY_BYTE, note)).toEqual(CANNED_MEAL);
  expect(await api.classifyPhoto(EVERY_BYTE.subarray(3, 9))).toEqual({ verdict: 'food' });
  expect(server.calls.map((call) => [call.installId, [...(call.photo ?? [])], call.note])).toEqual([
    [INSTALL_ID, [...EVERY_BYTE], note],
    [INSTALL_ID, [3, 4, 5, 6, 7, 8], null],
  ]);
});

test('a report request holds the install ID, the window and the days', async () => {
  const { server, api } = setUp();
  expect(await api.writeReport({ windowDays: 7, days: DAYS })).toEqual(CANNED_REPORT);
  expect(server.calls[0].json).toEqual({ installId: INSTALL_ID, windowDays: 7, days: DAYS });
});

describe.each([
  ['/meal-analysis', (api: Api, signal?: AbortSignal) => api.analyseMeal(EVERY_BYTE, '', signal)],
  ['/scan-classify', (api: Api, signal?: AbortSignal) => api.classifyPhoto(EVERY_BYTE, signal)],
  ['/reports', (api: Api, signal?: AbortSignal) => api.writeReport({ windowDays: 7, days: DAYS }, signal)],
] as const)('%s', (route, call) => {
  test.each([
    [{ malformed: true }, 'malformed', 'The server’s answer could not be read.', true],
    [{ json: { sections: [] } }, 'malformed', 'The server’s answer could not be read.', true],
    [{ refuse: { status: 502, message: 'The model failed.' } }, 'refused', 'The model failed.', true],
    [
      { refuse: { status: 429, message: 'Too many.', retryAfterSeconds: 9000 } },
      'rateLimited',
      'Too many. Try again in 3 hours.',
      true,
    ],
    [{ drop: true }, 'unreachable', 'The server could not be reached.', false],
  ] as const)('names the failure of %j', async (reply, kind, cause, isReachable) => {
    const { server, api, outcomes } = setUp();
    server.replyOnce(route, reply);
    await expect(call(api)).rejects.toMatchObject({ kind, message: `${cause} ${COST_NOTHING}` });
    expect(outcomes).toEqual([isReachable]);
  });

  test('gives up on a body that stalls after its headers', async () => {
    jest.useFakeTimers();
    const send = jest.fn().mockResolvedValue({ status: 200, text: () => new Promise(() => undefined) });
    const outcome = call(createApi(createLocalNetwork(send), () => INSTALL_ID)).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1);
    expect(send.mock.lastCall[1].signal.aborted).toBe(false);
    await jest.advanceTimersByTimeAsync(1);
    expect(await outcome).toMatchObject({ kind: 'timeout' });
    expect(send.mock.lastCall[1].signal.aborted).toBe(true);
  });

  test('can be cancelled, which says nothing about the connection', async () => {
    const { server, api, outcomes } = setUp();
    const controller = new AbortController();
    server.replyOnce(route, () => {
      controller.abort();
      return { until: new Promise(() => undefined) };
    });
    await expect(call(api, controller.signal)).rejects.toMatchObject({ kind: 'cancelled' });
    await expect(call(api, controller.signal)).rejects.toMatchObject({ kind: 'cancelled' });
    expect(server.calls).toHaveLength(1);
    expect(outcomes).toEqual([]);
  });
});

test('a proxy’s error page is a refusal, and its text is not shown', async () => {
  const page = async () => new Response('<h1>Bad gateway</h1>', { status: 502 });
  const api = createApi(createLocalNetwork(page), () => INSTALL_ID);
  await expect(api.classifyPhoto(EVERY_BYTE)).rejects.toThrow(
    `The server refused the request. ${COST_NOTHING}`,
  );
  expect(await api.probe()).toBe(true);
});

test('the probe fails where nothing answers', async () => {
  const { server, api } = setUp();
  server.setReachable(false);
  expect(await api.probe()).toBe(false);
});
