import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { logFood } from './support/meals';
import { loadSample } from './support/preview';

async function restoreFrom(page: Page, path: string) {
  const chooser = page.waitForEvent('filechooser');
  await control(page, 'Choose a file').click();
  await (await chooser).setFiles(path);
}

async function openYourData(page: Page) {
  await control(page, 'Settings').click();
  await control(page, /^Save or restore/).click();
}

test('a saved file brings the log back after everything was deleted', async ({ page }, { outputDir }) => {
  await openOnboarded(page);
  await loadSample(page, 'watch', '2026-05-12T09:00');
  await logFood(page, 'Banana');
  await openYourData(page);
  await audit(page, 'Your data');
  const download = page.waitForEvent('download');
  await control(page, 'Save your data').click();
  const file = `${outputDir}/${(await download).suggestedFilename()}`;
  await (await download).saveAs(file);
  await expect(page.getByText('Made a file with 1 meal')).toBeVisible();

  await control(page, 'Back').click();
  await control(page, 'Delete all app data').click();
  await control(page, 'Delete app data only').click();
  await expect(page.getByText('All app data has been deleted.')).toBeVisible();
  await audit(page, 'Onboarding, with a toast');
  for (const step of ['Accept and continue', 'Continue', 'Continue to Health'])
    await control(page, step).click();

  await openYourData(page);
  await restoreFrom(page, 'core/fixtures/lives/phone-only.zip');
  await expect(page.getByText('This is not a file saved by Health Trends.')).toBeVisible();
  await audit(page, 'Your data, refused');
  await restoreFrom(page, file);
  await expect(page.getByText('Restored 1 meal')).toBeVisible();
  await audit(page, 'Your data, restored');
  for (const step of ['Back', 'Back', 'Log']) await control(page, step).click();
  await expect(control(page, /^Banana, /)).toHaveCount(1);
});

test('Privacy and Terms open from Settings and over the Paywall', async ({ page }) => {
  await openOnboarded(page);
  await control(page, 'Settings').click();
  await control(page, 'Terms').click();
  await audit(page, 'Terms');
  await control(page, 'Close').click();
  await control(page, /^Free plan/).click();
  await control(page, 'Privacy').last().click();
  await expect(control(page, 'What a phone backup holds', 'heading')).toBeVisible();
  await audit(page, 'Privacy');
});
