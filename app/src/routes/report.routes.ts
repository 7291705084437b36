export type ReportRoutes = { Report: { id: string } };
