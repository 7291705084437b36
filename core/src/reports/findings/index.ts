import type { ReportFacts } from '../facts';
import { changeFindings } from './changes';
import type { Finding } from './finding';
import { raisedHeartRateFindings } from './raisedHeartRate';
import { recoveryFindings } from './recovery';
import { shortNightFindings } from './shortNights';
import { foodTargetFindings, stepFindings } from './targets';
import { trainingFindings } from './training';

export type { Finding };

const FINDERS = [
  trainingFindings,
  recoveryFindings,
  raisedHeartRateFindings,
  shortNightFindings,
  changeFindings,
  foodTargetFindings,
  stepFindings,
];

/** What stood out, the most striking first. */
export const rankFindings = (report: ReportFacts): Finding[] =>
  FINDERS.flatMap((find) => find(report)).sort((a, b) => b.weight - a.weight);
