import { UPLOAD_LONG_EDGE_PX } from '@health-trends/core/contract';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { control, openOnboarded, sharedData, test } from './support/app';

const PIZZA = sharedData('meal-photos/dishes/pizza_11297.jpg');
const HAVE_ENOUGH_DATA = 4;
const SECRET = 'Taken at home';

async function chooseFromLibrary(page: Page, buffer: Buffer) {
  await control(page, 'Capture a meal').click();
  const chooser = page.waitForEvent('filechooser');
  await control(page, 'Library').click();
  await (await chooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}

/** Counts from now on, whatever is tapped. */
async function countTaps(page: Page): Promise<() => Promise<number>> {
  const taps = await page.evaluateHandle(() => {
    const counter = { count: 0 };
    addEventListener('pointerdown', () => counter.count++, { capture: true });
    return counter;
  });
  return () => taps.evaluate(({ count }) => count);
}

const sampleCount = (page: Page) => page.evaluate<number>('preview.devices.health.ownSamples().length');
const mealRows = (page: Page) => control(page, /kcal, Saved to Health$/);

test('a real photo becomes a saved meal in three taps, moves the Nutrition score, and repeats in two', async ({
  page,
}) => {
  await openOnboarded(page);
  await control(page, 'Trends').click();
  const nutrition = control(page, /^Nutrition.* over 7 days/);
  await expect(nutrition).toHaveAccessibleName(/no data/);

  // As a phone stores it: large, on its side, and with tags that must not leave.
  const original = await sharp(PIZZA)
    .resize(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { ImageDescription: SECRET } })
    .toBuffer();
  const uploads: Buffer[] = [];
  await page.exposeFunction('seeUpload', (bytes: number[]) => uploads.push(Buffer.from(bytes)));
  await page.evaluate(`{
    const send = window.fetch;
    window.fetch = async (url, request) => {
      const photo = request?.body?.get?.('photo');
      if (photo) await seeUpload([...new Uint8Array(await photo.arrayBuffer())]);
      return send(url, request);
    };
  }`);
  await chooseFromLibrary(page, original);

  const taps = await countTaps(page);
  await control(page, 'Analyse').click();
  await control(page, 'Allow').click();
  await expect(page.getByLabel('Meal name')).toHaveValue(/pizza/i);
  await expect(page.getByText(/From the photo, likely \d/)).toBeVisible();
  await control(page, /^Save/).click();
  await expect(nutrition).toHaveAccessibleName(/1 with data\. Average [1-9]/);
  expect(await taps()).toBe(3);

  const [upload] = uploads;
  const { width, height, exif } = await sharp(upload).metadata();
  expect({ width, height, exif }).toEqual({ width: 768, height: UPLOAD_LONG_EDGE_PX, exif: undefined });
  expect([original.includes(SECRET), upload?.includes(SECRET)]).toEqual([true, false]);

  await control(page, 'Today').click();
  const repeatTaps = await countTaps(page);
  await control(page, 'Capture a meal').click();
  await control(page, /^Log again/).click();
  await expect.poll(() => sampleCount(page)).toBe(8);
  expect(await repeatTaps()).toBe(2);

  await page.reload();
  await control(page, 'Log').click();
  await expect(mealRows(page)).toHaveCount(2);
  await expect(mealRows(page).first().locator('img')).toHaveJSProperty('naturalHeight', UPLOAD_LONG_EDGE_PX);
});

test('a camera photo waits through a reload, is logged by hand, and is swiped away', async ({ page }) => {
  await openOnboarded(page);
  await control(page, 'Capture a meal').click();
  await control(page, 'Camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await control(page, 'Take photo').click();
  await expect(control(page, 'Analyse')).toBeVisible();

  await page.reload();
  await control(page, 'Log').click();
  await control(page, /Not analysed yet/).click();
  await control(page, 'Log by hand').click();
  await page.getByLabel('Search foods').fill('bananna');
  await control(page, /^Banana, /).click();
  await page.getByLabel('Grams of Banana').fill('13,37');
  await control(page, /^Save/).click();
  await mealRows(page).click();
  await expect(page.getByLabel('Grams of Banana')).toHaveValue('13.37');
  await control(page, 'Close').click();

  await mealRows(page).hover();
  const row = await mealRows(page).boundingBox();
  await page.mouse.down();
  await page.mouse.move(0, (row?.y ?? 0) + (row?.height ?? 0) / 2, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByText('No meals yet')).toBeVisible();
  await expect.poll(() => sampleCount(page)).toBe(0);
  await control(page, 'Undo').click();
  await expect(mealRows(page)).toHaveCount(1);
});

test('a file that is no photo is refused, and leaves no draft', async ({ page }) => {
  await openOnboarded(page);
  await chooseFromLibrary(page, Buffer.from('not a photo'));
  await expect(page.getByText('That photo could not be opened')).toBeVisible();
  await control(page, 'Close').click();
  await control(page, 'Log').click();
  await expect(page.getByText('No meals yet')).toBeVisible();
  await expect(page.getByText('Photos to finish')).toHaveCount(0);
});
