import { useIsFocused } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Page } from '@/layouts/Page.layout';
import { useIsReachable } from '@/stores/connection.store';
import { usePermission } from '@/stores/plan.store';
import { showOlderReports, useReports } from '@/stores/reports.store';
import { GenerateCard } from './components/GenerateCard';
import { ReportRow } from './components/ReportRow';
import { useGenerate } from './hooks/useGenerate';

export function ReportsScreen() {
  const { reports, hasOlder, isWriting } = useReports();
  const isReachable = useIsReachable(useIsFocused());
  const { isAllowed } = usePermission('report');
  const generate = useGenerate();

  return (
    <Page>
      <GenerateCard isReachable={isReachable} onGenerate={generate} />
      {reports.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          canRetry={isReachable && isAllowed && !isWriting}
          onRetry={() => generate(report.windowDays)}
        />
      ))}
      {reports.length === 0 && (
        <EmptyState
          icon={FileText}
          title="No reports yet"
          message="A report puts your activity, heart, sleep and nutrition into words. Yours will be kept here."
        />
      )}
      {hasOlder && (
        <Button label="Show older reports" variant="tertiary" onPress={() => void showOlderReports()} />
      )}
    </Page>
  );
}
