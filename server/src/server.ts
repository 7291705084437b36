import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { getRequestListener } from '@hono/node-server';
import { messageOf } from './apiError';
import { createApp } from './app';
import type { Config } from './config/config';
import type { Log } from './config/log';
import { listen, type RunningServer } from './httpServer';
import { createModels, type ModelSources } from './models/models';
import { createCeilings } from './services/ceiling.service';
import { openCounters } from './services/counters';

export async function serveModels(config: Config, sources: ModelSources, log: Log): Promise<RunningServer> {
  const models = createModels(sources, log);
  const store = await openCounters(SERVER_CEILINGS.windowHours * 3600, config.redisUrl, log);
  const app = createApp(config, models, createCeilings(store.counters, config.addressCeilings), log);
  const server = await listen(getRequestListener(app.fetch), config.host, config.port).catch(
    (cause: unknown) => {
      store.close();
      throw new Error(`Cannot listen there; choose another HOST or PORT. ${messageOf(cause)}`, { cause });
    },
  );
  log(`Listening on ${server.url}`);
  // One download at a time, the needed one first.
  void models.meals.load().then(models.reports.load);

  return {
    url: server.url,
    async close() {
      await server.close();
      models.meals.close();
      models.reports.close();
      store.close();
    },
  };
}
