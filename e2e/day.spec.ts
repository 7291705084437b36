import { expect, type Page } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { control, openOnboarded, sharedData, test } from './support/app';
import { audit } from './support/audit';
import { buyPro, loadSample, setNow } from './support/preview';

const TODAY = '2026-05-12T20:00';
/** What the status bar and the home bar take of an iPhone's 844 points. A browser has neither. */
const SYSTEM_BARS = 47 + 18;

const back = (page: Page) => control(page, 'Back').click();

async function loadCase(page: Page, name: string): Promise<void> {
  const xml = readFileSync(sharedData(`health/cases/${name}.xml`), 'utf8');
  await page.evaluate(`preview.loadExport(new File([${JSON.stringify(xml)}], 'export.xml'))`);
  await setNow(page, TODAY);
}

test('Today fits one screenful, and leads to the night, a workout and tags', async ({ page }) => {
  await openOnboarded(page);
  await loadSample(page, 'watch', TODAY);
  await expect(page.getByText(/ recovered after .* of sleep, in a |Low on recovery after/)).toBeVisible();
  await page.setViewportSize({ width: 390, height: 844 - SYSTEM_BARS });
  for (const card of ['Recovery', 'Training Load', 'Stress Trend'])
    await expect(control(page, `How this is calculated: ${card}`)).toBeInViewport({ ratio: 0.9 });

  await control(page, /^Last night: /).scrollIntoViewIfNeeded();
  await control(page, /^Food/).scrollIntoViewIfNeeded();
  await audit(page, 'Today, scrolled');
  await control(page, /^Last night: /).click();
  await expect(control(page, /^Sleep stages.*REM.*Deep/, 'img')).toBeVisible();
  await audit(page, 'Night');
  await back(page);

  await control(page, 'All workouts').click();
  await audit(page, 'Workouts');
  await control(page, /^Running, /)
    .first()
    .click();
  await expect(page.getByText('Pace')).toBeVisible();
  await audit(page, 'Workout');
  await control(page, 'Leave this workout out', 'switch').click();
  await expect(page.getByText(/^You left it out/)).toBeVisible();
  await audit(page, 'Workout, left out');
  await back(page);
  await back(page);

  await control(page, 'Add a tag').click();
  await audit(page, 'Tags, empty');
  await control(page, 'Sick', 'checkbox').click();
  await page.getByLabel('Your own tag').fill('Night shift at the ward');
  await page.getByLabel('Your own tag').press('Enter');
  await page.getByLabel('Note', { exact: true }).fill('Sore throat since the flight.');
  await audit(page, 'Tags');
  await control(page, 'Done').click();
  await expect(control(page, 'Tags: Sick, Night shift at the ward')).toBeVisible();
  await audit(page, 'Today, tagged');
});

test('the strip and the calendar open past days, as far as the tier reaches', async ({ page }) => {
  await openOnboarded(page);
  await loadSample(page, 'watch', TODAY);
  await control(page, /^Saturday 9 May, Recovery \d/).click();
  await expect(page.getByRole('heading', { name: 'Sat 9' })).toBeVisible();
  await audit(page, 'A past day');

  await control(page, 'Calendar').click();
  await expect(control(page, 'Tuesday 5 May, needs Pro')).toBeVisible();
  await audit(page, 'Calendar, free');
  await buyPro(page);
  await expect(control(page, /^Sunday 1 March, Recovery/)).toBeAttached();
  await audit(page, 'Calendar');
  await control(page, /^Wednesday 29 April, Recovery/).click();
  await control(page, 'Next day').click();
  await expect(page.getByText(/heavier week than usual/)).toBeVisible();
  await audit(page, 'A day from the calendar');
});

test('nights and workouts that are not the usual kind say what they are', async ({ page }) => {
  await openOnboarded(page);
  for (const [name, text] of [
    ['afternoon-nap', /^Nap, 1h\s30m/],
    ['watch-dies-at-night', /^Only partly tracked/],
    ['two-sleep-trackers', /^Source: /],
  ] as const) {
    await loadCase(page, name);
    await control(page, /^Last night: /).click();
    await expect(page.getByText(text).last()).toBeVisible();
    await audit(page, `Night, ${name}`);
    await back(page);
  }

  await control(page, 'All workouts').click();
  await audit(page, 'Workouts, empty');
  await loadCase(page, 'workout-from-two-apps');
  await audit(page, 'Workouts, with a copy');
  await control(page, /, Copy, /).click();
  await expect(page.getByText(/^It is a copy/)).toBeVisible();
  await audit(page, 'Workout, a copy');
  await back(page);

  await loadCase(page, 'workout-left-running');
  await control(page, /, Capped, \+180 load/).click();
  await expect(page.getByText(/^It looks left running/)).toBeVisible();
  await audit(page, 'Workout, capped');
});
