import { once } from 'node:events';
import { Redis } from 'ioredis';
import { RateLimiterMemory, RateLimiterRedis } from 'rate-limiter-flexible';
import type { Log } from '../config/log';

export interface Count {
  used: number;
  msLeft: number;
}

/** Counts by key, in windows that start at a key's first use. Null means that the store cannot say. */
export interface Counter {
  read(key: string): Promise<Count | null>;
  add(key: string, amount: 1 | -1): Promise<Count | null>;
}

const REDIS_TIMEOUT_MS = 1000;

function counterOver(limiter: RateLimiterMemory | RateLimiterRedis): Counter {
  const toCount = (pending: ReturnType<typeof limiter.get>) =>
    pending.then(
      (result) => result && { used: result.consumedPoints, msLeft: result.msBeforeNext },
      () => null,
    );
  return {
    read: (key) => toCount(limiter.get(key)),
    add: (key, amount) => toCount(amount > 0 ? limiter.penalty(key) : limiter.reward(key)),
  };
}

async function connectRedis(url: string, log: Log): Promise<Redis> {
  // While Redis is away a command must fail at once, and never be replayed after its request was answered.
  const redis = new Redis(url, {
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    maxRetriesPerRequest: 0,
    // Silence drops the connection, so a frozen Redis is waited for once and then counts as away.
    socketTimeout: REDIS_TIMEOUT_MS,
    commandTimeout: 1.1 * REDIS_TIMEOUT_MS,
  });
  let wasUp: boolean | undefined;
  const noteState = (isUp: boolean) => {
    if (isUp !== wasUp)
      log(isUp ? 'Redis shares the ceilings.' : 'Redis is unreachable: counting in this process.');
    wasUp = isUp;
  };
  redis.on('ready', () => noteState(true)).on('error', () => noteState(false));
  await once(redis, 'ready', { signal: AbortSignal.timeout(3 * REDIS_TIMEOUT_MS) }).catch(() =>
    noteState(false),
  );
  return redis;
}

/**
 * The process always counts for itself, beside Redis. A fallback that began counting only at an outage would hand
 * every caller a fresh allowance.
 */
export async function openCounters(windowSeconds: number, redisUrl: string | undefined, log: Log) {
  // The ceilings differ by key, so they are compared by the caller and `points` goes unused.
  const options = { keyPrefix: 'health-trends', duration: windowSeconds, points: 1 };
  const redis = redisUrl ? await connectRedis(redisUrl, log) : null;
  const shared = redis ? [new RateLimiterRedis({ ...options, storeClient: redis })] : [];
  return {
    counters: [new RateLimiterMemory(options), ...shared].map(counterOver),
    close: () => redis?.disconnect(),
  };
}
