export type MealRoutes = {
  /** With a draft's ID it opens on that photo. */
  Capture: { draftId: string; shouldAnalyse?: boolean } | undefined;
  /** Edits a meal, finishes a draft, or starts from a copy of a meal. With none of them, a manual entry. */
  Review: { mealId?: string; draftId?: string; copyOfId?: string } | undefined;
};
