import { parseArgs, type ParseArgsConfig } from 'node:util';
import { UsageError } from './usageError';

const HELP = { help: { type: 'boolean', short: 'h' } } as const;

/** A command's options and its one path, if any. A mistake is named, above the usage. */
export function parseArguments<const Options extends ParseArgsConfig['options']>(
  args: string[],
  options: Options,
  usage: string,
) {
  try {
    const { values, positionals } = parseArgs({
      args,
      allowPositionals: true,
      options: { ...options, ...HELP },
    });
    if (positionals.length > 1) throw new Error('Name one export, in quotes if its path holds a space');
    return { values, path: positionals.at(0) };
  } catch (error) {
    // Node's further sentences are about paths that start with a dash.
    const [mistake] = error instanceof Error ? error.message.split(/\.\s/) : [];
    throw new UsageError(`${mistake}.\n\n${usage}`);
  }
}
