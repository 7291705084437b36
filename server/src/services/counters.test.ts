import { once } from 'node:events';
import { createServer } from 'node:net';
import { afterTest, countStatuses, serve, times } from '../../testing/helpers';

/** Greets like Redis, and then never answers a count. The live tests freeze a real one. */
async function startFrozenRedis() {
  const seen = { counts: 0 };
  const server = createServer((socket) => {
    afterTest(() => socket.destroy());
    socket.on('error', () => {});
    socket.on('data', (commands) => {
      seen.counts += String(commands).match(/health-trends/g)?.length ?? 0;
      if (seen.counts === 0) socket.write('+OK\r\n'.repeat(String(commands).match(/^\*/gm).length));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  afterTest(() => server.close());
  return { seen, env: { REDIS_URL: `redis://127.0.0.1:${server.address().port}` } };
}

test('a frozen Redis is waited for once, and later photos never ask it', async () => {
  const { env, seen } = await startFrozenRedis();
  const server = await serve({ env });
  expect(server.logged).toContain('Redis shares the ceilings.');
  expect(await countStatuses(times(12, () => server.analyse()))).toEqual({ 200: 12 });
  expect(server.logged).toContain('Redis is unreachable: counting in this process.');

  const { counts } = seen;
  expect(await countStatuses(times(12, () => server.analyse()))).toEqual({ 200: 12 });
  expect(seen.counts).toBe(counts);
});
