import { UPLOAD_LONG_EDGE_PX } from '@health-trends/core/contract';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import { control, openOnboarded, sharedData, test } from './support/app';
import { audit } from './support/audit';
import { chooseFromLibrary, logFood, mealPhoto } from './support/meals';
import { loadSample, setNow } from './support/preview';

const PIZZA = sharedData('meal-photos/dishes/pizza_11297.jpg');
const HAVE_ENOUGH_DATA = 4;
const SECRET = 'Taken at home';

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
  await expect(page.getByText(/^Likely \d/)).toBeVisible();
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

  await test.step('the same photo comes back as it was corrected', async () => {
    await mealRows(page).last().click();
    await control(page, 'Double the meal').click();
    const corrected = await control(page, /^Save/).innerText();
    await control(page, /^Save/).click();
    await chooseFromLibrary(page, original);
    await control(page, 'Analyse').click();
    await expect(page.getByText(/^Like your \w+ today/)).toBeVisible();
    await expect(control(page, /^Save/)).toHaveText(corrected);
    await audit(page, 'Review, like an earlier meal');
  });
});

test('a camera photo waits through a reload, is logged by hand, and is swiped away', async ({ page }) => {
  await openOnboarded(page);
  await control(page, 'Capture a meal').click();
  await control(page, 'Camera').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', HAVE_ENOUGH_DATA);
  await audit(page, 'Camera');
  await control(page, 'Take photo').click();
  await expect(control(page, 'Analyse')).toBeVisible();

  await page.reload();
  await control(page, 'Log').click();
  await control(page, /Not analysed yet/).click();
  await control(page, 'Log by hand').click();
  await page.getByLabel('Search foods').fill('bananna');
  await control(page, /^Banana, /)
    .first()
    .click();
  await control(page, /^Unit of Banana/).click();
  await control(page, 'Measure Banana in g').click();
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
  await audit(page, 'Log, empty, with Undo');
  await control(page, 'Undo').click();
  await expect(mealRows(page)).toHaveCount(1);
});

test('a wrong estimate is corrected, and a bad number is refused beside its field', async ({ page }) => {
  await openOnboarded(page, { consents: { mealPhoto: true, autoScan: false, report: false } });
  await chooseFromLibrary(page, mealPhoto('restaurant/img101.jpg'));
  await control(page, 'Analyse').click();
  await expect(control(page, /^Save/)).toBeVisible();
  await page.getByLabel('Note').fill('with a coke, zzyzx');
  await expect(page.getByText(/^Added Cola/)).toBeVisible();
  await audit(page, 'Review, photo');

  await control(page, 'Add food').click();
  await control(page, /^Enter by hand/).click();
  await expect(page.getByLabel('Food name')).toBeInViewport();

  await control(page, /^Change .* by search$/)
    .first()
    .click();
  await page.getByLabel('Search foods').fill('banan');
  await expect(control(page, /^Banana, /).first()).toBeVisible();
  await audit(page, 'Food search');
  await control(page, /^Banana, /)
    .first()
    .click();
  while ((await control(page, /^Remove /).count()) > 1)
    await control(page, /^Remove /)
      .last()
      .click();

  await page.getByLabel('Grams of Banana').fill('9000');
  await control(page, /^Banana, /).click();
  await page.getByLabel('Protein', { exact: true }).fill('-2');
  await control(page, /^Save/).click();
  await expect(page.getByRole('alert')).toHaveText([
    'At most 2000 g',
    'Cannot be negative',
    'Not saved yet. Check Banana.',
  ]);
  await audit(page, 'Review, errors');

  await page.getByLabel('Protein', { exact: true }).fill('2');
  await page.getByLabel('Grams of Banana').fill('200');
  await control(page, 'Save · 194 kcal').click();
  await control(page, 'Log').click();
  await control(page, /194 kcal, Saved to Health$/).click();
  await expect(page.getByLabel('Grams of Banana')).toHaveValue('200');
  await audit(page, 'Review, edit');
});

test('meals of several days keep their dates and times through a flight', async ({ page }) => {
  await openOnboarded(page);
  await setNow(page, '2026-05-11T19:30');
  await control(page, 'Log').click();
  await control(page, 'Add a meal').click();
  await audit(page, 'Food search, first meal');
  await page.getByLabel('Search foods').fill('Zwetschgenknödel');
  await expect(page.getByText(/^No food matches/)).toBeVisible();
  await audit(page, 'Food search, no match');
  await control(page, /^Enter by hand/).click();
  await page.getByLabel('Calories', { exact: true }).fill('2150');
  await audit(page, 'Review, by hand');
  await control(page, /^Save/).click();

  await setNow(page, '2026-05-12T07:10');
  await logFood(page, 'Banana');
  await expect(mealRows(page)).toHaveCount(2);
  await page.evaluate('preview.change({ zone: "America/Los_Angeles", deniedWrites: ["fat"] })');
  await logFood(page, 'Cheeseburger');
  await expect(control(page, /^Tomorrow\s*122 of/, 'heading')).toBeVisible();
  await expect(control(page, /^Today\s*2,801 of/, 'heading')).toBeVisible();
  await expect(control(page, /^Banana, Breakfast · 07:10/)).toBeVisible();
  await expect(control(page, /^Cheeseburger, Snack · 22:1\d, .*Partly in Health/)).toBeVisible();

  await page.evaluate('preview.devices.health.set({ failingWrites: 100 })');
  await control(page, 'Capture a meal').click();
  await audit(page, 'Capture, recent meals');
  await control(page, 'Log again: Banana').click();
  await expect(page.getByText('Health sync failed')).toBeVisible();
  await audit(page, 'Log');
});

test('another app’s food is switched off, and unsaved changes outlast a reload', async ({ page }) => {
  await openOnboarded(page);
  await loadSample(page, 'watch', '2026-05-12T20:00');
  await control(page, 'Log').click();
  await control(page, 'Add a meal').click();
  await control(page, /^Banana, /).click();
  await control(page, 'Double the meal').click();
  // Changes are stored at a pause in typing.
  await page.waitForTimeout(1000);
  await page.reload();
  await control(page, 'Log').click();
  await control(page, /^Options for /)
    .first()
    .click();
  await control(page, 'Switch off').click();
  await expect(page.getByText(/^Switched off/).first()).toBeVisible();
  await audit(page, 'Log, other apps');
  await control(page, /Not saved yet/).click();
  await expect(page.getByLabel('Amount of Banana')).toHaveValue('2');
});
