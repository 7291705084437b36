export { chartOf } from './charts';
export { replaceClaims } from './claims';
export { MIN_REPORT_DAYS, countDaysWithData, hasEnoughDays, reportFacts } from './facts';
export { toReportInputs, usualSpanOf } from './reportInputs';
export { joinParagraphs, sectionFacts, type Passage, type SectionFacts } from './sections';
export { textOf } from './statements';
export { wordingFault, type WordingFault } from './wordingCheck';
