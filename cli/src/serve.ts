import { resolve } from 'node:path';
import { parseArguments } from './arguments';
import { findExport } from './exportOnDisk';
import { UsageError } from './usageError';

const DEFAULT_PREVIEW_PORT = 8080;
// The same two steps up from the source and from the bundle in dist/cli.
const PREVIEW_FOLDER = resolve(__dirname, '../../dist/preview');

export const SERVE_USAGE = `Usage: serve [EXPORT]

  Runs the backend and the app's browser preview on this computer.

  EXPORT        an Apple Health export to open the preview on
  PREVIEW_PORT  in the environment, the preview's port (default: ${DEFAULT_PREVIEW_PORT})
  HOST, PORT    in the environment, where the backend listens`;

function previewPort(): number {
  const port = Number(process.env.PREVIEW_PORT?.trim() || DEFAULT_PREVIEW_PORT);
  if (Number.isInteger(port) && port >= 0 && port <= 65_535) return port;
  throw new UsageError('PREVIEW_PORT must be a whole number from 0 to 65535.');
}

/** Exits at once, since a backend that has started would keep the process alive. */
function giveUp(error: Error): never {
  console.error(error.message);
  process.exit(1);
}

export async function serve(args: string[]): Promise<void> {
  const { values, path } = parseArguments(args, {}, SERVE_USAGE);
  if (values.help) return console.log(SERVE_USAGE);
  const exportPath = path && (await findExport(path));
  const port = previewPort();

  // Loaded only here, so that `scores` starts without them.
  const [{ closeOnSignals, startServer }, { servePreview }] = await Promise.all([
    import('@health-trends/server'),
    import('./previewServer'),
  ]);
  const backend = await startServer().catch(giveUp);
  const preview = await servePreview({
    folder: PREVIEW_FOLDER,
    backendUrl: backend.url,
    exportPath,
    port,
  }).catch(giveUp);
  closeOnSignals(preview, backend);
  console.log(`\nOpen the preview at ${preview.url}\n`);
}
