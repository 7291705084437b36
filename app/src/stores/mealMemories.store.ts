import type { EarlierMeal } from '@health-trends/core/meals';
import { useEffect } from 'react';
import { readEarlierMeals } from '@/services/meals.service';
import { createStore } from './createStore';
import { context } from './runtime';

const useMemories = createStore<{ history: EarlierMeal[] | null }>({ history: null });

/** For when the log has changed. */
export const dropHistory = (): void => useMemories.setState({ history: null });

/** The meals that an estimate learns from, read when a photo first needs them. Null until then. */
export function useHistory(isNeeded = true): EarlierMeal[] | null {
  const history = useMemories((state) => state.history);
  useEffect(() => {
    if (history || !isNeeded) return;
    // The plain estimate needs none.
    void readEarlierMeals(context())
      .catch(() => [])
      .then((read) => useMemories.setState({ history: read }));
  }, [history, isNeeded]);
  return history;
}
