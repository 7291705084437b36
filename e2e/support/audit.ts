import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { clippedText, smallControls } from './layoutFaults';
import { drawn, showAs, type Look } from './looks';

const PHONE = '.pv-phone';
const USUAL: Look = { width: 390, colorScheme: 'light' };
const DARK: Look = { width: 390, colorScheme: 'dark' };
const CRAMPED: Look = { width: 320, colorScheme: 'light', isTextDoubled: true };
const PICTURED: Look[] = [USUAL, DARK, { ...USUAL, width: 320 }, { ...DARK, width: 430 }, CRAMPED];
const PICTURE_HEIGHT = Number(process.env.PICTURE_HEIGHT ?? 844);

async function axeFaults(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.include(PHONE).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function savePictures(page: Page, path: string): Promise<void> {
  for (const [index, look] of PICTURED.entries()) {
    await showAs(page, look, PICTURE_HEIGHT);
    await page.screenshot({ path: `${path}.${index}.png` });
  }
}

/**
 * Checks the screen that is showing: axe in light and dark, the size of its controls, and its text when
 * doubled on the narrowest phone. A fault fails the test at its end. With `PICTURES=folder` it also saves
 * the screen in five looks.
 */
export async function audit(page: Page, name: string): Promise<void> {
  const phone = page.locator(PHONE);
  await showAs(page, USUAL);
  await drawn(page);
  const faults = [...(await axeFaults(new AxeBuilder({ page }))), ...(await phone.evaluate(smallControls))];
  await showAs(page, DARK);
  faults.push(...(await axeFaults(new AxeBuilder({ page }).withRules('color-contrast'))));
  await showAs(page, CRAMPED);
  faults.push(...(await phone.evaluate(clippedText)));
  if (process.env.PICTURES) await savePictures(page, `${process.env.PICTURES}/${name.replace(/\W+/g, '-')}`);
  await showAs(page, USUAL);
  expect.soft(faults, name).toEqual([]);
}
