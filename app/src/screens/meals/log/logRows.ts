import type { FoodElsewhere, LogDay, LoggedMeal, UnreadableMeal } from '@health-trends/core/meals';

export type LogRow = { key: string } & (
  | { kind: 'day'; day: LogDay }
  | { kind: 'meal'; meal: LoggedMeal }
  | { kind: 'unreadable'; meal: UnreadableMeal }
  | { kind: 'elsewhere'; food: FoodElsewhere }
);

export const logRows = (days: readonly LogDay[]): LogRow[] =>
  days.flatMap((day): LogRow[] => [
    { kind: 'day', key: day.date, day },
    ...day.meals.map((meal): LogRow => ({ kind: 'meal', key: meal.id, meal })),
    ...day.unreadable.map((meal): LogRow => ({ kind: 'unreadable', key: meal.id, meal })),
    ...day.elsewhere.map((food): LogRow => ({ kind: 'elsewhere', key: `${day.date} ${food.app}`, food })),
  ]);
