export type SettingsRoutes = { Settings: undefined; Targets: undefined; About: undefined };
