import { expect, test as allowingErrors } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { logFood } from './support/meals';

allowingErrors(
  'storage that cannot be opened says so, and a second try finds the meals',
  async ({ page }) => {
    await openOnboarded(page);
    await logFood(page, 'Banana');
    await page.context().route('**/*.wasm', (route) => route.fulfill({ body: 'damaged' }));
    await page.reload();
    await expect(page.getByText('Your data could not be opened')).toBeVisible();
    await audit(page, 'Storage failure');

    await page.context().unrouteAll();
    await control(page, 'Try again').click();
    await control(page, 'Log').click();
    await expect(control(page, /^Banana, /)).toBeVisible();
  },
);

allowingErrors('a screen that crashes shows a way back', async ({ page }) => {
  await openOnboarded(page);
  await page.evaluate('preview.devices.billing.getProducts = async () => [{}, null]');
  await control(page, 'Settings').click();
  await control(page, /^Free plan/).click();
  await expect(page.getByText('This screen ran into a problem')).toBeVisible();
  await audit(page, 'Screen failure');

  await control(page, 'Go back').click();
  await expect(control(page, /^Daily targets/)).toBeVisible();
});

test('the Paywall says when the store is down, and sells once it is back', async ({ page }) => {
  await openOnboarded(page);
  await page.evaluate('preview.devices.billing.setReachable(false)');
  await control(page, 'Settings').click();
  await control(page, /^Free plan/).click();
  await expect(control(page, 'Try again')).toBeVisible();
  await audit(page, 'Paywall, store down');

  await page.evaluate('preview.devices.billing.setReachable(true)');
  await control(page, 'Try again').click();
  await control(page, /^Subscribe/).click();
  await expect(page.getByText(/^Active until/)).toBeVisible();
});

test('closing an edited meal asks first, and keeps what was typed', async ({ page }) => {
  await openOnboarded(page);
  await logFood(page, 'Banana');
  await control(page, /^Banana, /).click();
  await page.getByLabel('Amount of Banana').fill('2');
  await control(page, 'Close').click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await audit(page, 'Discard prompt');

  await control(page, 'Keep editing').click();
  await expect(page.getByLabel('Amount of Banana')).toHaveValue('2');
});
