import { once } from 'node:events';
import { createServer } from 'node:http';
import { isIPv6 } from 'node:net';
import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { getRequestListener } from '@hono/node-server';
import { messageOf } from './apiError';
import { createApp } from './app';
import type { Config } from './config/config';
import { ANSWER_DEADLINE_MS } from './config/limits';
import type { Log } from './config/log';
import { createModels, type ModelSources } from './models/models';
import { createCeilings } from './services/ceiling.service';
import { openCounters } from './services/counters';

export interface RunningServer {
  url: string;
  /** Lets the requests under way finish. */
  close(): Promise<void>;
}

export async function serveModels(config: Config, sources: ModelSources, log: Log): Promise<RunningServer> {
  const models = createModels(sources, log);
  const store = await openCounters(SERVER_CEILINGS.windowHours * 3600, config.redisUrl, log);
  const app = createApp(config, models, createCeilings(store.counters, config.addressCeilings), log);
  // An upload that stalls is cut off, so that it cannot keep its share of the memory budget.
  const server = createServer(
    { requestTimeout: ANSWER_DEADLINE_MS, connectionsCheckingInterval: 1000 },
    getRequestListener(app.fetch),
  );

  try {
    await once(server.listen(config.port, config.host), 'listening');
  } catch (cause) {
    store.close();
    throw new Error(`Cannot listen there; choose another HOST or PORT. ${messageOf(cause)}`, { cause });
  }
  const address = server.address();
  const port = typeof address === 'object' ? address?.port : config.port;
  const url = `http://${isIPv6(config.host) ? `[${config.host}]` : config.host}:${port}`;
  log(`Listening on ${url}`);
  // One download at a time, the needed one first.
  void models.meals.load().then(models.reports.load);

  return {
    url,
    async close() {
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      await once(server.close(), 'close');
      clearInterval(sweep);
      models.meals.close();
      models.reports.close();
      store.close();
    },
  };
}
