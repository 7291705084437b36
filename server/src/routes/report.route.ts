import {
  INSTALL_ID_HEADER,
  reportAnswerSchema,
  reportRequestSchema,
  type ReportRequest,
} from '@health-trends/core/contract';
import { dayNumber } from '@health-trends/core/time';
import { createRoute, type OpenAPIHono } from '@hono/zod-openapi';
import { ApiError } from '../apiError';
import { MAX_REPORT_BYTES } from '../config/limits';
import { limitBody } from '../middleware/bodyLimits';
import type { CallerEnv } from '../middleware/caller';
import type { ReportService } from '../services/report.service';
import { installIdHeader, json, refusals } from './responses';

function datesFitWindow({ days, windowDays }: ReportRequest): boolean {
  const numbers = days.map(({ date }) => dayNumber(date));
  return new Set(numbers).size === numbers.length && Math.max(...numbers) - Math.min(...numbers) < windowDays;
}

const bodySchema = reportRequestSchema.refine(datesFitWindow, {
  path: ['days'],
  error: 'the dates must all differ, and span no more than windowDays',
});

const route = createRoute({
  method: 'post',
  path: '/reports',
  summary: 'Write a wellness report from daily numbers',
  middleware: [limitBody(MAX_REPORT_BYTES, `${MAX_REPORT_BYTES / 1024} kB`)],
  request: {
    headers: installIdHeader,
    body: { required: true, ...json(bodySchema, 'Aggregated numbers only') },
  },
  responses: { 200: json(reportAnswerSchema, 'The six sections'), ...refusals('not_enough_data', 'timeout') },
});

export function addReportRoute(app: OpenAPIHono<CallerEnv>, reports: ReportService): void {
  app.openapi(route, async (c) => {
    const request = c.req.valid('json');
    if (request.installId.toLowerCase() !== c.var.caller.installId) {
      throw new ApiError('invalid_install_id', `installId must equal the ${INSTALL_ID_HEADER} header.`);
    }
    return c.json(await reports.write(c.var.caller, request), 200);
  });
}
