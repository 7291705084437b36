export const daysTablesV1 = ``;
