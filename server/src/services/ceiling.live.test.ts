import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { afterTest, countStatuses, serve, times, until } from '../../testing/helpers';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** The tests stop and freeze their Redis, so each starts its own. */
async function startRedis(port = undefined) {
  port ??= await freePort();
  const child = spawn('redis-server', ['--port', String(port), '--bind', '127.0.0.1', '--save', '']);
  afterTest(() => child.kill('SIGKILL'));
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  await once(child, 'spawn');
  await until(() => output.includes('Ready to accept connections'));
  return { child, port, env: { REDIS_URL: `redis://127.0.0.1:${port}` } };
}

const twoServers = (env) => Promise.all(times(2, () => serve({ env, sources: { concurrency: 100 } })));
const REPORTS = SERVER_CEILINGS.reports;
const passing = (count) => ({ 200: count, 429: 12 - count });
const reportsAtOnce = (servers, installId) =>
  countStatuses(times(12, (index) => servers[index % servers.length].report({ installId })));

test('two servers let exactly the ceiling of an install through', async () => {
  const servers = await twoServers((await startRedis()).env);
  const installId = randomUUID();
  const photos = times(SERVER_CEILINGS.photos + 30, (index) => servers[index % 2].analyse({ installId }));
  expect(await countStatuses(photos)).toEqual({
    200: SERVER_CEILINGS.photos,
    429: 30,
  });
  expect(await reportsAtOnce(servers, installId)).toEqual(passing(REPORTS));
});

test('two servers let exactly the ceiling of an address through', async () => {
  const servers = await twoServers({ ...(await startRedis()).env, ADDRESS_PHOTO_CEILING: '25' });
  expect(await countStatuses(times(60, (index) => servers[index % 2].classify()))).toEqual({
    200: 25,
    429: 35,
  });
});

test("one server's failures are refunded for both", async () => {
  const env = { ...(await startRedis()).env, ADDRESS_PHOTO_CEILING: '3' };
  const broken = await serve({ env, meals: { isFood: () => Promise.reject(new Error('Crashed')) } });
  const sound = await serve({ env });
  expect(await countStatuses(times(3, () => broken.classify()))).toEqual({ 500: 3 });
  expect(await countStatuses(times(5, () => sound.classify()))).toEqual({ 200: 3, 429: 2 });
});

test.each(['SIGKILL', 'SIGSTOP'])(
  'after %s to Redis midway, a process still holds what it had counted',
  async (signal) => {
    const redis = await startRedis();
    const server = await serve({ env: redis.env });
    const installId = randomUUID();
    expect(await countStatuses(times(REPORTS - 1, () => server.report({ installId })))).toEqual({
      200: REPORTS - 1,
    });
    redis.child.kill(signal);
    expect(await reportsAtOnce([server], installId)).toEqual(passing(1));
  },
);

test('a frozen Redis is waited for once, and shares the ceilings again when it thaws', async () => {
  const redis = await startRedis();
  const servers = await twoServers(redis.env);
  redis.child.kill('SIGSTOP');
  expect(await countStatuses(times(12, (index) => servers[index % 2].analyse()))).toEqual({ 200: 12 });
  const lastRedisLine = ({ logged }) => logged.findLast((line) => line.startsWith('Redis'));
  expect(servers.map(lastRedisLine)).toEqual(
    times(2, () => 'Redis is unreachable: counting in this process.'),
  );
  redis.child.kill('SIGCONT');
  await until(() => servers.every((server) => lastRedisLine(server) === 'Redis shares the ceilings.'));
  expect(await reportsAtOnce(servers, randomUUID())).toEqual(passing(REPORTS));
});

test('servers that start without Redis hold the ceiling each, and share it once Redis is there', async () => {
  const port = await freePort();
  const servers = await twoServers({ REDIS_URL: `redis://127.0.0.1:${port}` });
  expect(await reportsAtOnce(servers, randomUUID())).toEqual(passing(2 * REPORTS));
  await startRedis(port);
  await until(() => servers.every(({ logged }) => logged.includes('Redis shares the ceilings.')));
  expect(await reportsAtOnce(servers, randomUUID())).toEqual(passing(REPORTS));
});
