import type { WindowDays } from '@health-trends/core/model';
import { useDeferredValue } from 'react';
import { useRootNavigation } from '@/routes';
import { useWindow } from '@/stores/window.store';

/** The chosen window. A change reaches the top of the screen in front at once, and all else after that. */
export function useWindows(): Record<'top' | 'below', WindowDays> {
  const chosen = useWindow();
  const below = useDeferredValue(chosen);
  return { top: useRootNavigation().isFocused() ? chosen : below, below };
}
