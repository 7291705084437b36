export type ScanRoutes = { Inbox: undefined };
