import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { control, sharedData } from './app';

export const mealPhoto = (name: string): Buffer => readFileSync(sharedData(`meal-photos/${name}`));

export async function chooseFromLibrary(page: Page, buffer: Buffer): Promise<void> {
  await control(page, 'Capture a meal').click();
  const chooser = page.waitForEvent('filechooser');
  await control(page, 'Library').click();
  await (await chooser).setFiles({ name: 'meal.jpg', mimeType: 'image/jpeg', buffer });
}

/** Logs a catalogue food's usual portion, and ends on the Log. */
export async function logFood(page: Page, name: string): Promise<void> {
  await control(page, 'Log').click();
  await control(page, 'Add a meal').click();
  await page.getByLabel('Search foods').fill(name);
  await control(page, new RegExp(`^${name}, .*kcal$`))
    .first()
    .click();
  await control(page, /^Save/).click();
  await expect(page.getByText('Review meal')).toBeHidden();
}

/** Holds a route's next request until the result is called, and then answers it with that text. */
export async function holdAnswer(page: Page, path: string): Promise<(body: string) => void> {
  let answer: (body: string) => void = () => undefined;
  const body = new Promise<string>((resolve) => (answer = resolve));
  await page.route(`**/api${path}`, async (route) => route.fulfill({ body: await body }), { times: 1 });
  return answer;
}
