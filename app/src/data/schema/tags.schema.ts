export const tagsV3 = `
CREATE TABLE day_tags (
  date TEXT NOT NULL,
  tag TEXT NOT NULL,
  PRIMARY KEY (date, tag)
);
CREATE TABLE day_notes (
  date TEXT PRIMARY KEY,
  note TEXT NOT NULL
);
`;
