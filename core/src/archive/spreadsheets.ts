import Papa from 'papaparse';
import type { Meal } from '../meals';
import { roundTo } from '../numbers';
import type { ScoredDay } from '../scores';
import type { TagsByDate } from '../tags';
import type { LocalDate } from '../time';

type Cell = string | number | null | undefined;
type Columns<Item> = Record<string, (item: Item) => Cell>;

/** Without it, Excel reads UTF-8 as another encoding. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run. The library's own pattern misses text of several lines. */
const FORMULA = /^\s*[=+\-@]|^[\t\r]/;

function csvOf<Item>(columns: Columns<Item>, items: readonly Item[]): string {
  const getters = Object.values(columns);
  const rounded = (cell: Cell) => (typeof cell === 'number' ? roundTo(cell, 2) : cell);
  const rows = items.map((item) => getters.map((get) => rounded(get(item))));
  return `${BYTE_ORDER_MARK}${Papa.unparse([Object.keys(columns), ...rows], { escapeFormulae: FORMULA })}\r\n`;
}

function clockTime(minute: number): string {
  const inDay = (Math.floor(minute) + 1440) % 1440;
  return [Math.floor(inDay / 60), inDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

const MEAL_COLUMNS: Columns<Meal> = {
  Date: (meal) => meal.date,
  Time: (meal) => clockTime(meal.minute),
  Meal: (meal) => meal.mealType,
  Name: (meal) => meal.name,
  'Energy (kcal)': (meal) => meal.totalKcal,
  'Protein (g)': (meal) => meal.protein,
  'Carbs (g)': (meal) => meal.carbs,
  'Fat (g)': (meal) => meal.fat,
  Foods: (meal) =>
    meal.items.map(({ name, grams }) => (grams > 0 ? `${name} (${roundTo(grams, 1)} g)` : name)).join('; '),
  Note: (meal) => meal.note,
  Photo: (meal) => meal.photoUri,
};

/** Oldest first. */
export const mealsCsv = (meals: readonly Meal[]): string =>
  csvOf(
    MEAL_COLUMNS,
    [...meals].sort((a, b) => a.takenAt - b.takenAt),
  );

const DAY_COLUMNS: Columns<ScoredDay> = {
  Recovery: ({ derived }) => derived.recovery,
  'Training load ratio': ({ shownLoad }) => shownLoad.ratio,
  'Stress index': ({ derived }) => derived.stressIndex,
  'Stress trend': ({ derived }) => (derived.stressTrend === 'unknown' ? null : derived.stressTrend),
  'Activity score': ({ derived }) => derived.activityScore,
  'Heart score': ({ derived }) => derived.heartScore,
  'Sleep score': ({ derived }) => derived.sleepScore,
  'Nutrition score': ({ derived }) => derived.nutritionScore,
  Steps: ({ metrics }) => metrics.steps,
  'Active energy (kcal)': ({ metrics }) => metrics.activeKcal,
  'Workouts (min)': ({ metrics }) => metrics.workoutMinutes,
  'Resting heart rate (bpm)': ({ metrics }) => metrics.restingHr,
  'HRV (ms)': ({ metrics }) => metrics.hrvMs,
  'VO2max (ml/kg/min)': ({ metrics }) => metrics.vo2max,
  'Sleep (min)': ({ metrics }) => metrics.sleepMinutes,
  'In bed (min)': ({ metrics }) => metrics.inBedMinutes,
  'Deep sleep (min)': ({ metrics }) => metrics.deepMinutes,
  'Sleep efficiency (%)': ({ metrics }) => metrics.sleepEfficiency && metrics.sleepEfficiency * 100,
  'Food (kcal)': ({ metrics }) => metrics.dietKcal,
  'Protein (g)': ({ metrics }) => metrics.protein,
  'Carbs (g)': ({ metrics }) => metrics.carbs,
  'Fat (g)': ({ metrics }) => metrics.fat,
  Unfinished: (day) => (day.isUnfinished ? 'yes' : null),
};

export interface Diary {
  days: readonly ScoredDay[];
  tags: TagsByDate;
  notes: ReadonlyMap<LocalDate, string>;
}

/** A row for each date that has figures, a tag or a note. What is unknown is empty. */
export function daysCsv({ days, tags, notes }: Diary): string {
  const byDate = new Map(days.map((day) => [day.date, day]));
  const columns: Columns<LocalDate> = { Date: (date) => date };
  for (const [title, get] of Object.entries(DAY_COLUMNS)) {
    columns[title] = (date) => {
      const day = byDate.get(date);
      return day && get(day);
    };
  }
  columns.Tags = (date) => tags.get(date)?.join('; ');
  columns.Note = (date) => notes.get(date);
  return csvOf(columns, [...new Set([...byDate.keys(), ...tags.keys(), ...notes.keys()])].sort());
}
