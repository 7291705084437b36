import { mealTimeAt, repeatOf, type LoggedMeal, type Meal, type MealTime } from '@health-trends/core/meals';
import type { Nutrient } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo } from 'react';
import type { Context } from '@/services/context';
import {
  keepLocal,
  purgeDeletedMeals,
  readLog,
  readMealsOn,
  sendToHealth,
  removeMeal,
  restoreMeal,
  storeMeal,
  type KeptWithMeal,
  type MealLog,
} from '@/services/meals.service';
import { isLeftPending, writeBack } from '@/services/writeBack.service';
import { useHealthAccess } from './access.store';
import { checkPhotoAccess, loadDrafts } from './capture.store';
import { createStore } from './createStore';
import { reloadLoggedMeals, useHealth } from './health.store';
import { loadEdits } from './mealEdits.store';
import { dropHistory } from './mealMemories.store';
import { context as currentContext } from './runtime';

const DAYS_PER_PAGE = 21;

interface MealsState extends MealLog {
  dayCount: number;
  /** Days that were opened by themselves, and may lie beyond the loaded ones. */
  openedDays: Record<LocalDate, LoggedMeal[] | undefined>;
  /** Launch has asked for the Log, which it does only after Today's first frame. */
  wasRead: boolean;
  didReadFail: boolean;
  /** The nutrients that Health lets the app write. */
  writable: Nutrient[];
}

export const useMeals = createStore<MealsState>({
  days: [],
  hasOlderDays: false,
  strandedMeals: 0,
  heldBackMeals: 0,
  unreadableMeals: 0,
  openedDays: {},
  dayCount: DAYS_PER_PAGE,
  wasRead: false,
  didReadFail: false,
  writable: [],
});

/** The meals of the days that are loaded, newest first. */
export function useLoadedMeals(): LoggedMeal[] {
  const days = useMeals((state) => state.days);
  return useMemo(() => days.flatMap((day) => day.meals), [days]);
}

const NO_MEALS: LoggedMeal[] = [];

/** Any date's meals, newest first. Empty while they are being read. */
export function useMealsOn(date: LocalDate): LoggedMeal[] {
  const days = useMeals((state) => state.days);
  const loaded = days.find((day) => day.date === date)?.meals;
  const isBeyondLoaded = useMeals((state) => state.hasOlderDays) && date < (days.at(-1)?.date ?? '');
  useEffect(() => {
    if (!isBeyondLoaded) return;
    readMealsOn(currentContext(), date)
      .then((meals) =>
        useMeals.setState(({ openedDays }) => ({ openedDays: { ...openedDays, [date]: meals } })),
      )
      .catch(() => useMeals.setState({ didReadFail: true }));
  }, [date, days, isBeyondLoaded]);
  const opened = useMeals((state) => state.openedDays[date]);
  return (isBeyondLoaded ? opened : loaded) ?? NO_MEALS;
}

export function loadedMeal(id: string | undefined): LoggedMeal | undefined {
  const { days, openedDays } = useMeals.getState();
  return [...days.map((day) => day.meals), ...Object.values(openedDays)]
    .flat()
    .find((meal) => meal?.id === id);
}

const foodElsewhere = ({ days }: ReturnType<typeof useHealth.getState>) =>
  days.flatMap(({ metrics: { date, foodByApp } }) => (foodByApp.length > 0 ? { date, foodByApp } : []));

async function showLog(context: Context): Promise<void> {
  try {
    useMeals.setState({
      ...(await readLog(context, useMeals.getState().dayCount, foodElsewhere(useHealth.getState()))),
      didReadFail: false,
    });
  } catch {
    useMeals.setState({ didReadFail: true });
  }
}

export async function loadMeals(): Promise<void> {
  const context = currentContext();
  useMeals.setState({ wasRead: true });
  dropHistory();
  await showLog(context);
  await Promise.all([loadDrafts(context), loadEdits(context)]).catch(() =>
    useMeals.setState({ didReadFail: true }),
  );
}

export function showOlderDays(): void {
  const { days, dayCount, hasOlderDays } = useMeals.getState();
  if (!hasOlderDays || days.length < dayCount) return;
  useMeals.setState({ dayCount: dayCount + DAYS_PER_PAGE });
  void showLog(currentContext());
}

export const checkedWritable = (): Nutrient[] => currentContext().devices.health.writableNutrients();

export function checkWritable(): Nutrient[] {
  const writable = checkedWritable();
  useMeals.setState({ writable });
  return writable;
}

/** Resolves to whether Health now matches the log. What is left stays pending for the next try. */
export async function syncMeals(context = currentContext()): Promise<boolean> {
  const isInStep = await writeBack(context).catch(() => false);
  await showLog(context);
  return isInStep;
}

export async function resumeMeals(): Promise<void> {
  const context = currentContext();
  checkWritable();
  await Promise.all([syncMeals(context), checkPhotoAccess()]);
  await purgeDeletedMeals(context);
}

/** Rejects only where nothing was stored. It does not wait for Health. */
async function changeLog(change: (context: Context) => Promise<void>): Promise<void> {
  const context = currentContext();
  await change(context);
  dropHistory();
  await Promise.allSettled([showLog(context), loadDrafts(context), loadEdits(context), reloadLoggedMeals()]);
  void syncMeals(context);
}

export const saveMeal = (meal: Meal, kept?: KeptWithMeal) =>
  changeLog((context) => storeMeal(context, meal, kept));
/** Null stands for every meal that was held back. */
export const saveToHealth = (id: string | null) => changeLog((context) => sendToHealth(context, id));
export const keepMealsLocal = () => changeLog(keepLocal);
export const deleteMeal = (id: string) => changeLog((context) => removeMeal(context, id));
export const undoDelete = (id: string) => changeLog((context) => restoreMeal(context, id));

/** Waits for Health to take a meal that was just saved, and tells whether it would not. */
export const isRefusedByHealth = (id: string): Promise<boolean> =>
  isLeftPending(currentContext(), id).catch(() => true);

export const newMealId = (): string => randomUUID();

export function mealTimeNow(): MealTime {
  const { clock } = currentContext().devices;
  return mealTimeAt(clock.now(), clock.calendar());
}

/** Resolves to the new meal. */
export async function logAgain(meal: Meal): Promise<Meal> {
  const repeat = repeatOf(meal, newMealId(), mealTimeNow(), checkWritable().length > 0);
  await saveMeal(repeat);
  return repeat;
}

// Health's own sheet can allow writing without the app ever leaving the foreground.
useHealthAccess.subscribe(({ unasked }, before) => {
  if (unasked.length < before.unasked.length && useMeals.getState().wasRead) checkWritable();
});

// Other apps' food arrives with a refresh, and changes when an app is switched off.
useHealth.subscribe((now, before) => {
  if (now.days === before.days || !useMeals.getState().wasRead) return;
  if (JSON.stringify(foodElsewhere(now)) !== JSON.stringify(foodElsewhere(before)))
    void showLog(currentContext());
});
