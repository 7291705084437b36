import { parseArgs, type ParseArgsConfig } from 'node:util';
import { UsageError } from './usageError';

const HELP = { help: { type: 'boolean', short: 'h' } } as const;

/** A command's options and other arguments. A mistake is named, above the usage. */
export function parseOptions<const Options extends ParseArgsConfig['options']>(
  args: string[],
  options: Options,
  usage: string,
) {
  try {
    return parseArgs({ args, allowPositionals: true, options: { ...options, ...HELP } });
  } catch (error) {
    // Node's further sentences are about paths that start with a dash.
    const [mistake] = error instanceof Error ? error.message.split(/\.\s/) : [];
    throw new UsageError(`${mistake}.\n\n${usage}`);
  }
}

/** A command's options and its one path, if any. */
export function parseArguments<const Options extends ParseArgsConfig['options']>(
  args: string[],
  options: Options,
  usage: string,
) {
  const { values, positionals } = parseOptions(args, options, usage);
  if (positionals.length > 1)
    throw new UsageError(`Name one export, in quotes if its path holds a space.\n\n${usage}`);
  return { values, path: positionals.at(0) };
}
