import { SERVER_CEILINGS } from '@health-trends/core/plan';
import { homedir } from 'node:os';
import { join } from 'node:path';
import proxyAddress from 'proxy-addr';
import * as z from 'zod';

const DEFAULT_HUB = 'https://huggingface.co';
const DEFAULT_REPORT_MODEL = 'HuggingFaceTB/SmolLM2-360M-Instruct';
/** Phones share addresses, behind a router or a carrier. */
const INSTALLS_PER_ADDRESS = 100;

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};

const list = z.string().transform((text) =>
  text
    .split(',')
    .map((entry) => entry.trim())
    .filter(Boolean),
);

function areAddresses(entries: string[]): boolean {
  try {
    proxyAddress.compile(entries);
    return true;
  } catch {
    return false;
  }
}

const isOrigin = (entry: string) => URL.canParse(entry) && new URL(entry).origin === entry;

/** `fetch` refuses an address with a password, in words that quote it. */
const webAddress = (example: string) =>
  z
    .url({ protocol: /^https?$/, error: `must be an address such as ${example}` })
    .refine((url) => !/\/\/[^/]*@/.test(url), 'must hold no user name or password')
    .transform((url) => url.replace(/\/$/, ''));

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(8787),
  CORS_ORIGINS: list
    .refine((entries) => entries.every(isOrigin), 'must list origins such as https://preview.example.com')
    .default([]),
  TRUSTED_PROXIES: list.refine(areAddresses, 'must list addresses or ranges such as 10.0.0.0/8').default([]),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: 'must be a redis:// or rediss:// address' }).optional(),
  ADDRESS_PHOTO_CEILING: wholeNumber(1, 1e9).default(INSTALLS_PER_ADDRESS * SERVER_CEILINGS.photos),
  ADDRESS_REPORT_CEILING: wholeNumber(1, 1e9).default(INSTALLS_PER_ADDRESS * SERVER_CEILINGS.reports),
  MODEL_URL: webAddress('http://127.0.0.1:8080/v1').optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_CONCURRENCY: wholeNumber(1, 256).default(4),
  MODEL_CACHE_DIR: z.string().optional(),
  XDG_CACHE_HOME: z.string().optional(),
  HF_ENDPOINT: webAddress(DEFAULT_HUB).default(DEFAULT_HUB),
  MEAL_MODEL_DIR: z.string().optional(),
  REPORT_MODEL: z.string().default(DEFAULT_REPORT_MODEL),
});

const configSchema = settingsSchema
  .refine((env) => !env.MODEL_URL || env.MODEL_NAME, {
    path: ['MODEL_NAME'],
    error: 'must be set with MODEL_URL',
  })
  .refine((env) => !env.MODEL_NAME || env.MODEL_URL, {
    path: ['MODEL_URL'],
    error: 'must be set with MODEL_NAME',
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    redisUrl: env.REDIS_URL,
    addressCeilings: { photos: env.ADDRESS_PHOTO_CEILING, reports: env.ADDRESS_REPORT_CEILING },
    modelServer:
      env.MODEL_URL && env.MODEL_NAME
        ? {
            url: env.MODEL_URL,
            name: env.MODEL_NAME,
            apiKey: env.MODEL_API_KEY,
            concurrency: env.MODEL_CONCURRENCY,
          }
        : null,
    hub: {
      url: env.HF_ENDPOINT,
      cacheDir: env.MODEL_CACHE_DIR ?? join(env.XDG_CACHE_HOME ?? join(homedir(), '.cache'), 'health-trends'),
    },
    mealModelDir: env.MEAL_MODEL_DIR,
    reportModel: env.REPORT_MODEL.toLowerCase() === 'off' ? null : env.REPORT_MODEL,
  }));

export type Config = z.infer<typeof configSchema>;
export type ModelServerConfig = NonNullable<Config['modelServer']>;
/** Where models are downloaded from, and where they are kept. */
export type Hub = Config['hub'];
export type Environment = Record<string, string | undefined>;

/** A blank variable counts as unset. The error names each bad setting but not its value, which may be secret. */
export function readConfig(env: Environment): Config {
  const set = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const parsed = configSchema.safeParse(Object.fromEntries(set));
  if (parsed.success) return parsed.data;
  const problems = new Set(parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`));
  throw new Error([...problems].join('\n'));
}
