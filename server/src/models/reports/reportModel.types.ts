import type { SectionTitle } from '@health-trends/core/model';
import type { HostRequest } from './hostMessages';

export type ChatMessage = HostRequest['chat'][number];

export interface ReportModel {
  /** The sections that it is fast enough to word. */
  titles: readonly SectionTitle[];
  write(chat: ChatMessage[], signal: AbortSignal): Promise<string>;
}

/** Text that runs on to this length is cut mid-sentence, and then fails the wording check. */
export const MAX_SECTION_TOKENS = 200;
