import { readConfig, type Environment } from './config/config';
import { consoleLog, type Log } from './config/log';
import type { RunningServer } from './httpServer';
import { modelSources } from './models/modelSources';
import { serveModels } from './server';

export { closeOnSignals, listen, type RunningServer } from './httpServer';

/** Resolves once it listens. The models go on loading, and `/health` says how far they are. */
export async function startServer(
  env: Environment = process.env,
  log: Log = consoleLog,
): Promise<RunningServer> {
  const config = readConfig(env);
  return serveModels(config, modelSources(config), log);
}
