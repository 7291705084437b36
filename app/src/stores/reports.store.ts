import type { WindowDays } from '@health-trends/core/model';
import { toReportDays } from '@health-trends/core/reports';
import type { ScoredDay } from '@health-trends/core/scores';
import { isInRange, rangeEnding, type LocalDate } from '@health-trends/core/time';
import { useMemo } from 'react';
import type { Context } from '@/services/context';
import {
  failUnfinished,
  readReports,
  removeReport,
  writeReport,
  type ReportOutcome,
  type StoredReport,
} from '@/services/reports.service';
import { useClock, useToday } from './clock.store';
import { createStore } from './createStore';
import { useHealth } from './health.store';
import { context } from './runtime';

export { TOO_FEW_DAYS, type StoredReport } from '@/services/reports.service';

const PAGE_SIZE = 20;

interface ReportsState {
  /** Newest first. */
  reports: StoredReport[];
  unreadableCount: number;
  wantedCount: number;
  hasOlder: boolean;
  isWriting: boolean;
}

export const useReports = createStore<ReportsState>({
  reports: [],
  unreadableCount: 0,
  wantedCount: PAGE_SIZE,
  hasOlder: false,
  isWriting: false,
});

async function show(session: Context): Promise<void> {
  const { wantedCount, isWriting } = useReports.getState();
  const page = await readReports(session, wantedCount);
  const reports = isWriting ? page.reports : await failUnfinished(session, page.reports);
  useReports.setState({ ...page, reports });
}

export const loadReports = (): Promise<void> => show(context());

export function showOlderReports(): Promise<void> {
  useReports.setState(({ wantedCount }) => ({ wantedCount: wantedCount + PAGE_SIZE }));
  return loadReports();
}

function daysToSend(days: readonly ScoredDay[], windowDays: WindowDays, today: LocalDate) {
  const range = rangeEnding(today, windowDays);
  return toReportDays(
    days.filter((day) => isInRange(day.date, range)).map((day) => day.metrics),
    today,
  );
}

/** The days that a report on this window would send. */
export function useReportDays(windowDays: WindowDays) {
  const days = useHealth((state) => state.days);
  const today = useToday();
  return useMemo(() => daysToSend(days, windowDays, today), [days, windowDays, today]);
}

/** Resolves to null where one is being written already, or the app's data was deleted meanwhile. */
export async function generateReport(windowDays: WindowDays): Promise<ReportOutcome | null> {
  if (useReports.getState().isWriting) return null;
  useReports.setState({ isWriting: true });
  const session = context();
  const lastDate = useClock.getState().today;
  const days = daysToSend(useHealth.getState().days, windowDays, lastDate);
  const outcome = await writeReport(session, { windowDays, lastDate, days }, () => show(session));
  if (session !== context()) return null;
  useReports.setState({ isWriting: false });
  return show(session).then(
    () => outcome,
    () => null,
  );
}

export async function deleteReport(id: string): Promise<void> {
  const session = context();
  await removeReport(session, id);
  await show(session);
}
