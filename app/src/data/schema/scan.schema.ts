export const scanTablesV1 = `
CREATE TABLE scan_candidates (
  assetId TEXT PRIMARY KEY,
  takenAt INTEGER NOT NULL,
  verdict TEXT NOT NULL,
  dismissed INTEGER NOT NULL DEFAULT 0,
  failures INTEGER NOT NULL DEFAULT 0
);
CREATE INDEX scan_candidates_open ON scan_candidates (verdict, dismissed, takenAt);
CREATE TABLE scan_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  switchedOnAt INTEGER NOT NULL,
  searchedAt INTEGER NOT NULL
);
`;

export const scanV3 = `
ALTER TABLE scan_state ADD COLUMN allowedUntil REAL NOT NULL DEFAULT 0;
UPDATE scan_state SET allowedUntil = IFNULL((
  SELECT json ->> 'expiresAt' FROM plan_values
  WHERE name = 'entitlement' AND CASE WHEN json_valid(json) THEN json ->> 'isPro' END), 0);
`;
