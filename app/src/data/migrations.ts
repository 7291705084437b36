import { daysTablesV1, daysToCacheV2 } from './schema/days.schema';
import { mealsTablesV1 } from './schema/meals.schema';
import { planTablesV1 } from './schema/plan.schema';
import { reportsTablesV1 } from './schema/reports.schema';
import { scanTablesV1 } from './schema/scan.schema';

/** Entry n takes the database from version n to n + 1. A released entry never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  daysTablesV1 + mealsTablesV1 + planTablesV1 + reportsTablesV1 + scanTablesV1,
  daysToCacheV2,
];
