// npm's `prepare` step: builds what the published package runs, for `npm pack` and installs from git.
import { buildSync } from 'esbuild';
import { optionalDependencies, dependencies } from '../package.json';

const { npm_command: command = '', INIT_CWD: startedIn } = process.env;
// npm also runs `prepare` after installing a clone's own dependencies, where nothing needs a bundle.
const isInstallingClone = ['install', 'ci'].includes(command) && startedIn === process.cwd();

if (!isInstallingClone) {
  buildSync({
    entryPoints: ['cli/src/main.ts'],
    outfile: 'dist/cli/main.cjs',
    bundle: true,
    platform: 'node',
    target: 'node20',
    banner: { js: '#!/usr/bin/env node' },
    external: Object.keys({ ...dependencies, ...optionalDependencies }),
  });
  void import('./buildPreview');
}
