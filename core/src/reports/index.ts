export { replaceClaims } from './claims';
export { reportFacts } from './facts';
export { MIN_REPORT_DAYS, hasEnoughDays, toReportDays } from './reportDays';
export { joinParagraphs, sectionFacts, type Passage, type SectionFacts, type SectionTitle } from './sections';
export { textOf } from './statements';
export { wordingFault, type WordingFault } from './wordingCheck';
