import type { LogDay, LoggedMeal } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';

export type LogRow = { key: string } & (
  | { kind: 'day'; day: LogDay }
  | { kind: 'meal'; meal: LoggedMeal }
  | { kind: 'elsewhere'; nutrition: Nutrition }
);

export const logRows = (days: readonly LogDay[]): LogRow[] =>
  days.flatMap((day): LogRow[] => [
    { kind: 'day', key: day.date, day },
    ...day.meals.map((meal): LogRow => ({ kind: 'meal', key: meal.id, meal })),
    ...(day.elsewhere
      ? [{ kind: 'elsewhere', key: `${day.date} elsewhere`, nutrition: day.elsewhere } as const]
      : []),
  ]);
