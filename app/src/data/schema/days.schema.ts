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

export const daysToCacheV2 = `
INSERT OR REPLACE INTO cache.days (date, metrics, synced_at)
  SELECT date, metrics, synced_at FROM main.days;
INSERT OR REPLACE INTO cache.health_sync (id, synced_at, last_heart_rate_at, full_read_stamp)
  SELECT id, synced_at, last_heart_rate_at, full_read_stamp FROM main.health_sync;
DROP TABLE main.days;
DROP TABLE main.health_sync;
`;

export const daysV3 = ``;
