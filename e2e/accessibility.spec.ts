import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';

const THUMB = 44;
const ENTRANCE_MS = 500;

async function faultsOn(page: Page, screen: string): Promise<string[]> {
  await page.waitForTimeout(ENTRANCE_MS);
  const { violations } = await new AxeBuilder({ page }).include('.pv-phone').analyze();
  const small = await page
    .locator('.pv-phone')
    .getByRole('button')
    .evaluateAll(
      (buttons: HTMLElement[], least) =>
        buttons
          .filter((button) => Math.min(button.offsetWidth, button.offsetHeight) < least)
          .map((button) => `too small: ${button.ariaLabel ?? button.innerText}`),
      THUMB,
    );
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 200)}`);
  return [...serious, ...small].map((fault) => `${screen}: ${fault}`);
}

/** What to tap, and what leads back where it is not a tab. */
const TOUR: [open: string | RegExp, leave?: string][] = [
  ['Today'],
  [/^Recovery: /, 'Back'],
  ['How this is calculated: Recovery', 'Close'],
  ['Capture a meal', 'Close'],
  ['Settings', 'Back'],
  ['Trends'],
  [/What goes with better recovery/, 'Close'],
  ['Log'],
  ['Reports'],
];

for (const colorScheme of ['light', 'dark'] as const) {
  test(`the main screens have no serious fault and no small button in ${colorScheme}`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await openOnboarded(page);
    await page.evaluate('window.preview.loadSample("watch")');
    const faults: string[] = [];
    for (const [open, leave] of TOUR) {
      await control(page, open).click();
      faults.push(...(await faultsOn(page, String(open))));
      if (leave) await control(page, leave).click();
    }
    expect(faults).toEqual([]);
  });
}
