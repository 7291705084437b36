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

export const mealsV3 = ``;
