import { INSTALL_ID_HEADER, errorBodySchema, installIdSchema } from '@health-trends/core/contract';
import * as z from 'zod';
import { ERROR_STATUS, type ErrorCode } from '../apiError';

export const installIdHeader = z.object({ [INSTALL_ID_HEADER]: installIdSchema });

export const json = <Schema extends z.ZodType>(schema: Schema, description: string) => ({
  description,
  content: { 'application/json': { schema } },
});

const COMMON: ErrorCode[] = [
  'invalid_install_id',
  'invalid_request',
  'too_large',
  'unsupported_media_type',
  'rate_limited',
];

/** Describes a route's refusals, grouped by status. */
export function refusals(...own: ErrorCode[]) {
  const codes = [...COMMON, ...own];
  const describe = (status: number) => codes.filter((code) => ERROR_STATUS[code] === status).join(', ');
  return Object.fromEntries(
    codes.map((code) => [ERROR_STATUS[code], json(errorBodySchema, describe(ERROR_STATUS[code]))]),
  );
}
