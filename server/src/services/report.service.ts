import type { ReportAnswer, ReportInputs } from '@health-trends/core/contract';
import type { ReportSection } from '@health-trends/core/model';
import {
  MIN_REPORT_DAYS,
  hasEnoughDays,
  joinParagraphs,
  reportFacts,
  sectionFacts,
  textOf,
  type Passage,
  type SectionFacts,
} from '@health-trends/core/reports';
import { ApiError } from '../apiError';
import { MAX_WAITING_SECTIONS, WORDING_DEADLINE_MS } from '../config/limits';
import type { Models } from '../models/models';
import type { Caller, Ceilings } from './ceiling.service';
import { withDeadline } from './deadline';
import { wordPassage } from './wordPassage';
import { createWorkQueue } from './workQueue';

export function createReportService(models: Models, ceilings: Ceilings) {
  const queue = createWorkQueue(models.concurrency, MAX_WAITING_SECTIONS);

  /** A passage has none if the model is missing, busy, late, failing or wrong: that must not cost the user their report. */
  async function wordingsOf(
    { title, passages }: SectionFacts,
    signal: AbortSignal,
  ): Promise<Map<Passage, string>> {
    const wordings = new Map<Passage, string>();
    const model = models.reports.current();
    const taken = passages.filter(({ statements }) => model?.takes(title, textOf(statements)));
    if (!model || taken.length === 0) return wordings;
    const wordAll = async () => {
      for (const passage of taken) {
        const { text, fault } = await wordPassage(model, passage, signal);
        if (fault === null) wordings.set(passage, text);
      }
    };
    await queue.run(signal, wordAll).catch(() => undefined);
    return wordings;
  }

  async function writeSection(section: SectionFacts, signal: AbortSignal): Promise<ReportSection> {
    const wordings = await wordingsOf(section, signal);
    const paragraphs = section.passages.map((passage) => wordings.get(passage) ?? textOf(passage.statements));
    return {
      title: section.title,
      body: joinParagraphs(...paragraphs, section.caveat),
      writtenBy: wordings.size > 0 ? 'model' : 'facts',
      endsWithCaveat: section.caveat !== '',
    };
  }

  return {
    async write(caller: Caller, inputs: ReportInputs): Promise<ReportAnswer> {
      if (!hasEnoughDays(inputs.days)) {
        throw new ApiError('not_enough_data', `A report needs at least ${MIN_REPORT_DAYS} days with data.`);
      }
      const sections = sectionFacts(reportFacts(inputs));
      return ceilings.spend('reports', caller, () =>
        withDeadline(caller.signal, WORDING_DEADLINE_MS, async (signal) => ({
          sections: await Promise.all(sections.map((section) => writeSection(section, signal))),
        })),
      );
    },
  };
}

export type ReportService = ReturnType<typeof createReportService>;
