import { expect } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';

test('a typed line becomes a meal in any units, and a double tap adds a food once', async ({ page }) => {
  await openOnboarded(page);
  await page.evaluate('preview.change({ deniedWrites: ["kcal", "protein", "carbs", "fat"] })');
  await control(page, 'Log').click();
  await control(page, 'Add a meal').click();
  await page
    .getByLabel('Search foods')
    .fill('2 eggs, toast with butter, caesar salad, 200 ml oat milk, zzyzx');
  await expect(page.getByText('Not understood: “zzyzx”')).toBeVisible();
  await audit(page, 'Food search, a line');
  await control(page, /^Add \d foods/).click();
  await control(page, /^Unit of .*egg/i).click();
  await audit(page, 'Review, a line');
  await page.getByLabel(/^Amount of Oat milk/).fill('1 1/2 cups');
  await control(page, /^Save/).click();
  await expect(page.getByText('Meal saved, but not in Health')).toBeVisible();

  await control(page, 'Add a meal').click();
  await page.getByLabel('Search foods').fill('banana');
  await control(page, /^Banana, /)
    .first()
    .dblclick();
  await expect(page.getByLabel('Amount of Banana')).toHaveValue('1');
  await control(page, /^Save/).click();
  await expect(control(page, /^Banana, .*Local$/)).toBeVisible();
  await page.evaluate('preview.change({ deniedWrites: [] })');
  await page.reload();
  await control(page, 'Log').click();
  await expect(page.getByText('2 meals are not in Health')).toBeVisible();
  await audit(page, 'Log, held back');
});

test('a label and a recipe are kept in My foods', async ({ page }) => {
  await openOnboarded(page);
  await control(page, 'Log').click();
  await control(page, 'My foods').click();
  await audit(page, 'My foods, empty');
  await control(page, 'New food').click();
  await page.getByLabel('Food name').fill('Seeded crispbread');
  await page.getByLabel('Calories', { exact: true }).fill('1820');
  await control(page, 'Save food').click();
  await expect(page.getByText('No food of this weight has so many calories')).toBeVisible();
  await audit(page, 'New food');
  await page.getByLabel('Calories', { exact: true }).fill('435');
  await control(page, 'Save food').click();

  await control(page, 'New recipe').click();
  await page.getByLabel('Search foods').fill('300 g dry lentils, 2 onions, 2 tbsp olive oil');
  await control(page, /^Add 3 foods/).click();
  await page.getByLabel('Name', { exact: true }).fill('Weeknight dal');
  await page.getByLabel('Servings').fill('4');
  await audit(page, 'New recipe');
  await control(page, 'Save recipe').click();
  await expect(control(page, /^Weeknight dal/)).toBeVisible();
  await audit(page, 'My foods');
});
