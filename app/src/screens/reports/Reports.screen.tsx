import { useIsFocused } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { countOf } from '@/format/numbers';
import { Page } from '@/layouts/Page.layout';
import { useIsReachable } from '@/stores/connection.store';
import { usePermission } from '@/stores/plan.store';
import { showOlderReports, useReports } from '@/stores/reports.store';
import { GenerateCard } from './components/GenerateCard';
import { ReportRow } from './components/ReportRow';
import { useGenerate } from './hooks/useGenerate';

export function ReportsScreen() {
  const { reports, unreadableCount, hasOlder, isWriting } = useReports();
  const isReachable = useIsReachable(useIsFocused());
  const { isAllowed } = usePermission('report');
  const generate = useGenerate();

  return (
    <Page>
      <GenerateCard isReachable={isReachable} onGenerate={generate} />
      {unreadableCount > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(unreadableCount, 'report')} could not be read`}
          message="Nothing was deleted, and your other reports are not affected."
        />
      )}
      {reports.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          canRetry={isReachable && isAllowed && !isWriting}
          onRetry={() => generate(report.windowDays)}
        />
      ))}
      {reports.length + unreadableCount === 0 && (
        <EmptyState
          icon={FileText}
          title="No reports yet"
          message="A report tells you what stood out in your recovery, training, sleep and food. Yours will be kept here."
        />
      )}
      {hasOlder && (
        <Button label="Show older reports" variant="tertiary" onPress={() => void showOlderReports()} />
      )}
    </Page>
  );
}
