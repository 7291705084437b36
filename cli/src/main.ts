import { ExportError } from '@health-trends/core/localHealth/export';
import { FOOD_USAGE, food } from './food';
import { SCORES_USAGE, scores } from './scores';
import { SERVE_USAGE, serve } from './serve';
import { UsageError } from './usageError';

const COMMANDS = new Map([
  ['scores', { run: scores, usage: SCORES_USAGE }],
  ['food', { run: food, usage: FOOD_USAGE }],
  ['serve', { run: serve, usage: SERVE_USAGE }],
]);

async function main([name = '', ...args]: string[]): Promise<void> {
  const command = COMMANDS.get(name);
  if (command) return command.run(args);
  const usage = [...COMMANDS.values()].map((known) => known.usage).join('\n\n');
  if (['--help', '-h', 'help'].includes(name)) return console.log(usage);
  throw new UsageError(name ? `There is no command "${name}".\n\n${usage}` : usage);
}

// A reader such as `head` may close the pipe early, which is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') return;
  console.error(`The output cannot be written (${error.code}).`);
  process.exitCode = 1;
});

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof UsageError || error instanceof ExportError ? error.message : error);
  process.exitCode = 1;
});
