import { expect } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { control, sharedData, test } from './support/app';
import { audit } from './support/audit';

const EXPORT = 'health/real/many-sources-2017';
const expected = JSON.parse(readFileSync(sharedData(`${EXPORT}.expected.json`), 'utf8')) as {
  zone: string;
  days: { steps: number | null; loadRatio: number | null }[];
};

test.use({ timezoneId: expected.zone, viewport: { width: 1280, height: 900 } });

test('onboarding stays on the disclaimer until it is accepted', async ({ page }) => {
  await page.goto('/');
  await control(page, 'Decline').click();
  await expect(page.getByText('The app can be used only once you accept this.')).toBeVisible();
  await audit(page, 'Onboarding, declined');
  await control(page, 'Accept and continue').click();
  await expect(control(page, 'Continue')).toBeInViewport({ ratio: 1 });
  await audit(page, 'Onboarding, watch');
  await control(page, 'Continue').click();
  await expect(control(page, 'Continue to Health')).toBeInViewport({ ratio: 1 });
  await audit(page, 'Onboarding, Health');

  await page.mouse.wheel(-2000, 0);
  await expect(control(page, 'Decline')).toBeInViewport({ ratio: 1 });
  await control(page, 'Decline').click();
  await expect(control(page, 'Continue to Health')).toHaveCount(0);
});

test('a fresh install goes through onboarding and a real export to Metric Detail', async ({ page }) => {
  await page.goto('/');
  await control(page, 'Accept and continue').click();
  await control(page, 'Continue').click();
  await control(page, 'Continue to Health').click();
  await expect(control(page, /^Recovery: Needs more data/)).toBeVisible();

  await page.getByLabel('Load an Apple Health export').setInputFiles(sharedData(`${EXPORT}.zip`));
  // The export's last day has next to no activity, so the card has the ratio of the day before.
  await expect(
    control(page, new RegExp(`^Training Load: ${expected.days.at(-2)?.loadRatio}, `)),
  ).toBeVisible();

  await page.reload();
  await control(page, 'Trends').click();
  await control(page, /^Steps/).click();
  const chart = control(page, /^Steps over 7 days/, 'img');
  const weekStart = expected.days.at(-7)?.steps?.toLocaleString('en-GB');
  await expect(chart).toHaveAccessibleName(new RegExp(`: ${weekStart}\\.`));

  await chart.click({ position: { x: 10, y: 100 } });
  await expect(page.getByText(`${weekStart}`, { exact: true }).first()).toBeVisible();
});
