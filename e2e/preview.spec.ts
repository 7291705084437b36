import { expect, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { audit } from './support/audit';
import { control, openOnboarded, test } from './support/app';

const WATCH_WEARER = 'core/fixtures/lives/watch-wearer.zip';
const TEN_DAYS = 'core/fixtures/cases/ten-days-of-steps.xml';

const panel = (page: Page) => page.getByRole('complementary', { name: 'Preview controls' });
const app = (page: Page) => page.getByRole('main');
const section = (page: Page, title: string) => panel(page).locator('summary', { hasText: title });
const exportInput = (page: Page) => page.getByLabel('Load an Apple Health export');
const recoveryScore = (page: Page) => app(page).getByRole('button', { name: /^Recovery: \d/ });

async function loadWatchSample(page: Page) {
  await control(page, 'Sample: Watch wearer').click();
  await expect(panel(page).getByText(/invented data/)).toBeAttached();
}

test.describe('beside the phone', () => {
  test.use({ viewport: { width: 1280, height: 900 } });

  test('an export opens on its last day, and outlives a reload and a bad file', async ({ page }) => {
    await openOnboarded(page);
    expect(await app(page).boundingBox()).toMatchObject({ width: 390, height: 844 });
    await expect(panel(page).getByRole('status')).toContainText('Start here');

    await exportInput(page).setInputFiles(WATCH_WEARER);
    await expect(panel(page).getByRole('status')).toContainText('Showing watch-wearer.zip');
    const lastDay = /to (.*)\.$/.exec(await panel(page).getByRole('status').innerText())?.[1];
    await expect(section(page, 'Clock')).toContainText(`${lastDay}, 20:0`);
    await expect(recoveryScore(page)).toBeVisible();

    const cutShort = (await readFile(TEN_DAYS)).subarray(0, -200);
    await exportInput(page).setInputFiles({ name: 'export.xml', mimeType: 'text/xml', buffer: cutShort });
    await expect(panel(page).getByRole('alert')).toContainText('stops before its end');

    await page.reload();
    await expect(section(page, 'Clock')).toContainText(`${lastDay}, 20:0`);
    // Once the cache has been emptied, only the stored samples can bring the score back.
    await section(page, 'Health access').click();
    await control(page, 'Deny all').click();
    await expect(recoveryScore(page)).toBeHidden();
    await control(page, 'Allow all').click();
    await expect(recoveryScore(page)).toBeVisible();
  });

  test('the address names an export, whose bad records are counted', async ({ page }) => {
    const xml = (await readFile(TEN_DAYS, 'utf8')).replace(/(<Record [^>]*value=")\d+/, '$1many');
    await page.route('/files/*', (route) => route.fulfill({ body: xml }));
    await page.goto(`/?export=${encodeURIComponent('/files/my%20export.xml')}`);
    await expect(panel(page).getByRole('status')).toContainText('my export.xml');
    await expect(panel(page).getByRole('status')).toContainText('Skipped 1 unreadable record.');
    await expect(page).toHaveURL('/');
  });

  test('a sample carries on with the clock, and the switches outlive a reload', async ({ page }) => {
    await openOnboarded(page);
    await section(page, 'Clock').click();
    await page.getByLabel('Date and time').fill('2026-05-12T09:00');
    await loadWatchSample(page);
    await control(page, 'Next morning').click();
    await expect(app(page).getByText('Wednesday 13 May')).toBeVisible();
    await expect(recoveryScore(page)).toBeVisible();

    await page.getByLabel('Time zone').selectOption('Asia/Tokyo');
    await section(page, 'Health access').click();
    await control(page, 'Read HRV', 'switch').uncheck();
    await section(page, 'Online').click();
    await control(page, 'Airplane mode', 'switch').check();
    await page.reload();
    await expect(section(page, 'Clock')).toContainText('13 May 2026, 15:0');
    await expect(section(page, 'Health access')).toContainText('1 denied');
    await expect(section(page, 'Airplane mode')).toBeVisible();
  });

  test('a reload in the middle of a refresh opens the app', async ({ page }) => {
    await openOnboarded(page);
    await loadWatchSample(page);
    for (const zone of ['Asia/Tokyo', 'Asia/Dubai', 'Europe/London', 'America/Chicago']) {
      await page.evaluate(`void preview.change({ zone: '${zone}' })`);
      await page.reload();
      await expect(control(page, 'Capture a meal')).toBeVisible();
    }
  });

  test('a flight leaves the past as it was', async ({ page }) => {
    await openOnboarded(page);
    await page.evaluate(`preview.change({ zone: 'Europe/Prague' })`);
    await page.evaluate(
      `preview.setNow('2026-12-15T20:00').then(() => preview.loadSample('watch', { days: 40 }))`,
    );
    const recovery = recoveryScore(page);
    const before = (await recovery.getAttribute('aria-label')) ?? '';
    await page.evaluate(`preview.change({ zone: 'America/Chicago' })`);
    await page.reload();
    await page.evaluate('preview.foreground()');
    await expect(recovery).toHaveAttribute('aria-label', before);
  });

  test('a zeroed page in the cache is mended from Health', async ({ page }) => {
    await openOnboarded(page);
    await loadWatchSample(page);
    await page.goto('/metadata.json');
    // Each of the browser's SQLite files starts with a page that holds its name.
    const damaged = await page.evaluate(`(async () => {
      const root = await navigator.storage.getDirectory();
      for await (const folder of root.values()) for await (const file of folder.values()) {
        if (!(await (await file.getFile()).slice(0, 16).text()).startsWith('/health-days.db\\0')) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096 + 8192, data: new Uint8Array(8192) });
        await writer.close();
        return true;
      }
    })()`);
    expect(damaged).toBe(true);
    await page.goto('/');
    await page.evaluate('preview.foreground()');
    await expect(recoveryScore(page)).toBeVisible();

    // Only a new file can hold the days over a reload while Health is locked.
    await page.evaluate('preview.change({ isLocked: true })');
    await page.reload();
    await expect(recoveryScore(page)).toBeVisible();
  });

  test('a fresh install forgets the app’s data and keeps Health’s', async ({ page }) => {
    const databaseFiles = () =>
      page.evaluate(`(async () => {
        const names = [];
        const root = await navigator.storage.getDirectory();
        for await (const folder of root.values()) for await (const name of folder.keys()) names.push(name);
        return names;
      })()`);

    await openOnboarded(page);
    await loadWatchSample(page);
    const filesBefore = await databaseFiles();
    await section(page, 'Online').click();
    page.once('dialog', (dialog) => void dialog.accept());
    await Promise.all([page.waitForEvent('load'), control(page, 'Fresh install').click()]);

    await expect(app(page).getByRole('button').first()).toBeVisible();
    await expect(control(page, 'Capture a meal')).toBeHidden();
    await expect(control(page, 'Sample: Watch wearer')).toHaveAttribute('aria-pressed', 'true');
    expect(await databaseFiles()).not.toEqual(filesBefore);
  });

  test('a second tab says why it waits, and starts when the first closes', async ({ page, context }) => {
    await openOnboarded(page);
    const second = await context.newPage();
    await second.goto('/');
    await expect(second.getByText('The preview is open in another tab')).toBeVisible();
    await page.close();
    await expect(control(second, 'Capture a meal')).toBeVisible();
  });
});

test('in a phone-sized window the app fills it, and a handle or Open Health opens the panel', async ({
  page,
}) => {
  await openOnboarded(page);
  expect(await app(page).boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  await control(page, 'Allow access in Settings').first().click();
  await audit(page, 'Health access: steps');
  await control(page, 'Open Health').click();
  await expect(control(page, 'Read steps', 'switch')).toBeInViewport();
  await control(page, 'Back to the app').click();
  await control(page, 'Close').click();

  await control(page, /^Load health data/).click();
  await loadWatchSample(page);
  await expect(recoveryScore(page)).toBeVisible();
});

test('a type that Health has not asked for is asked for with its reason', async ({ page }) => {
  await openOnboarded(page);
  await page.evaluate(`preview.forgetAsking(['mindful'])`);
  await control(page, 'Settings').click();
  await control(page, /^Read mindful sessions/).click();
  await audit(page, 'Health access: a new type');
  await control(page, 'Continue').click();
  await expect(control(page, /^Read mindful sessions/)).toBeHidden();
});
