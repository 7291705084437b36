// Runs `scores` from its source, bundled in memory. tsx starts more slowly, and its transform slows the XML parser.
const { build, stop } = require('esbuild');
const { compileFunction } = require('node:vm');

async function main() {
  const { outputFiles } = await build({
    entryPoints: [require.resolve('./src/main.ts')],
    bundle: true,
    write: false,
    platform: 'node',
    // Only `serve` loads these.
    external: ['@health-trends/server', './previewServer'],
  });
  await stop();
  compileFunction(outputFiles[0].text, ['require', '__dirname'])(require, __dirname);
}

void main();
