import {
  joinParagraphs,
  wordingFault,
  type SectionFacts,
  type WordingFault,
} from '@health-trends/core/reports';
import { promptFor } from '../models/reports/prompts';
import type { ReportModel } from '../models/reports/reportModel.types';

interface Wording {
  text: string;
  fault: WordingFault | null;
}

/** Stops at the first faulty passage: a section is the model's whole, or not at all. */
export async function wordSection(
  model: ReportModel,
  { passages }: SectionFacts,
  signal: AbortSignal,
): Promise<Wording> {
  let text = '';
  for (const passage of passages) {
    const written = await model.write(promptFor(passage), signal);
    const fault = wordingFault(written, passage);
    text = joinParagraphs(text, written);
    if (fault) return { text, fault };
  }
  return { text, fault: null };
}
