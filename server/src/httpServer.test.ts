import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { CANNED_MEAL } from '../fake';
import { gate, serve, until } from '../testing/helpers';
import { stallAfter, uploadHead } from '../testing/rawConnection';
import { startTestServer } from '../testing/testServer';

jest.mock('./config/limits', () => ({ ...jest.requireActual('./config/limits'), ANSWER_DEADLINE_MS: 1500 }));

const HEALTH = 'GET /health HTTP/1.1\r\nHost: test\r\n\r\n';

test.each([
  ['is silent', '', ''],
  ['has sent half its headers', 'POST /reports HTTP/1.1\r\nHost:', ''],
  ['is idle after a request', HEALTH, '200 OK'],
  ['has stalled in its body', uploadHead('/meal-analysis', 1000), '"code":"timeout"'],
  ['has stalled in a body that nothing reads', uploadHead('/nowhere', 1000), '"code":"not_found"'],
])('the server closes though a connection %s', async (_name, sent, lastWords) => {
  const server = await startTestServer();
  const { socket, received } = await stallAfter(server.url, sent);
  const cut = once(socket, 'close');
  await server.health();
  await Promise.all([server.close(), cut]);
  expect(received()).toContain(lastWords);
});

test('a request under way is answered before the server closes', async () => {
  const model = gate();
  const analyse = jest.fn(() => model.passed.then(() => CANNED_MEAL));
  const server = await startTestServer({ meals: { analyse } });
  const pending = server.analyse();
  await until(() => analyse.mock.calls.length > 0);
  const closed = server.close();
  model.open();
  const response = await pending;
  expect([response.headers.get('Connection'), await response.json()]).toEqual(['close', CANNED_MEAL]);
  await closed;
});

test("an idle connection outlasts a load balancer's 600 s, and the limit on a request does not cut it", async () => {
  const { url } = await serve();
  const [idle, silent] = await Promise.all([stallAfter(url, HEALTH), stallAfter(url)]);
  await once(silent.socket, 'close');
  await sleep(1000);
  expect(idle.received()).toContain('Keep-Alive: timeout=620');
  expect(idle.socket.destroyed).toBe(false);
});
