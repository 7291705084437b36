// Runs `scores` or `food` from its source, bundled in memory. tsx starts more slowly, and its transform slows the XML parser.
const { build, stop } = require('esbuild');
const { compileFunction } = require('node:vm');

async function main() {
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./src/main.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    // Only `serve` loads the first two, and the last is read as a file.
    external: ['@health-trends/server', './previewServer', '@health-trends/core/foods.txt'],
  });
  await stop();
  compileFunction(outputFiles[0].text, ['require', '__dirname'])(require, __dirname);
}

void main();
