import { DISCLAIMER, REPORT_SECTION_TITLES } from '@health-trends/core/model';
import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, sharedData, test } from './support/app';
import { audit } from './support/audit';
import { holdAnswer } from './support/meals';

/** The preview's controls stand beside the phone only in a wide window. */
async function takePhotos(page: Page, names: string[]) {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.locator('summary', { hasText: 'Photo library' }).click();
  await page.getByLabel('Add photos').setInputFiles(names.map((name) => sharedData(`meal-photos/${name}`)));
  await expect(page.getByText(`${names.length} photos`, { exact: true })).toBeAttached();
  await control(page, 'Return to the app').click();
}

test('a report fails at no cost, is retried on the real backend, and can be read offline', async ({
  page,
}) => {
  await openOnboarded(page);
  await control(page, 'Reports').click();
  await expect(control(page, 'Generate')).toBeDisabled();
  await audit(page, 'Reports, too few days');
  await page.evaluate('preview.loadSample("watch")');
  await expect(page.getByText(/7 days with data/)).toBeVisible();
  const answer = await holdAnswer(page, '/reports');
  await control(page, 'Generate').click();
  await control(page, 'Allow').click();
  await expect(page.getByText('Writing your report…')).toBeVisible();
  await audit(page, 'Reports, writing');
  answer('{"sections": [');
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(page.getByText('1 report available')).toBeVisible();
  await audit(page, 'Reports, failed');

  await control(page, 'Retry').click();
  for (const title of REPORT_SECTION_TITLES) await expect(control(page, title, 'heading')).toBeVisible();
  await expect(page.getByText(DISCLAIMER)).toBeInViewport();
  await expect(page.getByRole('img', { name: /over 7 days, from/ })).toHaveCount(5);
  await audit(page, 'Report');

  await page.evaluate('preview.change({ isOnline: false })');
  await page.reload();
  await control(page, 'Reports').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByText(/^Next report on/)).toBeVisible();
  await expect(control(page, 'Generate')).toBeDisabled();
  await audit(page, 'Reports, offline');

  await control(page, /^7-day report/).click();
  await control(page, 'Delete report').click();
  await control(page, 'Delete').click();
  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('auto-scan finds the two meals among three photos, and one is logged', async ({ page }) => {
  await openOnboarded(page, { consents: { mealPhoto: true, autoScan: false, report: false } });
  await control(page, 'Settings').click();
  await control(page, /^Inbox/).click();
  await audit(page, 'Inbox, locked');
  await control(page, 'Upgrade to Pro').click();
  await control(page, /^Subscribe/).click();
  await control(page, 'Allow').click();
  await expect(page.getByText('Auto-scan is on')).toBeVisible();

  const photos = [
    'dishes/apple_pie_205716.jpg',
    'not-food/099_goose.jpg',
    'dishes/baby_back_ribs_148270.jpg',
  ];
  await takePhotos(page, photos);
  await expect(control(page, /^Accept photo/)).toHaveCount(2);
  await audit(page, 'Inbox');

  await page.reload();
  await control(page, 'Settings').click();
  await control(page, /^Inbox/).click();
  await control(page, /^Accept photo/)
    .first()
    .click();
  await control(page, /^Save/).click();
  await expect(control(page, /^Accept photo/)).toHaveCount(1);
  await expect(page.getByText('26 of 30 photo analyses left today').last()).toBeVisible();

  await page.evaluate('preview.devices.library.setAccess("denied"), preview.change({ isOnline: false })');
  await expect(control(page, /^Accept photo/)).toBeDisabled();
  await audit(page, 'Inbox, offline and denied');
  await control(page, 'Back').click();
  await audit(page, 'Settings, Pro');
});
