import { CANNED_REPORT } from '@health-trends/server/fake';
import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { logFood } from './support/meals';
import { buyPro, loadSample } from './support/preview';

const radio = (page: Page, name: string) => control(page, name, 'radio');

test('free, lock, purchase, unlocked, expiry and free again, with nothing lost', async ({ page }) => {
  // What is tried here is the plan, so the report needs no model.
  await page.route('**/api/**', (route) => route.fulfill({ json: CANNED_REPORT }));
  await openOnboarded(page, { consents: { mealPhoto: false, autoScan: false, report: true } });
  await loadSample(page, 'watch', '2026-05-12T09:00');
  await logFood(page, 'Banana');

  await test.step('a lock leads through the Paywall to what was asked for', async () => {
    await control(page, 'Trends').click();
    await radio(page, '90 days, needs Pro').click();
    await expect(page.getByText('The 90-day window needs Pro')).toBeVisible();
    await audit(page, 'Paywall');
    await page.evaluate('preview.devices.billing.setPurchaseOutcome("failed")');
    await control(page, /^Subscribe/).click();
    await expect(page.getByText(/did not go through/)).toBeVisible();
    await audit(page, 'Paywall, failed');
    await page.evaluate('preview.devices.billing.setPurchaseOutcome("success")');
    await control(page, /^Subscribe/).click();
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
    await page.evaluate('preview.devices.billing.expire().then(preview.foreground)');
    await expect(radio(page, '7 days')).toBeChecked();
    await expect(radio(page, '90 days, needs Pro')).toBeVisible();
  });

  await test.step('the meal and the Pro report are still there', async () => {
    await page.reload();
    await control(page, 'Log').click();
    await expect(control(page, /^Banana, /)).toBeVisible();
    await control(page, 'Reports').click();
    await expect(page.getByText('Next report on Tue 19 May')).toBeVisible();
    await audit(page, 'Reports, after Pro');
    await control(page, /^90-day report/).click();
    await expect(control(page, 'Suggestions for reflection', 'heading')).toBeVisible();
  });
});

test('Settings changes the targets, and deletes everything but the plan', async ({ page }) => {
  await openOnboarded(page);
  await logFood(page, 'Banana');
  await control(page, 'Settings').click();
  await audit(page, 'Settings');
  await control(page, /^Data and credits/).click();
  await audit(page, 'About');
  await control(page, 'Back').click();

  await control(page, /^Daily targets/).click();
  await page.getByLabel('Calories', { exact: true }).fill('90');
  await control(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('At least 1000 kcal');
  await audit(page, 'Targets');
  await page.getByLabel('Calories', { exact: true }).fill('2400');
  await control(page, 'Save').click();
  await expect(control(page, /^Daily targets.*2,400 kcal/)).toBeVisible();

  await control(page, /^Free plan/).click();
  await control(page, /^Subscribe/).click();
  await control(page, 'Delete all app data').click();
  await audit(page, 'Delete all app data');
  await control(page, 'Delete, and remove from Health').click();
  for (const step of ['Accept and continue', 'Continue', 'Continue to Health', 'Log'])
    await control(page, step).click();
  await expect(page.getByText('No meals yet')).toBeVisible();
  expect(await page.evaluate('preview.devices.health.ownSamples()')).toEqual([]);
  await control(page, 'Settings').click();
  await expect(page.getByText(/^Active until/)).toBeVisible();
  await expect(control(page, /^Daily targets.*2,000 kcal/)).toBeVisible();
});

test('a double tap on Dismiss removes one photo, and Undo brings it back', async ({ page }) => {
  await page.route('**/api/**', (route) => route.fulfill({ json: { verdict: 'food' } }));
  await openOnboarded(page, { consents: { mealPhoto: true, autoScan: true, report: false } });
  await buyPro(page);
  await control(page, 'Settings').click();
  await control(page, 'Auto-scan new photos', 'switch').click();
  await expect(control(page, 'Auto-scan new photos', 'switch')).toBeChecked();
  await audit(page, 'Settings, with auto-scan');
  await control(page, /^Inbox/).click();
  await page.evaluate(`{
    const uri = document.createElement('canvas').toDataURL();
    for (let photo = 0; photo < 3; photo++) preview.devices.library.add({ uri });
    preview.foreground();
  }`);
  const dismiss = control(page, /^Dismiss photo/);
  await expect(dismiss).toHaveCount(3);

  await dismiss.first().dblclick({ delay: 60 });
  await expect(page.getByText('Photo dismissed')).toBeVisible();
  await expect(dismiss).toHaveCount(2);
  await control(page, 'Undo').click();
  await expect(dismiss).toHaveCount(3);
  await dismiss.first().click();
  await audit(page, 'Inbox, with Undo');
});
