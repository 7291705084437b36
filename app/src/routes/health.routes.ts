export type HealthRoutes = { MetricDetail: { metric: string } };
