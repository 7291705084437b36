export type PlanRoutes = { Settings: undefined; Paywall: undefined };
