import type { ItemForm } from './itemForm';
import type { MealIdentity } from './meal';
import type { MealForm } from './mealForm';
import type { NamedFoods } from './mealName';

/** Review's form as it stands. It is kept while it has unsaved changes, so that a kill loses none. */
export interface MealEdit {
  identity: MealIdentity;
  details: MealForm;
  items: ItemForm[];
  /** What the name follows until the user types one. */
  named: NamedFoods;
  /** The photo's estimate that `items` started from. */
  estimated: ItemForm[];
  /** The user has turned down what their earlier meals suggest. */
  isPlain: boolean;
  /** Words of a typed line that became no food. */
  unplaced: string[];
}
