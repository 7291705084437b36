export const planTablesV1 = `
  CREATE TABLE plan_uses (
    date TEXT NOT NULL,
    counter TEXT NOT NULL,
    count INTEGER NOT NULL,
    PRIMARY KEY (date, counter)
  ) WITHOUT ROWID;

  CREATE TABLE plan_values (
    name TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) WITHOUT ROWID;
`;

/** What "Delete all app data" keeps. Every other table is emptied. */
export const PLAN_TABLES = ['plan_uses', 'plan_values'];
