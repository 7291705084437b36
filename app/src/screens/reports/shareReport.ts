import { DISCLAIMER } from '@health-trends/core/model';
import { rangeEnding } from '@health-trends/core/time';
import { Share } from 'react-native';
import { showToast } from '@/components/toast';
import { formatDate } from '@/format/dates';
import type { StoredReport } from '@/stores/reports.store';

function reportAsText({ lastDate, windowDays, sections }: StoredReport): string {
  const dates = [rangeEnding(lastDate, windowDays).first, lastDate].map((date) =>
    formatDate(date, 'd MMM yyyy'),
  );
  return [
    `${windowDays}-day report, ${dates.join(' – ')}`,
    ...sections.map(
      ({ title, body, writtenBy }) =>
        `${title.toUpperCase()}${writtenBy === 'model' ? ' (AI-worded)' : ''}\n${body}`,
    ),
    DISCLAIMER,
  ].join('\n\n');
}

export async function shareReport(report: StoredReport): Promise<void> {
  try {
    await Share.share({ message: reportAsText(report) });
  } catch {
    showToast('The report was not shared. You can select and copy its text.');
  }
}
