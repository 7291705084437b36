import type { SectionTitle } from '@health-trends/core/model';
import type { HostRequest } from './hostMessages';

export type ChatMessage = HostRequest['chat'][number];

export interface ReportModel {
  /** Whether it is quick and able enough to word this paragraph of a section. */
  takes(title: SectionTitle, paragraph: string): boolean;
  write(chat: ChatMessage[], signal: AbortSignal): Promise<string>;
}

/** Text that runs on to this length is cut mid-sentence, and then fails the wording check. */
export const MAX_SECTION_TOKENS = 200;
