import type { WindowDays } from '@health-trends/core/model';
import { allowedWindow } from '@health-trends/core/plan';
import { useDeferredValue } from 'react';
import { whenAllowed, type PaywallOpener } from './paywall.store';
import { useTier } from './plan.store';
import { updateSettings, useSettings } from './settings.store';

/** The window of every trend. Whatever was chosen while Pro, it is one that the tier allows. */
export const useWindow = (): WindowDays =>
  allowedWindow(
    useSettings((settings) => settings.windowDays),
    useTier(),
  );

/** `useWindow` for a screen. A change reaches the top of the one in front at once, and all else after that. */
export function useWindows(screen: { isFocused(): boolean }): Record<'top' | 'below', WindowDays> {
  const chosen = useWindow();
  const below = useDeferredValue(chosen);
  return { top: screen.isFocused() ? chosen : below, below };
}

/** A locked window opens the Paywall, and is chosen after a purchase. */
export const chooseWindow = (navigation: PaywallOpener, chosen: WindowDays): void =>
  whenAllowed(navigation, chosen, () => updateSettings({ windowDays: chosen }));
