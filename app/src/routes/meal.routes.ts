import type { OwnFood } from '@health-trends/core/meals';

export type MealRoutes = {
  /** With a draft's ID it opens on that photo. */
  Capture: { draftId: string; shouldAnalyse?: boolean } | undefined;
  /** Edits a meal or its unsaved changes, finishes a draft, or starts from a copy of a meal. With none of them, a manual entry. */
  Review: { mealId?: string; draftId?: string; copyOfId?: string } | undefined;
  MyFoods: undefined;
  /** Edits one of the user's own foods, or starts a new one. */
  OwnFood: { kind: OwnFood['kind']; id?: string; name?: string };
};
