export const daysTablesV1 = `
CREATE TABLE days (
  date TEXT PRIMARY KEY,
  metrics TEXT NOT NULL,
  synced_at REAL NOT NULL
) WITHOUT ROWID;

CREATE TABLE health_sync (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  synced_at REAL NOT NULL,
  last_heart_rate_at REAL,
  full_read_stamp TEXT
);
`;

/** What is read from Health lives in a second file, attached as `cache`. It can be gone at any launch. */
export const healthCacheTables = `
CREATE TABLE IF NOT EXISTS cache.days (
  date TEXT PRIMARY KEY,
  metrics TEXT NOT NULL,
  synced_at REAL NOT NULL
) WITHOUT ROWID;

CREATE TABLE IF NOT EXISTS cache.health_sync (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  synced_at REAL NOT NULL,
  last_heart_rate_at REAL,
  full_read_stamp TEXT
);
`;

/** Raise it whenever the same samples would give another day, so that every day is read again. */
export const CACHE_VERSION = 1;

/** The newest day was read before it ended, which the first versions did not store. */
export const markCacheOutdated = `
UPDATE cache.health_sync SET full_read_stamp = NULL;
UPDATE cache.days SET metrics = json_insert(metrics, '$.isUnfinished', json('true'))
  WHERE date = (SELECT MAX(date) FROM cache.days) AND json_valid(metrics);
`;

export const daysToCacheV2 = `
INSERT OR REPLACE INTO cache.days (date, metrics, synced_at)
  SELECT date, metrics, synced_at FROM main.days;
INSERT OR REPLACE INTO cache.health_sync (id, synced_at, last_heart_rate_at, full_read_stamp)
  SELECT id, synced_at, last_heart_rate_at, full_read_stamp FROM main.health_sync;
DROP TABLE main.days;
DROP TABLE main.health_sync;
`;

export const daysV3 = `
CREATE TABLE zone_stays (since INTEGER PRIMARY KEY, zone TEXT NOT NULL);
CREATE TABLE left_out_workouts (id TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE muted_food_apps (name TEXT PRIMARY KEY) WITHOUT ROWID;
`;
