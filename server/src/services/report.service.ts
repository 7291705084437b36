import type { ReportAnswer, ReportRequest } from '@health-trends/core/contract';
import type { ReportSection } from '@health-trends/core/model';
import {
  MIN_REPORT_DAYS,
  hasEnoughDays,
  joinParagraphs,
  reportFacts,
  sectionFacts,
  type SectionFacts,
} from '@health-trends/core/reports';
import { ApiError } from '../apiError';
import { MAX_WAITING_SECTIONS, WORDING_DEADLINE_MS } from '../config/limits';
import type { Models } from '../models/models';
import type { Caller, Ceilings } from './ceiling.service';
import { withDeadline } from './deadline';
import { wordSection } from './wordSection';
import { createWorkQueue } from './workQueue';

export function createReportService(models: Models, ceilings: Ceilings) {
  const queue = createWorkQueue(models.concurrency, MAX_WAITING_SECTIONS);

  /** Null if the model is missing, busy, late, failing or wrong: none of these may cost the user their report. */
  async function wordingOf(section: SectionFacts, signal: AbortSignal): Promise<string | null> {
    const model = models.reports.current();
    if (!model?.titles.includes(section.title) || section.passages.length === 0) return null;
    const word = async () => {
      const { text, fault } = await wordSection(model, section, signal);
      return fault === null ? text : null;
    };
    return queue.run(signal, word).catch(() => null);
  }

  async function writeSection(section: SectionFacts, signal: AbortSignal): Promise<ReportSection> {
    const wording = await wordingOf(section, signal);
    return {
      title: section.title,
      body: joinParagraphs(wording ?? section.text, section.caveat),
      writtenBy: wording === null ? 'facts' : 'model',
    };
  }

  return {
    async write(caller: Caller, { days, windowDays }: ReportRequest): Promise<ReportAnswer> {
      if (!hasEnoughDays(days)) {
        throw new ApiError('not_enough_data', `A report needs at least ${MIN_REPORT_DAYS} days with data.`);
      }
      const sections = sectionFacts(reportFacts(days, windowDays));
      return ceilings.spend('reports', caller, () =>
        withDeadline(caller.signal, WORDING_DEADLINE_MS, async (signal) => ({
          sections: await Promise.all(sections.map((section) => writeSection(section, signal))),
        })),
      );
    },
  };
}

export type ReportService = ReturnType<typeof createReportService>;
