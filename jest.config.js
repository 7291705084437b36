// Live tests need a real model, Redis or the shared data, so they run only on request.
const isLive = process.env.LIVE_TESTS === '1';

// A test's `process.env` is a copy, so the server's own switch does not reach ONNX Runtime there.
process.env.ORT_DISABLE_TELEMETRY = '1';

const nodeProject = (name) => ({
  displayName: name,
  roots: [`<rootDir>/${name}`],
  testRegex: isLive ? '\\.live\\.test\\.ts$' : '(?<!\\.live)\\.test\\.ts$',
  transformIgnorePatterns: ['/node_modules/(?!saxen/)'],
  transform: {
    '\\.[jt]s$': [
      require.resolve('babel-jest'),
      {
        presets: [
          [require.resolve('@babel/preset-env'), { targets: { node: 'current' } }],
          require.resolve('@babel/preset-typescript'),
        ],
      },
    ],
  },
});

module.exports = {
  projects: [...['core', 'server', 'cli'].map(nodeProject), ...(isLive ? [] : ['<rootDir>/app'])],
  testTimeout: 60_000,
};
