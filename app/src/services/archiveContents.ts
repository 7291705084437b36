import type { Records } from '@/data/archive/savedTables';

/** What a file holds, or what a restore added, in the user's terms. */
export interface ArchiveContents {
  meals: number;
  photos: number;
  ownFoods: number;
  tags: number;
  notes: number;
  reports: number;
}

export const contentsOf = (records: Records, photos: number): ArchiveContents => ({
  meals: records.meals.length,
  photos,
  ownFoods: records.own_foods.length,
  tags: records.day_tags.length,
  notes: records.day_notes.length,
  reports: records.reports.length,
});
