import { createMiddleware } from 'hono/factory';

/** An iPhone's HTTP cache would otherwise keep meals and reports on disk, beyond the reach of the app's erase. */
export const noStore = createMiddleware(async (c, next) => {
  c.header('Cache-Control', 'no-store');
  await next();
});
