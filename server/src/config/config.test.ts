import { readConfig } from './config';

test('by default it listens on loopback, trusts no proxy and needs no other service', () => {
  expect(readConfig({ PORT: ' ', MODEL_URL: '' })).toMatchObject({
    host: '127.0.0.1',
    port: 8787,
    trustedProxies: [],
    redisUrl: undefined,
    modelServer: null,
  });
});

test('a settings file with Windows line ends means the same', () => {
  expect(readConfig({ HOST: '::1\r', REPORT_MODEL: 'OFF\r' })).toMatchObject({
    host: '::1',
    reportModel: null,
  });
});

test.each([
  [{ XDG_CACHE_HOME: '/caches' }, { url: 'https://huggingface.co', cacheDir: '/caches/health-trends' }],
  [
    { XDG_CACHE_HOME: '/caches', MODEL_CACHE_DIR: '/models', HF_ENDPOINT: 'https://mirror.example/' },
    { url: 'https://mirror.example', cacheDir: '/models' },
  ],
])('%j says where models come from and are kept', (env, hub) => {
  expect(readConfig(env).hub).toEqual(hub);
});

test.each([
  [{ HF_ENDPOINT: 'mirror.example' }, 'HF_ENDPOINT must be an address'],
  [
    { MODEL_URL: 'http://me:secret@gpu/v1', MODEL_NAME: 'qwen' },
    /^MODEL_URL must hold no user name or password\.$/,
  ],
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ ADDRESS_PHOTO_CEILING: '0' }, 'ADDRESS_PHOTO_CEILING must be a whole number'],
  [{ REDIS_URL: 'localhost:6379' }, 'REDIS_URL must be a redis://'],
  [{ MODEL_URL: 'http://127.0.0.1:8080/v1' }, 'MODEL_NAME must be set with MODEL_URL.'],
  [{ MODEL_NAME: 'qwen' }, 'MODEL_URL must be set with MODEL_NAME.'],
  [{ TRUSTED_PROXIES: '10.0.0.1, nginx' }, 'TRUSTED_PROXIES must list addresses'],
  [{ CORS_ORIGINS: 'https://example.com/app' }, 'CORS_ORIGINS must list origins'],
])('%j is refused by name', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});
