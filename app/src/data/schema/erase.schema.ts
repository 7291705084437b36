/** The part of an erase that lies outside the database, stored until it is done. */
export const eraseV3 = `
CREATE TABLE erase_order (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  installId TEXT NOT NULL,
  removesHealthSamples INTEGER NOT NULL
);
INSERT OR IGNORE INTO erase_order
  SELECT 1, json ->> 'installId', json ->> 'removesHealthSamples' FROM plan_values
  WHERE name = 'eraseOrder' AND CASE WHEN json_valid(json) THEN json ->> 'installId' END IS NOT NULL;
DELETE FROM plan_values WHERE name = 'eraseOrder';
`;
