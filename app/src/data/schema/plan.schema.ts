export const planTablesV1 = ``;
