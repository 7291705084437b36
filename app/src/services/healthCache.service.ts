import type { DailyMetrics, LoggedDay } from '@health-trends/core/model';
import { rangeEnding, type LocalDate } from '@health-trends/core/time';
import { healthSync, latestDays } from '@/data/days.repo';
import { loggedDays } from '@/data/meals.repo';
import type { Context } from './context';
import { CACHED_DAYS } from './refresh.service';

/** Health's days: the cached span's, and before them the one with an older VO2max. */
export const cachedDays = ({ db }: Context, today: LocalDate): Promise<DailyMetrics[]> =>
  db.read((sql) => latestDays(sql, today, CACHED_DAYS + 1));

export const cachedSync = ({ db }: Context) => db.read(healthSync);

export const cachedMealDays = ({ db }: Context, today: LocalDate): Promise<LoggedDay[]> =>
  db.read((sql) => loggedDays(sql, rangeEnding(today, CACHED_DAYS)));
