import { createMiddleware } from 'hono/factory';
import { ApiError, busyError } from '../apiError';
import { BODY_BUDGET_BYTES } from '../config/limits';
import { readBytes } from '../readBytes';
import { createBodyBudget } from './bodyBudget';
import type { CallerEnv } from './caller';

/** Reads a body of at most `maxBytes`, which the refusal words as `size`, within the routes' memory budget. */
export function limitBody(maxBytes: number, size: string) {
  const budget = createBodyBudget(BODY_BUDGET_BYTES);
  const tooLarge = () => new ApiError('too_large', `The request must be at most ${size}.`);

  return createMiddleware<CallerEnv>(async (c, next) => {
    const declaredBytes = Number(c.req.header('Content-Length') ?? maxBytes);
    if (declaredBytes > maxBytes) throw tooLarge();

    const eviction = new AbortController();
    const share = budget.open(() => eviction.abort(busyError()));
    try {
      const body = await readBytes(c.req.raw.body, {
        maxBytes: declaredBytes,
        tooLarge,
        signal: AbortSignal.any([c.var.caller.signal, eviction.signal]),
        onGrow: share.growTo,
      });
      share.keep();
      c.req.raw = new Request(c.req.raw, { body });
      await next();
    } finally {
      share.release();
    }
  });
}
