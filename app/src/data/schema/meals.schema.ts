export const mealsTablesV1 = ``;
