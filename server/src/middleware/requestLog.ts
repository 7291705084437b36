import { createMiddleware } from 'hono/factory';
import type { Log } from '../config/log';

/** Mounted on the three routes alone, so the path that it logs is never a caller's own text. */
export const logRequests = (log: Log) =>
  createMiddleware(async (c, next) => {
    const start = performance.now();
    await next();
    log(`${c.req.method} ${c.req.path} ${c.res.status} ${Math.round(performance.now() - start)} ms`);
  });
