export const phoneZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;
