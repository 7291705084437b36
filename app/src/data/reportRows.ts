import { REPORT_CHART_METRICS, WINDOWS, type Report } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import * as z from 'zod';

export interface StoredReport extends Report {
  /** The window's last date, wherever the phone travels later. */
  lastDate: LocalDate;
}

const chartSchema = z.object({
  metric: z.enum(REPORT_CHART_METRICS),
  values: z.array(z.number().nullable()).max(Math.max(...WINDOWS)),
  leftOut: z.array(z.int()),
  guide: z.object({ kind: z.enum(['usual', 'target']), value: z.number() }).nullable(),
});

/** What any release has stored. It is apart from the API's schema, which may grow stricter. */
export const storedReportSchema: z.ZodType<StoredReport> = z.object({
  id: z.string().min(1),
  createdAt: z.number(),
  lastDate: z.iso.date(),
  windowDays: z.literal(WINDOWS),
  tier: z.enum(['free', 'pro']),
  sections: z.array(
    z.object({
      title: z.string(),
      body: z.string(),
      writtenBy: z.enum(['model', 'facts']).default('model'),
      endsWithCaveat: z.boolean().optional(),
      chart: chartSchema.optional().catch(undefined),
    }),
  ),
  inputsDigest: z.string(),
  status: z.enum(['pending', 'done', 'failed']),
  error: z.string().nullable(),
});

export type ReportRow = Omit<StoredReport, 'sections'> & { sections: string };

/** Null where the row cannot be read. */
export function reportFromRow(row: ReportRow): StoredReport | null {
  try {
    return storedReportSchema.parse({ ...row, sections: JSON.parse(row.sections) as unknown });
  } catch {
    return null;
  }
}
