export const mealsTablesV1 = `
CREATE TABLE meals (
  id TEXT PRIMARY KEY,
  takenAt INTEGER NOT NULL,
  date TEXT NOT NULL,
  minute INTEGER NOT NULL,
  mealType TEXT NOT NULL,
  name TEXT NOT NULL,
  note TEXT NOT NULL,
  photoUri TEXT,
  items TEXT NOT NULL,
  totalKcal REAL NOT NULL,
  protein REAL NOT NULL,
  carbs REAL NOT NULL,
  fat REAL NOT NULL,
  origin TEXT NOT NULL,
  aiConfidence REAL,
  updatedAt INTEGER NOT NULL,
  -- A deleted meal stays while it can be undone, and until Health has let go of it.
  deletedAt INTEGER,
  isForHealth INTEGER NOT NULL,
  -- The stored intent: Health may differ from this row until a replay clears the flag.
  isHealthPending INTEGER NOT NULL,
  -- Raised by every change and every attempt.
  healthVersion INTEGER NOT NULL DEFAULT 0,
  -- The nutrients of which Health may hold a sample.
  healthNutrients TEXT NOT NULL DEFAULT '[]',
  healthSync TEXT NOT NULL DEFAULT 'local',
  healthSampleIds TEXT NOT NULL DEFAULT '[]'
);
CREATE INDEX meals_by_time ON meals (date, minute) WHERE deletedAt IS NULL;
CREATE INDEX meals_deleted ON meals (deletedAt) WHERE deletedAt IS NOT NULL;
CREATE INDEX meals_by_photo ON meals (photoUri) WHERE photoUri IS NOT NULL;
CREATE INDEX meals_partial ON meals (id) WHERE healthSync = 'saved' AND json_array_length(healthNutrients) < 4;
CREATE INDEX meals_pending ON meals (id) WHERE isHealthPending;

-- A photo that is not a meal yet. It becomes one under the same ID.
CREATE TABLE meal_drafts (
  id TEXT PRIMARY KEY,
  takenAt INTEGER NOT NULL,
  date TEXT NOT NULL,
  minute INTEGER NOT NULL,
  note TEXT NOT NULL,
  photoUri TEXT NOT NULL,
  origin TEXT NOT NULL,
  analysis TEXT
);
`;

export const mealsV3 = `
-- The photo's ID in the library, so that auto-scan does not offer it again.
ALTER TABLE meals ADD COLUMN assetId TEXT;
ALTER TABLE meal_drafts ADD COLUMN assetId TEXT;
CREATE INDEX meals_by_asset ON meals (assetId) WHERE assetId IS NOT NULL;

-- Local only because Health allowed no writes, as is likely of all meals before the first one for Health.
ALTER TABLE meals ADD COLUMN isHeldBack INTEGER NOT NULL DEFAULT 0;
UPDATE meals SET isHeldBack = 1
  WHERE NOT isForHealth AND updatedAt < (SELECT IFNULL(MIN(updatedAt), 9e15) FROM meals WHERE isForHealth);
CREATE INDEX meals_held_back ON meals (id) WHERE isHeldBack AND deletedAt IS NULL;

-- The server applied these notes, so the phone must not apply them again.
ALTER TABLE meal_drafts ADD COLUMN isNoteInAnalysis INTEGER NOT NULL DEFAULT 0;
UPDATE meal_drafts SET isNoteInAnalysis = 1 WHERE analysis IS NOT NULL AND note <> '';

-- What a saved meal's photo looked like, and what was estimated from it.
CREATE TABLE meal_memories (
  mealId TEXT PRIMARY KEY,
  model TEXT NOT NULL,
  fingerprint TEXT NOT NULL,
  estimate TEXT NOT NULL
);
CREATE TRIGGER forget_purged_meal AFTER DELETE ON meals
  BEGIN DELETE FROM meal_memories WHERE mealId = old.id; END;

-- Foods from their labels, recipes and favourite meals.
CREATE TABLE own_foods (
  id TEXT PRIMARY KEY,
  kind TEXT NOT NULL,
  name TEXT NOT NULL,
  details TEXT NOT NULL,
  updatedAt INTEGER NOT NULL
);

-- Review's form while it has unsaved changes, under the meal's ID.
CREATE TABLE meal_edits (
  id TEXT PRIMARY KEY,
  form TEXT NOT NULL
);
`;
