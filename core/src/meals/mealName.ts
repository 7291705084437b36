import { stemsOf, withoutState } from '../foods';
import { MAX_NAME_LENGTH } from '../model';

/** The name of a meal that was given none: "Rice", "Rice and Salmon", "Rice, Salmon and 2 more". */
export function mealNameOf(foods: readonly string[]): string {
  const [first = '', second, ...others] = foods.map((food) => withoutState(food.trim())).filter(Boolean);
  if (!second) return first;
  const last = others.length === 1 ? others[0] : `${others.length} more`;
  const whole = others.length === 0 ? `${first} and ${second}` : `${first}, ${second} and ${last}`;
  return (
    [whole, `${first} and ${others.length + 1} more`].find((name) => name.length <= MAX_NAME_LENGTH) ?? first
  );
}

/** A meal's name with the foods that it was given for. */
export interface NamedFoods {
  name: string;
  foods: string[];
}

/** A name made of the foods follows them. Any other stays until it speaks of a food that has gone. */
export function followedName({ name, foods: before }: NamedFoods, foods: readonly string[]): string {
  if (name === '' || name === mealNameOf(before)) return mealNameOf(foods);
  const gone = before.filter((food) => !foods.includes(food));
  if (gone.length === 0) return name;
  const kept = new Set(foods.flatMap(stemsOf));
  const lost = new Set(gone.flatMap(stemsOf).filter((stem) => !kept.has(stem)));
  return stemsOf(name).some((stem) => lost.has(stem)) ? mealNameOf(foods) : name;
}
