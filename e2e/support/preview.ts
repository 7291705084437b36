import type { Page } from '@playwright/test';

/** Moves the phone's clock to a wall-clock time, and brings the app to the foreground. */
export const setNow = (page: Page, wallClock: string) => page.evaluate(`preview.setNow('${wallClock}')`);

/** Loads invented Health data whose stories are counted back from `today`. */
export async function loadSample(page: Page, kind: 'watch' | 'phone' | 'new', today: string): Promise<void> {
  await setNow(page, today);
  await page.evaluate(`preview.loadSample('${kind}')`);
}

export const buyPro = (page: Page) =>
  page.evaluate(`preview.devices.billing.purchase('pro.monthly').then(preview.foreground)`);
