export { buildDays, readingSpan } from './buildDays';
export { hasData } from './hasData';
export { withLoggedMeals } from './loggedMeals';
export { distinctSources } from './sources';
export type { Span } from './spans';
