import { execFileSync } from 'node:child_process';

/** Runs an Expo command in the app's folder. Its output goes to standard error. */
export function expo(args: string[], env: Record<string, string> = {}): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: 'app',
    stdio: ['ignore', process.stderr, process.stderr],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1', ...env },
  });
}
