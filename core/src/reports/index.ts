export { replaceClaims } from './claims';
export { MIN_REPORT_DAYS, hasEnoughDays, toReportDays } from './reportDays';
