import { readConfig, type Environment } from './config/config';
import { consoleLog, type Log } from './config/log';
import { modelSources } from './models/modelSources';
import { serveModels, type RunningServer } from './server';

/** Resolves once it listens. The models go on loading, and `/health` says how far they are. */
export async function startServer(
  env: Environment = process.env,
  log: Log = consoleLog,
): Promise<RunningServer> {
  const config = readConfig(env);
  return serveModels(config, modelSources(config), log);
}
