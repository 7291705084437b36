import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './e2e/support/chromium';

const PORTS = { PORT: '8797', PREVIEW_PORT: '8091' };
const ownPreview = `http://127.0.0.1:${PORTS.PREVIEW_PORT}`;
const runningPreview = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: runningPreview ? 1 : 2,
  reporter: 'list',
  use: {
    baseURL: runningPreview ?? ownPreview,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Prague',
    launchOptions: CHROMIUM,
  },
  webServer: runningPreview
    ? undefined
    : {
        command: 'npm start',
        env: { ...PORTS, REPORT_MODEL: 'off' },
        // The first start builds the preview and downloads the photo model.
        url: `${ownPreview}/api/health`,
        timeout: 20 * 60_000,
      },
});
