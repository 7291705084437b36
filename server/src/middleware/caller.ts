import { INSTALL_ID_HEADER, installIdSchema } from '@health-trends/core/contract';
import type { HttpBindings } from '@hono/node-server';
import { createMiddleware } from 'hono/factory';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';
import { ApiError } from '../apiError';
import { ANSWER_DEADLINE_MS } from '../config/limits';
import type { Caller } from '../services/ceiling.service';
import { withDeadline } from '../services/deadline';

export interface CallerEnv {
  Bindings: HttpBindings;
  Variables: { caller: Caller };
}

/** An IPv6 subscriber owns a whole /64, so it counts as one address. */
function networkOf(address: string): string {
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.parts
        .slice(0, 4)
        .map((part) => part.toString(16))
        .join(':')
    : parsed.toString();
}

/** Says who is calling, and starts the request's clock. */
export function identifyCaller(trustedProxies: string[]) {
  const isTrusted = proxyAddress.compile(trustedProxies);
  return createMiddleware<CallerEnv>(async (c, next) => {
    const { data: installId } = installIdSchema.safeParse(c.req.header(INSTALL_ID_HEADER));
    if (!installId)
      throw new ApiError('invalid_install_id', `The ${INSTALL_ID_HEADER} header must hold a UUID.`);

    // The forwarded-for chain is followed only through named proxies. What is no address falls to the proxy's.
    const chain = proxyAddress.all(c.env.incoming, isTrusted);
    const client = chain.findLast((hop) => Boolean(hop) && ipaddr.isValid(hop));
    const address = client ? networkOf(client) : 'unknown';

    await withDeadline(c.req.raw.signal, ANSWER_DEADLINE_MS, (signal) => {
      c.set('caller', { installId: installId.toLowerCase(), address, signal });
      return next();
    });
  });
}
