import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** What `fork` or `new Worker` needs to start a model's host. */
interface HostEntry {
  file: string;
  execArgv: string[];
}

/**
 * `folder` is the caller's `__dirname`. From source, `NAME.host.ts` lies there and runs through tsx.
 * In a bundle that is the bundle's own folder, where the build puts `NAME.host.cjs`.
 */
export function findHost(folder: string, name: string): HostEntry {
  const source = join(folder, `${name}.host.ts`);
  if (!existsSync(source)) return { file: join(folder, `${name}.host.cjs`), execArgv: [] };
  return { file: source, execArgv: ['--require', createRequire(source).resolve('tsx/cjs')] };
}
