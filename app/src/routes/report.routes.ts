export type ReportRoutes = { Report: { id: string }; Inbox: undefined };
