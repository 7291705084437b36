import { useEffect } from 'react';
import type { TabRoutes } from '@/routes';

const AFTER_ENTRANCE_MS = 400;
const HIDDEN_TABS = ['Trends', 'Log', 'Reports'] as const;

/** Draws the other tabs out of sight while the user reads Today, so that opening one is only a switch. */
export function useWarmTabs(navigation: { preload(name: keyof TabRoutes): void }): void {
  useEffect(() => {
    const timers = HIDDEN_TABS.map((name, index) =>
      setTimeout(() => navigation.preload(name), AFTER_ENTRANCE_MS * (index + 1)),
    );
    return () => timers.forEach(clearTimeout);
  }, [navigation]);
}
