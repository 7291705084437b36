import { DISCLAIMER, REPORT_SECTION_TITLES } from '@health-trends/core/model';
import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, sharedData, test } from './support/app';

const unfold = (page: Page, section: string) => page.locator('summary', { hasText: section }).click();

// Wide enough for the preview's controls to stand beside the phone.
test.use({ viewport: { width: 1280, height: 900 } });

test('a report fails at no cost, is retried on the real backend, and can be read offline', async ({
  page,
}) => {
  await openOnboarded(page);
  await control(page, 'Sample: Watch wearer').click();
  await control(page, 'Reports').click();
  await expect(page.getByText(/7 days with data/)).toBeVisible();
  await page.route('**/api/reports', (route) => route.fulfill({ body: '{"sections": [' }), { times: 1 });
  await control(page, 'Generate').click();
  await control(page, 'Allow').click();
  await expect(page.getByText('Failed', { exact: true })).toBeVisible();
  await expect(page.getByText('1 report available')).toBeVisible();

  await control(page, 'Retry').click();
  for (const title of REPORT_SECTION_TITLES) await expect(control(page, title, 'heading')).toBeVisible();
  await expect(page.getByText(DISCLAIMER)).toBeInViewport();

  await unfold(page, 'Online');
  await control(page, 'Airplane mode', 'switch').check();
  await page.reload();
  await control(page, 'Reports').click();
  await expect(page.getByText('Needs a connection')).toBeVisible();
  await expect(page.getByText(/^Next report on/)).toBeVisible();
  await expect(control(page, 'Generate')).toBeDisabled();

  await control(page, /^7-day report/).click();
  await control(page, 'Delete report').click();
  await control(page, 'Delete').click();
  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('auto-scan finds the two meals among three photos, and one is logged', async ({ page }) => {
  await openOnboarded(page, { consents: { mealPhoto: true, autoScan: false, report: false } });
  await control(page, 'Settings').click();
  await control(page, /^Inbox/).click();
  await control(page, 'Upgrade to Pro').click();
  await control(page, /^Subscribe/).click();
  await control(page, 'Allow').click();
  await expect(page.getByText('Auto-scan is on')).toBeVisible();

  const photos = [
    'dishes/apple_pie_205716.jpg',
    'not-food/099_goose.jpg',
    'dishes/baby_back_ribs_148270.jpg',
  ];
  await unfold(page, 'Photo library');
  await page.getByLabel('Add photos').setInputFiles(photos.map((name) => sharedData(`meal-photos/${name}`)));
  await expect(page.getByText('3 photos', { exact: true })).toBeAttached();
  await control(page, 'Return to the app').click();
  await expect(control(page, /^Accept photo/)).toHaveCount(2);

  await page.reload();
  await control(page, 'Settings').click();
  await control(page, /^Inbox/).click();
  await control(page, /^Accept photo/)
    .first()
    .click();
  await control(page, /^Save/).click();
  await expect(control(page, /^Accept photo/)).toHaveCount(1);
  await expect(page.getByText('26 of 30 photo analyses left today').last()).toBeVisible();
});
