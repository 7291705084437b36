import { generateText } from 'ai';
import type { ModelServer } from '../modelServer';
import { MAX_SECTION_TOKENS, type ReportModel } from './reportModel.types';

export const selfHostedReportModel = (server: ModelServer): ReportModel => ({
  takes: () => true,
  write: (messages, signal) =>
    server(signal, async (settings) => {
      const { text } = await generateText({
        ...settings,
        messages,
        allowSystemInMessages: true,
        maxOutputTokens: MAX_SECTION_TOKENS,
      });
      return text.trim();
    }),
});
