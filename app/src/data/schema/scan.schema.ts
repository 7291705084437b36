export const scanTablesV1 = ``;
