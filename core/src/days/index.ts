export { buildDays, readingSpan } from './buildDays';
export { dayGrid, type GridDay } from './dayGrid';
export { hasData } from './hasData';
export { rarerHrvTiming } from './hrvTiming';
export { withLoggedMeals } from './loggedMeals';
export { distinctSources } from './sources';
export { uncoveredLength, uncoveredShare, union, type Span } from './spans';
