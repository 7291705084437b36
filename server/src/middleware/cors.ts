import { INSTALL_ID_HEADER } from '@health-trends/core/contract';
import { cors } from 'hono/cors';

const LOOPBACK_ORIGIN = /^https?:\/\/(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;

/** Only the browser preview needs this; the iPhone app sends no origin. */
export const allowOrigins = (origins: readonly string[]) =>
  cors({
    origin: (origin) => (LOOPBACK_ORIGIN.test(origin) || origins.includes(origin) ? origin : null),
    allowMethods: ['GET', 'POST'],
    allowHeaders: ['Content-Type', INSTALL_ID_HEADER],
    exposeHeaders: ['Retry-After'],
    maxAge: 3600,
  });
