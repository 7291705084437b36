import { daysTablesV1, daysToCacheV2, daysV3 } from './schema/days.schema';
import { eraseV3 } from './schema/erase.schema';
import { mealsTablesV1, mealsV3 } from './schema/meals.schema';
import { planTablesV1 } from './schema/plan.schema';
import { reportsTablesV1 } from './schema/reports.schema';
import { scanTablesV1, scanV3 } from './schema/scan.schema';
import { tagsV3 } from './schema/tags.schema';

/** Entry n takes the database from version n to n + 1. A released entry never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  daysTablesV1 + mealsTablesV1 + planTablesV1 + reportsTablesV1 + scanTablesV1,
  daysToCacheV2,
  daysV3 + eraseV3 + mealsV3 + scanV3 + tagsV3,
];
