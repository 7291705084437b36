import type { WindowDays } from '@health-trends/core/model';
import { countDaysWithData } from '@health-trends/core/reports';
import { daysIn } from '@health-trends/core/scores';
import { rangeEnding } from '@health-trends/core/time';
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
import { context as currentContext } from './runtime';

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

async function show(context: Context): Promise<void> {
  const { wantedCount, isWriting } = useReports.getState();
  const page = await readReports(context, wantedCount);
  const reports = isWriting ? page.reports : await failUnfinished(context, page.reports);
  useReports.setState({ ...page, reports });
}

export const loadReports = (): Promise<void> => show(currentContext());

export function showOlderReports(): Promise<void> {
  useReports.setState(({ wantedCount }) => ({ wantedCount: wantedCount + PAGE_SIZE }));
  return loadReports();
}

export function useDaysWithData(windowDays: WindowDays): number {
  const days = useHealth((state) => state.days);
  const today = useToday();
  return useMemo(
    () =>
      countDaysWithData(daysIn(days, rangeEnding(today, windowDays)).flatMap((day) => day?.metrics ?? [])),
    [days, windowDays, today],
  );
}

/** Resolves to null where one is being written already, or the app's data was deleted meanwhile. */
export async function generateReport(windowDays: WindowDays): Promise<ReportOutcome | null> {
  if (useReports.getState().isWriting) return null;
  useReports.setState({ isWriting: true });
  const context = currentContext();
  const lastDate = useClock.getState().today;
  const { days } = useHealth.getState();
  const outcome = await writeReport(context, { windowDays, lastDate, days }, () => show(context));
  if (context !== currentContext()) return null;
  useReports.setState({ isWriting: false });
  return show(context).then(
    () => outcome,
    () => null,
  );
}

export async function deleteReport(id: string): Promise<void> {
  const context = currentContext();
  await removeReport(context, id);
  await show(context);
}
