import type { Nutrition } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import type { Sql } from './database';

export type FoodElsewhere = Nutrition & { date: LocalDate };

/** Other apps' food in the cached days, newest first. The cache never holds the app's own samples. */
export const latestFoodElsewhere = (sql: Sql, limit: number): Promise<FoodElsewhere[]> =>
  sql.getAllAsync<FoodElsewhere>(
    `SELECT * FROM (
       SELECT date, IFNULL(metrics ->> 'dietKcal', 0) AS kcal, IFNULL(metrics ->> 'protein', 0) AS protein,
         IFNULL(metrics ->> 'carbs', 0) AS carbs, IFNULL(metrics ->> 'fat', 0) AS fat
       FROM days WHERE json_valid(metrics))
     WHERE kcal + protein + carbs + fat > 0 ORDER BY date DESC LIMIT ?`,
    [limit],
  );
