import { wordingFault, type Passage, type WordingFault } from '@health-trends/core/reports';
import { promptFor } from '../models/reports/prompts';
import type { ReportModel } from '../models/reports/reportModel.types';

interface Wording {
  text: string;
  fault: WordingFault | null;
}

export async function wordPassage(
  model: ReportModel,
  passage: Passage,
  signal: AbortSignal,
): Promise<Wording> {
  const text = await model.write(promptFor(passage), signal);
  return { text, fault: wordingFault(text, passage) };
}
