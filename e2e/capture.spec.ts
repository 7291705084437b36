import { expect } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { chooseFromLibrary, holdAnswer, mealPhoto } from './support/meals';

const RIBS = mealPhoto('dishes/baby_back_ribs_148270.jpg');

test('a free day’s photos: a failure, no food, offline, and none left', async ({ page }) => {
  await openOnboarded(page);
  await control(page, 'Capture a meal').click();
  await audit(page, 'Capture, first meal');
  await control(page, 'Close').click();

  await test.step('a failure costs nothing', async () => {
    await chooseFromLibrary(page, mealPhoto('not-food/099_goose.jpg'));
    await expect(control(page, 'Analyse')).toBeEnabled();
    await audit(page, 'Draft');
    const answer = await holdAnswer(page, '/meal-analysis');
    await control(page, 'Analyse').click();
    await audit(page, 'Consent');
    await control(page, 'Allow').click();
    await expect(control(page, 'Analysing…')).toBeVisible();
    await audit(page, 'Draft, analysing');
    answer('<html>');
    await expect(page.getByText('The analysis failed')).toBeVisible();
    await expect(page.getByText('3 of 3 photo analyses left today')).toBeVisible();
    await audit(page, 'Draft, failed');
  });

  await test.step('a goose is no meal', async () => {
    await control(page, 'Try again').click();
    await expect(page.getByText('No food found in this photo')).toBeVisible();
    await audit(page, 'Draft, not food');
    await control(page, 'Close').click();
  });

  await test.step('offline, the photo waits in the Log', async () => {
    await page.evaluate('preview.change({ isOnline: false })');
    await chooseFromLibrary(page, RIBS);
    await expect(control(page, 'Analyse')).toBeDisabled();
    await audit(page, 'Draft, offline');
    await control(page, 'Keep for later').click();
    await page.evaluate('preview.change({ isOnline: true })');
    await control(page, 'Log').click();
    await control(page, /Not analysed yet/).click();
    await control(page, 'Analyse').click();
    await control(page, /^Save/).click();
  });

  await test.step('the fourth photo leads to the Paywall', async () => {
    await chooseFromLibrary(page, RIBS);
    await control(page, 'Analyse').click();
    await expect(control(page, /^Save/)).toBeVisible();
    await control(page, 'Close').click();
    await chooseFromLibrary(page, RIBS);
    await expect(page.getByText('No photo analyses left today')).toBeVisible();
    await audit(page, 'Draft, out of photos');
    await control(page, 'Analyse').click();
    await expect(page.getByText(/With Pro you have 27 more today/)).toBeVisible();
    await control(page, 'Close').click();
    await control(page, 'Keep for later').click();
    await expect(control(page, /Not analysed yet|Ready to review/)).toHaveCount(2);
    await audit(page, 'Log, drafts');
  });
});

test('a denied camera is hidden, and a file that is no photo leaves no draft', async ({ page }) => {
  await openOnboarded(page);
  await page.evaluate('preview.devices.photos.setDenied("camera", true)');
  await chooseFromLibrary(page, Buffer.from('not a photo'));
  await expect(page.getByText('That photo could not be opened')).toBeVisible();
  await expect(control(page, 'Camera')).toBeHidden();
  await audit(page, 'Capture, denied');
  await control(page, 'Close').click();
  await control(page, 'Log').click();
  await expect(page.getByText('No meals yet')).toBeVisible();
  await expect(page.getByText('Photos to finish')).toHaveCount(0);
});
