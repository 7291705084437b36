import type { DailyMetrics, LoggedDay } from '@health-trends/core/model';
import type { DateRange } from '@health-trends/core/time';
import { healthSync, selectDays } from '@/data/days.repo';
import { loggedDays } from '@/data/meals.repo';
import type { Context } from './context';

export const cachedDays = ({ db }: Context, range: DateRange): Promise<DailyMetrics[]> =>
  db.read((sql) => selectDays(sql, range));

export const cachedSync = ({ db }: Context) => db.read(healthSync);

export const cachedMealDays = ({ db }: Context, range: DateRange): Promise<LoggedDay[]> =>
  db.read((sql) => loggedDays(sql, range));
