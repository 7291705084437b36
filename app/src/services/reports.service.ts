import type { ReportAnswer } from '@health-trends/core/contract';
import type { ReportSection, Tier, WindowDays } from '@health-trends/core/model';
import {
  MIN_REPORT_DAYS,
  chartOf,
  hasEnoughDays,
  replaceClaims,
  toReportInputs,
} from '@health-trends/core/reports';
import type { ScoredDay } from '@health-trends/core/scores';
import type { LocalDate } from '@health-trends/core/time';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { ApiError, COST_NOTHING } from '@/api/apiError';
import type { StoredReport } from '@/data/reportRows';
import * as repo from '@/data/reports.repo';
import { BlockedError, withAllowance } from './allowance.service';
import type { Context } from './context';

export type { StoredReport } from '@/data/reportRows';

interface ReportOrder {
  windowDays: WindowDays;
  lastDate: LocalDate;
  days: readonly ScoredDay[];
}

export type ReportOutcome = { status: 'done'; id: string } | { status: 'failed'; message: string };

export const TOO_FEW_DAYS = `A report needs ${MIN_REPORT_DAYS} days with data`;
const INTERRUPTED = `It was interrupted before it was finished. ${COST_NOTHING}`;
const NOT_SAVED = `The report could not be saved. Check your iPhone’s free space. ${COST_NOTHING}`;

const withoutClaims = ({ sections }: ReportAnswer): ReportSection[] =>
  sections.map((section) => ({
    ...section,
    title: replaceClaims(section.title),
    body: replaceClaims(section.body),
  }));

/** `onStarted` is called once the report is stored as pending, before anything is sent. */
export async function writeReport(
  context: Context,
  { windowDays, lastDate, days }: ReportOrder,
  onStarted: () => Promise<void>,
): Promise<ReportOutcome> {
  const inputs = toReportInputs(days, windowDays, lastDate);
  if (!hasEnoughDays(inputs.days)) return { status: 'failed', message: `${TOO_FEW_DAYS}.` };
  const { api, db, devices } = context;
  const id = randomUUID();

  async function request(tier: Tier): Promise<ReportSection[]> {
    const inputsDigest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, JSON.stringify(inputs.days));
    const createdAt = devices.clock.now();
    await db.write((sql) =>
      repo.startReport(sql, { id, createdAt, lastDate, windowDays, tier, inputsDigest }),
    );
    await onStarted();
    return withoutClaims(await api.writeReport(inputs)).map((section) => ({
      ...section,
      chart: chartOf(section.title, days, inputs, lastDate),
    }));
  }

  try {
    await withAllowance(context, { report: windowDays }, request, (sql, sections) =>
      repo.finishReport(sql, id, sections),
    );
    return { status: 'done', id };
  } catch (error) {
    if (error instanceof BlockedError) return { status: 'failed', message: error.message };
    const message = error instanceof ApiError ? error.message : NOT_SAVED;
    await markFailed(context, id, message);
    return { status: 'failed', message };
  }
}

// On a full disk the row stays pending, and `failUnfinished` still shows it as failed.
const markFailed = ({ db }: Context, id: string, message: string) =>
  db.write((sql) => repo.failReport(sql, id, message)).catch(() => undefined);

export const readReports = ({ db }: Context, count: number) =>
  db.read((sql) => repo.newestReports(sql, count));

/** For when no report is being written: one that is still pending will never finish. */
export async function failUnfinished(context: Context, reports: StoredReport[]): Promise<StoredReport[]> {
  const [newest, ...older] = reports;
  if (newest?.status !== 'pending') return reports;
  await markFailed(context, newest.id, INTERRUPTED);
  return [{ ...newest, status: 'failed', error: INTERRUPTED }, ...older];
}

export const removeReport = ({ db }: Context, id: string) => db.write((sql) => repo.deleteReport(sql, id));
