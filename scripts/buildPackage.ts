// npm's `prepare` step: builds what the published package runs, for `npm pack` and installs from git.
import { buildSync } from 'esbuild';
import { cpSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { dependencies } from '../package.json';

/**
 * Files that the package carries unchanged, by library. As a dependency, onnxruntime-node runs a script that
 * downloads CUDA libraries on Linux, and npm drops the runtime or the whole install where that fails.
 * `bundleDependencies` would run the script too. transformers.js depends on the runtime, so it comes along.
 */
const CARRIED = {
  'onnxruntime-node': ['package.json', 'README.md', 'dist', 'bin'],
  'onnxruntime-common': ['package.json', 'dist'],
  '@huggingface/transformers': ['package.json', 'LICENSE', 'dist/transformers.node.cjs'],
};

/** The bundle holds core's code, and finds its food tables under the package's name. */
const FOOD_TABLES = { '@health-trends/core': ['package.json', 'data/foods.txt'] };

/** Each model runs in a thread or process of its own, whose entry point lies beside the main one. */
const modelHosts = () =>
  readdirSync('server/src', { recursive: true, encoding: 'utf8' })
    .filter((path) => path.endsWith('.host.ts'))
    .map((path) => join('server/src', path));

function carryLibraries(): void {
  rmSync('dist/node_modules', { recursive: true, force: true });
  for (const [library, files] of Object.entries({ ...CARRIED, ...FOOD_TABLES })) {
    for (const path of files.map((file) => join('node_modules', library, file))) {
      cpSync(path, join('dist', path), { recursive: true });
    }
  }
}

const { npm_command: command = '', INIT_CWD: startedIn } = process.env;
// npm also runs `prepare` after installing a clone's own dependencies, where nothing needs a bundle.
const isInstallingClone = ['install', 'ci'].includes(command) && startedIn === process.cwd();

if (!isInstallingClone) {
  buildSync({
    entryPoints: ['cli/src/main.ts', ...modelHosts()],
    outdir: 'dist/cli',
    entryNames: '[name]',
    outExtension: { '.js': '.cjs' },
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    external: [...Object.keys({ ...dependencies, ...CARRIED }), '@health-trends/core/foods.txt'],
  });
  carryLibraries();
  void import('./buildPreview');
}
