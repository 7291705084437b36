import * as z from 'zod';
import type { MealEntry, MealType } from '../model';
import { DAY_MS, MINUTE_MS, dayNumber, type Calendar, type Instant, type LocalDate } from '../time';

/** An instant, with what the clock on the wall said where the meal was eaten. */
export type MealTime = Pick<MealEntry, 'takenAt' | 'date' | 'minute'>;

const wallClockOf = (date: LocalDate, minute: number) => dayNumber(date) * DAY_MS + minute * MINUTE_MS;

export const mealTimeAt = (takenAt: Instant, calendar: Calendar): MealTime => ({
  takenAt,
  date: calendar.dateOf(takenAt),
  minute: calendar.minuteOf(takenAt),
});

/** A meal eaten in another time zone is moved on that zone's clock. */
export function movedTo(time: MealTime, date: LocalDate, minute: number, calendar: Calendar): MealTime {
  const here = mealTimeAt(time.takenAt, calendar);
  if (here.date === time.date && here.minute === time.minute) {
    return mealTimeAt(calendar.instantAt(date, minute), calendar);
  }
  const shift = wallClockOf(date, minute) - wallClockOf(time.date, time.minute);
  return { takenAt: time.takenAt + shift, date, minute };
}

const exifSchema = z.object({
  DateTimeOriginal: z
    .string()
    .transform((text) => text.replace(/^(\d{4}):(\d\d):(\d\d) /, '$1-$2-$3T'))
    .pipe(z.iso.datetime({ local: true })),
  OffsetTimeOriginal: z
    .string()
    .regex(/^[+-](0\d|1[0-4]):[0-5]\d$/)
    .optional()
    .catch(undefined),
});

/** When a photo was taken. One that does not say, or that lies in the future, counts as taken now. */
export function photoTime(exif: unknown, now: Instant, calendar: Calendar): MealTime {
  const tags = exifSchema.safeParse(exif).data;
  if (!tags) return mealTimeAt(now, calendar);
  const { DateTimeOriginal: stamp, OffsetTimeOriginal: offset } = tags;
  const date = stamp.slice(0, 10);
  const minute = Number(stamp.slice(11, 13)) * 60 + Number(stamp.slice(14, 16));
  const takenAt = offset ? Date.parse(`${stamp.slice(0, 16)}:00${offset}`) : calendar.instantAt(date, minute);
  return takenAt > 0 && takenAt <= now ? { takenAt, date, minute } : mealTimeAt(now, calendar);
}

const MEAL_HOURS: [MealType, from: number, until: number][] = [
  ['breakfast', 4, 11],
  ['lunch', 11, 15],
  ['dinner', 17, 22],
];

const DAY_MINUTES = DAY_MS / MINUTE_MS;

export function mealTypeAt(minute: number): MealType {
  // A flight can make a date's minutes run past either of its ends.
  const hour = ((minute + DAY_MINUTES) % DAY_MINUTES) / 60;
  return MEAL_HOURS.find(([, from, until]) => hour >= from && hour < until)?.[0] ?? 'snack';
}

/** The type of a meal that the user has given none, after its time has moved. A late dinner is still dinner. */
export function typeAfterMove(type: MealType, minute: number): MealType {
  const suggested = mealTypeAt(minute);
  const [, from = 0, until = 0] = MEAL_HOURS.find(([named]) => named === type) ?? [];
  const isNear = minute >= (from - 2) * 60 && minute < (until + 2) * 60;
  return suggested === 'snack' && type !== 'snack' && isNear ? type : suggested;
}
