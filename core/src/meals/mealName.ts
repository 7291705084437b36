import { MAX_NAME_LENGTH } from '../model';

type Named = { name: string };

/** The name of a meal that was given none: "Rice", "Rice and Salmon", "Rice, Salmon and 2 more". */
export function mealNameOf(items: readonly Named[]): string {
  const [first = '', second, ...others] = items.map(({ name }) => name.trim()).filter(Boolean);
  if (!second) return first;
  const last = others.length === 1 ? others[0] : `${others.length} more`;
  const whole = others.length === 0 ? `${first} and ${second}` : `${first}, ${second} and ${last}`;
  return (
    [whole, `${first} and ${others.length + 1} more`].find((name) => name.length <= MAX_NAME_LENGTH) ?? first
  );
}

/** Whether a meal's name speaks of a food that is no longer in it. */
export function namesMissingFood(name: string, before: readonly Named[], after: readonly Named[]): boolean {
  const gone = before.filter((item) => item.name && !after.some((kept) => kept.name === item.name));
  return gone.some((item) => name.toLowerCase().includes(item.name.toLowerCase()));
}
