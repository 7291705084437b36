import { CANNED_REPORT } from '@health-trends/server/fake';
import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';

const radio = (page: Page, name: string) => control(page, name, 'radio');

async function logBanana(page: Page) {
  await control(page, 'Log').click();
  await control(page, 'Add a meal').click();
  await control(page, 'Search foods', 'textbox')
    .or(control(page, 'Search foods', 'searchbox'))
    .fill('banana');
  await control(page, /^Banana\b/)
    .first()
    .click();
  await control(page, /^Save/).click();
  await expect(control(page, /^Banana, /)).toBeVisible();
}

// Wide enough for the preview's controls to stand beside the phone.
test.use({ viewport: { width: 1280, height: 900 } });

test('free, lock, purchase, unlocked, expiry and free again, with nothing lost', async ({ page }) => {
  // What is tried here is the plan, so the report needs no model.
  await page.route('**/api/**', (route) => route.fulfill({ json: CANNED_REPORT }));
  await openOnboarded(page, { consents: { mealPhoto: false, autoScan: false, report: true } });
  await page.locator('summary', { hasText: 'Clock' }).click();
  await page.getByLabel('Date and time').fill('2026-05-12T09:00');
  await control(page, 'Sample: Watch wearer').click();
  await expect(page.getByText(/invented data/)).toBeAttached();
  await logBanana(page);

  await test.step('a lock leads through the Paywall to what was asked for', async () => {
    await control(page, 'Trends').click();
    await radio(page, '90 days, needs Pro').click();
    await expect(page.getByText('The 90-day window needs Pro')).toBeVisible();
    await control(page, 'Subscribe').click();
    await expect(radio(page, '90 days')).toBeChecked();
  });

  await test.step('Pro makes a 90-day report, and outlasts a restart', async () => {
    await control(page, 'Reports').click();
    await control(page, 'Generate').click();
    await control(page, 'Back').click();
    await expect(page.getByText('Next report tomorrow')).toBeVisible();
    await page.reload();
    await control(page, 'Trends').click();
    await radio(page, '90 days').click();
    await expect(radio(page, '90 days')).toBeChecked();
  });

  await test.step('expiry locks the window again', async () => {
    await page.locator('summary', { hasText: 'Billing' }).click();
    await control(page, 'Expire Pro').click();
    await expect(radio(page, '7 days')).toBeChecked();
    await expect(radio(page, '90 days, needs Pro')).toBeVisible();
  });

  await test.step('the meal and the Pro report are still there', async () => {
    await page.reload();
    await control(page, 'Log').click();
    await expect(control(page, /^Banana, /)).toBeVisible();
    await control(page, 'Reports').click();
    await expect(page.getByText('Next report on Tue 19 May')).toBeVisible();
    await control(page, /^90-day report/).click();
    await expect(control(page, 'Suggestions for reflection', 'heading')).toBeVisible();
  });
});
