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
