import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { loadSample, setNow } from './support/preview';

// Counted back from this day, the samples have a hard week from 24 April and no watch on the night to 3 May.
const LAST_DAY = '2026-05-12T09:00';
const WEAR_YOUR_WATCH = 'Wear your watch overnight for Recovery';

const card = (page: Page, title: string) => control(page, new RegExp(`^${title}: `));
const recovery = async (page: Page) =>
  parseInt((await card(page, 'Recovery').getAttribute('aria-label'))?.slice(10) ?? '');

test('a watch wearer: mornings, a hard week, a night without the watch and a flight', async ({ page }) => {
  await openOnboarded(page);
  await loadSample(page, 'watch', LAST_DAY);

  await setNow(page, '2026-04-22T08:00');
  await expect(page.getByText('Wednesday 22 April')).toBeVisible();
  await expect(card(page, 'Training Load')).toHaveAccessibleName(/optimal/);
  const rested = await recovery(page);
  await audit(page, 'Today, a usual morning');

  await setNow(page, '2026-04-30T20:00');
  await expect(card(page, 'Training Load')).toHaveAccessibleName(/high/);
  expect(await recovery(page)).toBeLessThan(rested);
  await audit(page, 'Today, a hard week');

  await setNow(page, '2026-05-02T00:30');
  await expect(card(page, 'Recovery')).toHaveAccessibleName(/Needs more data/);
  await audit(page, 'Today, after midnight');

  await setNow(page, '2026-05-03T08:00');
  await expect(page.getByText(WEAR_YOUR_WATCH)).toBeVisible();
  await audit(page, 'Today, a night without the watch');
  await setNow(page, '2026-05-04T08:00');
  await expect(page.getByText(WEAR_YOUR_WATCH)).toBeHidden();

  await page.evaluate(`preview.change({ zone: 'America/Los_Angeles' })`);
  // It is still Sunday there, but a date that has been lived is never taken back.
  await expect(page.getByText('Monday 4 May')).toBeVisible();
  await audit(page, 'Today, after a flight');

  await page.evaluate(`preview.change({ zone: 'Europe/Prague' })`);
  const lastRead = await recovery(page);
  await page.evaluate(`preview.change({ isLocked: true })`);
  await expect(page.getByText('These numbers are from the last sync.')).toBeVisible();
  expect(await recovery(page)).toBe(lastRead);
  await audit(page, 'Today, Health locked');

  await page.evaluate(`preview.change({ isLocked: false, deniedReads: ['hrv'] })`);
  await expect(control(page, /^No HRV in 28 days\. Allow access/).first()).toBeVisible();
  await expect(page.getByText(WEAR_YOUR_WATCH)).toBeHidden();
  await audit(page, 'Today, HRV denied');
});

test('someone with only a phone is led by their steps', async ({ page }) => {
  await openOnboarded(page);
  await loadSample(page, 'phone', '2026-05-12T15:00');
  await expect(card(page, 'Activity')).toHaveAccessibleName(/\d steps so far/);
  await expect(card(page, 'Recovery')).toHaveAccessibleName(/Needs more data/);
  await audit(page, 'Today, phone only');

  await control(page, `Dismiss: ${WEAR_YOUR_WATCH}`).click();
  await setNow(page, '2026-05-13T06:00');
  await expect(page.getByText(WEAR_YOUR_WATCH)).toBeHidden();
  await expect(card(page, 'Training Load')).toHaveAccessibleName(/\d\.\d\d, /);
  await audit(page, 'Today, phone only, early');

  await control(page, 'Trends').click();
  await audit(page, 'Trends, phone only');
  await control(page, /^Heart score/i).click();
  await expect(page.getByRole('heading', { name: 'No data in this window' })).toBeVisible();
  await audit(page, 'Metric Detail, empty');
});

test('a brand-new user sees how far the app has learnt, until the numbers come', async ({ page }) => {
  await openOnboarded(page);
  await expect(page.getByText('No recent Health data')).toBeVisible();
  await audit(page, 'Today, no data');
  await control(page, 'Trends').click();
  await audit(page, 'Trends, no data');
  await control(page, 'Today').click();

  await loadSample(page, 'new', LAST_DAY);
  await expect(card(page, 'Recovery')).toHaveAccessibleName(/4 of 7 nights/);
  await expect(card(page, 'Training Load')).toHaveAccessibleName(/of 7 days/);
  await audit(page, 'Today, fifth day');

  await setNow(page, '2026-05-15T09:00');
  await expect(card(page, 'Recovery')).toHaveAccessibleName(/\d+ of 100/);
  await expect(card(page, 'Stress Trend')).toHaveAccessibleName(/Needs more data/);
  await audit(page, 'Today, first Recovery');

  await setNow(page, '2026-05-22T09:00');
  await expect(card(page, 'Stress Trend')).toHaveAccessibleName(/Rising|Steady|Falling/);
});
