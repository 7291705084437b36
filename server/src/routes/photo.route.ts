import { MAX_UPLOAD_BYTES, mealAnalysisSchema, scanVerdictSchema } from '@health-trends/core/contract';
import { MAX_NOTE_LENGTH } from '@health-trends/core/model';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import * as z from 'zod';
import { limitBody } from '../middleware/bodyLimits';
import type { CallerEnv } from '../middleware/caller';
import type { PhotoService } from '../services/photo.service';
import { installIdHeader, json, refusals } from './responses';

const scanForm = z.object({
  photo: z.file().meta({ type: 'string', format: 'binary', description: 'JPEG, PNG or WebP' }),
});

const mealForm = scanForm.extend({
  // A form sends each line break as two characters, where the user typed one.
  note: z
    .string()
    .overwrite((note) => note.replaceAll('\r\n', '\n'))
    .max(MAX_NOTE_LENGTH, `must be at most ${MAX_NOTE_LENGTH} characters`)
    .default(''),
});

const upload = <Form extends z.ZodType>(schema: Form) => ({
  headers: installIdHeader,
  body: { required: true, content: { 'multipart/form-data': { schema } } },
});

const photoRefusals = refusals(
  'missing_photo',
  'invalid_photo',
  'model_failed',
  'busy',
  'model_unavailable',
  'timeout',
);

export function addPhotoRoutes(app: OpenAPIHono<CallerEnv>, photos: PhotoService): void {
  const middleware = [limitBody(MAX_UPLOAD_BYTES, `${MAX_UPLOAD_BYTES / 2 ** 20} MB`)];

  const mealAnalysis = createRoute({
    method: 'post',
    path: '/meal-analysis',
    summary: 'Estimate a meal from its photo',
    middleware,
    request: upload(mealForm),
    responses: { 200: json(mealAnalysisSchema, 'The estimate, or that it is not food'), ...photoRefusals },
  });
  app.openapi(mealAnalysis, async (c) => {
    const { photo, note } = c.req.valid('form');
    return c.json(await photos.analyse(c.var.caller, photo, note), 200);
  });

  const scanClassify = createRoute({
    method: 'post',
    path: '/scan-classify',
    summary: 'Say whether a photo shows food',
    middleware,
    request: upload(scanForm),
    responses: { 200: json(scanVerdictSchema, 'The verdict'), ...photoRefusals },
  });
  app.openapi(scanClassify, async (c) =>
    c.json(await photos.classify(c.var.caller, c.req.valid('form').photo), 200),
  );
}
