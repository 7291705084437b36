import type { Page } from '@playwright/test';

export interface Look {
  width: number;
  colorScheme: 'light' | 'dark';
  isTextDoubled?: boolean;
}

/** Each type size in rem at an iPhone's doubled setting, within the limits that `Text` sets. */
const DOUBLED = {
  xs: 1.5,
  sm: 1.75,
  base: 2,
  lg: 2.25,
  xl: 2,
  '2xl': 2.25,
  '3xl': 2.625,
  '4xl': 2.7,
  '5xl': 3.6,
};

/** Views that measure themselves take a few frames to settle. */
export const drawn = (page: Page): Promise<void> =>
  page.evaluate(async () => {
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
  });

export async function showAs(page: Page, look: Look, height = 844): Promise<void> {
  const { width, colorScheme, isTextDoubled } = look;
  const sizes = Object.entries(DOUBLED).map(([size, rem]) => [size, isTextDoubled ? `${rem}rem` : '']);
  await page.evaluate((all) => {
    for (const [size, value = ''] of all) document.documentElement.style.setProperty(`--text-${size}`, value);
  }, sizes);
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await drawn(page);
}
