export const reportsTablesV1 = `
CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  createdAt INTEGER NOT NULL,
  lastDate TEXT NOT NULL,
  windowDays INTEGER NOT NULL,
  tier TEXT NOT NULL,
  sections TEXT NOT NULL,
  inputsDigest TEXT NOT NULL,
  status TEXT NOT NULL,
  error TEXT
);
`;
