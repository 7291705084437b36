import type { ErrorBody } from '@health-trends/core/contract';
import type { Context, ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ZodError } from 'zod';
import { ApiError, ERROR_STATUS } from '../apiError';
import type { Log } from '../config/log';

export function respondWith(c: Context, { code, message, retryAfterSeconds }: ApiError): Response {
  if (retryAfterSeconds !== undefined) c.header('Retry-After', String(retryAfterSeconds));
  return c.json({ error: { code, message } } satisfies ErrorBody, ERROR_STATUS[code]);
}

/** Names the first bad field, and never quotes its value. */
export function invalidInput({ issues: [issue] }: ZodError): ApiError {
  const field = issue?.path.join('.') || 'body';
  if (field === 'photo')
    return new ApiError('missing_photo', 'The request needs one file in its "photo" field.');
  return new ApiError('invalid_request', `${field}: ${issue?.message}`);
}

function refusalFor(error: Error, c: Context): ApiError | null {
  if (error instanceof ApiError) return error;
  if (error instanceof HTTPException && error.status === 415) {
    return new ApiError('unsupported_media_type', 'Send photos as multipart/form-data, and reports as JSON.');
  }
  const isUnreadable = error instanceof HTTPException || c.req.raw.signal.aborted;
  return isUnreadable ? new ApiError('invalid_request', 'The body is malformed or incomplete.') : null;
}

export const handleErrors =
  (log: Log): ErrorHandler =>
  (error, c) => {
    const refusal = refusalFor(error, c);
    if (refusal) return respondWith(c, refusal);
    // An error's message can quote the input, so only its kind and place are logged.
    const place = error.stack?.split(error.message).at(-1) ?? '';
    log(`Unexpected ${error.name}${error.message ? place : ''}`);
    return respondWith(c, new ApiError('internal', 'Something went wrong on the server.'));
  };
