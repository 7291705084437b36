import { execSync } from 'node:child_process';

/** Launch options for the Chromium that `CHROMIUM` names, or else the one on the PATH. */
export const CHROMIUM = {
  executablePath: process.env.CHROMIUM ?? execSync('command -v chromium', { encoding: 'utf8' }).trim(),
  args: ['--disable-gpu', '--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};
