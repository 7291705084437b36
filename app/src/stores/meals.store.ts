import { mealTimeAt, repeatOf, type LoggedMeal, type Meal, type MealTime } from '@health-trends/core/meals';
import type { Nutrient } from '@health-trends/core/model';
import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import type { Context } from '@/services/context';
import {
  purgeDeletedMeals,
  readLog,
  removeMeal,
  restoreMeal,
  storeMeal,
  type MealLog,
} from '@/services/meals.service';
import { writeBack } from '@/services/writeBack.service';
import { checkPhotoAccess, loadDrafts } from './capture.store';
import { createStore } from './createStore';
import { reloadLoggedMeals, useHealth } from './health.store';
import { context } from './runtime';

const DAYS_PER_PAGE = 21;

interface MealsState extends MealLog {
  dayCount: number;
  didReadFail: boolean;
  /** The nutrients that Health lets the app write. */
  writable: Nutrient[];
}

export const useMeals = createStore<MealsState>({
  days: [],
  hasOlderDays: false,
  strandedMeals: 0,
  dayCount: DAYS_PER_PAGE,
  didReadFail: false,
  writable: [],
});

/** The meals of the days that are loaded, newest first. */
export function useLoadedMeals(): LoggedMeal[] {
  const days = useMeals((state) => state.days);
  return useMemo(() => days.flatMap((day) => day.meals), [days]);
}

async function showLog(app: Context): Promise<void> {
  try {
    useMeals.setState({ ...(await readLog(app, useMeals.getState().dayCount)), didReadFail: false });
  } catch {
    useMeals.setState({ didReadFail: true });
  }
}

export async function loadMeals(): Promise<void> {
  const app = context();
  await Promise.all([showLog(app), loadDrafts(app).catch(() => useMeals.setState({ didReadFail: true }))]);
}

export function showOlderDays(): void {
  const { days, dayCount, hasOlderDays } = useMeals.getState();
  if (!hasOlderDays || days.length < dayCount) return;
  useMeals.setState({ dayCount: dayCount + DAYS_PER_PAGE });
  void showLog(context());
}

export function checkWritable(): Nutrient[] {
  const writable = context().devices.health.writableNutrients();
  useMeals.setState({ writable });
  return writable;
}

/** Resolves to whether Health now matches the log. What is left stays pending for the next try. */
export async function syncMeals(app = context()): Promise<boolean> {
  const isInStep = await writeBack(app).catch(() => false);
  await showLog(app);
  return isInStep;
}

export async function resumeMeals(): Promise<void> {
  const app = context();
  checkWritable();
  await Promise.all([syncMeals(app), checkPhotoAccess()]);
  await purgeDeletedMeals(app);
}

/** Rejects only where nothing was stored. It does not wait for Health. */
async function changeLog(change: (app: Context) => Promise<void>): Promise<void> {
  const app = context();
  await change(app);
  await Promise.allSettled([showLog(app), loadDrafts(app), reloadLoggedMeals()]);
  void syncMeals(app);
}

export const saveMeal = (meal: Meal) => changeLog((app) => storeMeal(app, meal));
export const deleteMeal = (id: string) => changeLog((app) => removeMeal(app, id));
export const undoDelete = (id: string) => changeLog((app) => restoreMeal(app, id));

export const newMealId = (): string => randomUUID();

export function mealTimeNow(): MealTime {
  const { clock } = context().devices;
  return mealTimeAt(clock.now(), clock.calendar());
}

/** Resolves to the new meal's ID. */
export async function logAgain(meal: Meal): Promise<string> {
  const repeat = repeatOf(meal, newMealId(), mealTimeNow(), checkWritable().length > 0);
  await saveMeal(repeat);
  return repeat.id;
}

// Other apps' food arrives with a refresh.
useHealth.subscribe((now, before) => {
  if (now.days !== before.days && now.isRefreshing) void showLog(context());
});
