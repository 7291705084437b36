import { OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from './apiError';
import type { Config } from './config/config';
import type { Log } from './config/log';
import { identifyCaller, type CallerEnv } from './middleware/caller';
import { allowOrigins } from './middleware/cors';
import { handleErrors, invalidInput, respondWith } from './middleware/errors';
import { noStore } from './middleware/noStore';
import { logRequests } from './middleware/requestLog';
import type { Models } from './models/models';
import { addHealthRoute } from './routes/health.route';
import { addPhotoRoutes } from './routes/photo.route';
import { addReportRoute } from './routes/report.route';
import type { Ceilings } from './services/ceiling.service';
import { createPhotoService } from './services/photo.service';
import { createReportService } from './services/report.service';

export function createApp(config: Config, models: Models, ceilings: Ceilings, log: Log) {
  const app = new OpenAPIHono<CallerEnv>({
    defaultHook: (result, c) => (result.success ? undefined : respondWith(c, invalidInput(result.error))),
  });

  app.use(allowOrigins(config.corsOrigins), noStore);
  app.on(
    'POST',
    ['/meal-analysis', '/scan-classify', '/reports'],
    logRequests(log),
    identifyCaller(config.trustedProxies),
  );

  addPhotoRoutes(app, createPhotoService(models, ceilings));
  addReportRoute(app, createReportService(models, ceilings));
  addHealthRoute(app, models);
  app.doc31('/openapi.json', { openapi: '3.1.0', info: { title: 'Health Trends backend', version: '1' } });

  app.notFound((c) =>
    respondWith(c, new ApiError('not_found', 'No such route. GET /openapi.json lists them.')),
  );
  app.onError(handleErrors(log));
  return app;
}
