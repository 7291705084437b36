import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import * as z from 'zod';
import type { CallerEnv } from '../middleware/caller';
import { modelStateSchema } from '../models/modelSlot';
import type { Models } from '../models/models';
import { json } from './responses';

const healthSchema = z.object({
  status: modelStateSchema.shape.status,
  models: z.object({ meals: modelStateSchema, reports: modelStateSchema }),
});

const route = createRoute({
  method: 'get',
  path: '/health',
  summary: 'The state of each model',
  responses: {
    200: json(healthSchema, 'The photo model is ready. Reports never need their model.'),
    503: json(healthSchema, 'The photo model is loading or unavailable'),
  },
});

export function addHealthRoute(app: OpenAPIHono<CallerEnv>, models: Models): void {
  app.openapi(route, (c) => {
    const meals = models.meals.state();
    const health = { status: meals.status, models: { meals, reports: models.reports.state() } };
    return meals.status === 'ready' ? c.json(health, 200) : c.json(health, 503);
  });
}
