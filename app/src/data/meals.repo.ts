import type { LoggedDay } from '@health-trends/core/model';
import type { DateRange } from '@health-trends/core/time';
import type { Sql } from './database';

/** The log's sums for each date of the range that has a meal, oldest first. */
export const loggedDays = (sql: Sql, { first, last }: DateRange): Promise<LoggedDay[]> =>
  sql.getAllAsync<LoggedDay>(
    `SELECT date, ROUND(SUM(totalKcal), 2) AS kcal, ROUND(SUM(protein), 2) AS protein,
       ROUND(SUM(carbs), 2) AS carbs, ROUND(SUM(fat), 2) AS fat, MAX(minute) AS lastMealMinute
     FROM meals WHERE deletedAt IS NULL AND date BETWEEN ? AND ? GROUP BY date ORDER BY date`,
    [first, last],
  );
