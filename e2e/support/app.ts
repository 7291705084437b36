import type { Settings } from '@health-trends/core/model';
import { test as base, expect, type Page } from '@playwright/test';
import { resolve } from 'node:path';
import { skipOnboarding } from './skipOnboarding';

export const sharedData = (path: string) => resolve('../shared/data', path);

/** Every test fails on a console error or an uncaught exception. */
export const test = base.extend<{ noConsoleErrors: undefined }>({
  noConsoleErrors: [
    async ({ page }, run) => {
      const errors: string[] = [];
      page.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
      page.on('pageerror', (error) => errors.push(error.message));
      await run(undefined);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

export const control = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page['getByRole']>[0] = 'button',
) => page.getByRole(role, { name, exact: true });

/** Opens Today as someone who has been through onboarding. */
export async function openOnboarded(page: Page, settings: Partial<Settings> = {}): Promise<void> {
  await skipOnboarding(page, settings);
  await page.goto('/');
  await expect(control(page, 'Capture a meal')).toBeVisible();
}
