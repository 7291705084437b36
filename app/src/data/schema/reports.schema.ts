export const reportsTablesV1 = ``;
