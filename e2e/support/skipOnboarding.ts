import type { Settings } from '@health-trends/core/model';
import type { Page } from '@playwright/test';

/** The page will open as someone who has been through onboarding. Later changes of the settings survive a reload. */
export async function skipOnboarding(page: Page, settings: Partial<Settings> = {}): Promise<void> {
  const state = { disclaimerAccepted: true, onboarded: true, ...settings };
  await page.addInitScript(
    (value) => localStorage.setItem('settings', localStorage.getItem('settings') ?? value),
    JSON.stringify({ version: 1, state }),
  );
}
