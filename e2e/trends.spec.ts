import { expect, type Page } from '@playwright/test';
import { control, openOnboarded, test } from './support/app';
import { audit } from './support/audit';
import { buyPro, loadSample, setNow } from './support/preview';

const TODAY = '2026-05-12T15:00';
const INSIGHTS = [
  'What changed',
  'Recovery patterns',
  'Fuel and training',
  'Load planner',
  'Sleep regularity',
];

const row = (page: Page, title: string) => control(page, new RegExp(`^${title}`));

async function openTrends(page: Page, kind: 'watch' | 'new') {
  await openOnboarded(page);
  await loadSample(page, kind, TODAY);
  await control(page, 'Trends').click();
}

async function visit(page: Page, title: string, state: string) {
  await row(page, title).click();
  await audit(page, `${title}, ${state}`);
  await control(page, 'Back').click();
}

test('a free user reads a week, and any day of it by touch', async ({ page }) => {
  await openTrends(page, 'watch');
  await audit(page, 'Trends, free');
  await control(page, 'How this is calculated: Heart').click();
  await audit(page, 'Method');
  await control(page, 'Close').click();
  await visit(page, 'Sleep score', 'free');

  await row(page, 'Steps').click();
  await expect(page.getByText(/^Today so far ·/)).toBeVisible();
  await page.getByRole('img', { name: /^Steps over 7 days/ }).click({ position: { x: 10, y: 50 } });
  await expect(page.getByText(/^Wed 6 May ·/)).toBeVisible();
  await audit(page, 'Steps, touched');
});

test('a scroll that starts on a chart selects no day, and a sideways drag does', async ({ page }) => {
  await openTrends(page, 'watch');
  await row(page, 'Steps').click();
  const chart = page.getByRole('img', { name: /^Steps over 7 days/ });
  async function dragBy(right: number, down: number) {
    await chart.hover({ position: { x: 10, y: 120 } });
    const { x = 0, y = 0 } = (await chart.boundingBox()) ?? {};
    await page.mouse.down();
    await page.mouse.move(x + 10 + right, y + 120 + down, { steps: 20 });
    await page.mouse.up();
  }
  await dragBy(30, -90);
  await expect(page.getByText(/^Today so far ·/)).toBeVisible();
  await dragBy(55, -10);
  await expect(page.getByText(/^Thu 7 May ·/)).toBeVisible();
});

test('a score’s chart marks a tag, explains the day that is touched, and leads to it', async ({ page }) => {
  await openTrends(page, 'watch');
  await buyPro(page);
  await control(page, 'Today').click();
  await visit(page, 'Training Load', 'detail');
  await visit(page, 'Stress Trend', 'detail');
  await row(page, 'Recovery').click();
  await page.getByRole('img', { name: /^Recovery over 7 days/ }).click({ position: { x: 10, y: 50 } });
  await expect(page.getByText('Wed 6 May', { exact: true })).toBeVisible();
  await control(page, 'Open day, Wednesday 6 May').click();
  await control(page, 'Add a tag').click();
  await control(page, 'Alcohol', 'checkbox').click();
  await control(page, 'Done').click();
  await control(page, 'Back').click();
  await expect(page.getByRole('img', { name: /6 May: \d+, tagged Alcohol/ })).toBeVisible();
  await audit(page, 'Recovery, touched');
  await control(page, '90 days', 'radio').click();
  await audit(page, 'Recovery, 90 days');
  await visit(page, 'Recovery patterns', 'tagged');
});

test('Pro opens long windows and every insight, until it expires', async ({ page }) => {
  await openTrends(page, 'watch');
  await buyPro(page);
  await control(page, '90 days', 'radio').click();
  await expect(row(page, 'Sleep score')).toHaveAccessibleName(/over 90 days/);
  await audit(page, 'Trends, Pro');
  for (const title of ['HRV', 'VO2max', ...INSIGHTS]) await visit(page, title, 'Pro');

  await row(page, 'Load planner').click();
  const slider = page.getByRole('slider');
  await expect(slider).toHaveAttribute('aria-valuenow', '0');
  await slider.hover();
  await page.mouse.down();
  await page.mouse.move(220, (await slider.boundingBox())?.y ?? 0, { steps: 8 });
  await page.mouse.up();
  expect(Number(await slider.getAttribute('aria-valuenow'))).toBeGreaterThan(30);

  await page.evaluate('preview.devices.billing.expire().then(preview.foreground)');
  await expect(page.getByText('This needs Pro')).toBeVisible();
  await audit(page, 'Insight, expired');
  await control(page, 'Back').click();
  await expect(control(page, '7 days', 'radio')).toBeChecked();
});

test('insights say how many days they still need', async ({ page }) => {
  await openTrends(page, 'new');
  await buyPro(page);
  await setNow(page, '2026-05-09T15:00');
  for (const title of INSIGHTS) {
    await row(page, title).click();
    await expect(page.getByText(/Needs (\d+ )?more (day|night)/).first()).toBeVisible();
    await audit(page, `${title}, too few days`);
    await control(page, 'Back').click();
  }
});
