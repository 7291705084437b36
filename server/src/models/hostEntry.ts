import { createRequire } from 'node:module';
import { extname, join } from 'node:path';

/**
 * Where a model host's entry point is, and the Node options that run it in a worker or a child process.
 * From source it is `folder/NAME.host.ts`. A build bundles each such file to `NAME.host.cjs` beside its main
 * bundle, which is where every module's `__dirname` then points.
 */
export function hostEntry(folder: string, name: string): { path: string; execArgv: string[] } {
  return extname(__filename) === '.ts'
    ? {
        path: join(folder, `${name}.host.ts`),
        execArgv: ['--require', createRequire(__filename).resolve('tsx/cjs')],
      }
    : { path: join(folder, `${name}.host.cjs`), execArgv: [] };
}
