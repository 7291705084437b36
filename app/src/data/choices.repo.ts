import type { Choices } from '@health-trends/core/days';
import type { Sql } from './database';

export type ChoiceLists = Record<keyof Choices, readonly string[]>;

const PLACES = {
  leftOutWorkouts: { table: 'left_out_workouts', column: 'id' },
  mutedFoodApps: { table: 'muted_food_apps', column: 'name' },
} as const;

export async function selectChoices(sql: Sql): Promise<ChoiceLists> {
  const rows = await sql.getAllAsync<{ list: keyof Choices; key: string }>(
    `SELECT 'leftOutWorkouts' AS list, id AS key FROM left_out_workouts
     UNION ALL SELECT 'mutedFoodApps', name FROM muted_food_apps`,
  );
  const keysOf = (list: keyof Choices) => rows.filter((row) => row.list === list).map(({ key }) => key);
  return { leftOutWorkouts: keysOf('leftOutWorkouts'), mutedFoodApps: keysOf('mutedFoodApps') };
}

export async function setChoice(
  sql: Sql,
  list: keyof Choices,
  key: string,
  isListed: boolean,
): Promise<void> {
  const { table, column } = PLACES[list];
  await sql.runAsync(
    isListed
      ? `INSERT OR IGNORE INTO ${table} (${column}) VALUES (?)`
      : `DELETE FROM ${table} WHERE ${column} = ?`,
    [key],
  );
}
