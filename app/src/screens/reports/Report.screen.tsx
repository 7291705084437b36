import { DISCLAIMER } from '@health-trends/core/model';
import { usualSpanOf } from '@health-trends/core/reports';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useReports, type StoredReport } from '@/stores/reports.store';
import { SectionCard } from './components/SectionCard';
import { confirmDelete } from './confirmDelete';
import { reportTitle } from './reportTitle';
import { shareReport } from './shareReport';

function authorship({ sections }: StoredReport): string {
  const worded = sections.filter((section) => section.writtenBy === 'model').length;
  if (worded === 0) return 'No AI wording was used: every section states your numbers in fixed sentences.';
  const rest = worded < sections.length ? ' The others state your numbers in fixed sentences.' : '';
  return `A language model helped to word the AI-worded sections, and can make mistakes.${rest}`;
}

const meaningOfUsual = ({ sections, windowDays }: StoredReport) =>
  sections.some(({ chart }) => chart?.guide?.kind === 'usual') &&
  `“Usual” is your average over the ${usualSpanOf(windowDays)} days before these. `;

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  // A finished report never changes, and holding it keeps the page whole while it slides away after a delete.
  const [report] = useState(() => useReports.getState().reports.find(({ id }) => id === route.params.id));
  const today = useToday();
  const { bottom } = useSafeAreaInsets();
  if (!report)
    return <EmptyState icon={Trash} title="This report was deleted" message="Go back to see the others." />;

  const remove = async () => {
    if (await confirmDelete(report)) navigation.goBack();
  };

  return (
    <View className="flex-1">
      <Page>
        <View className="flex-row items-center gap-3 pl-2">
          <View className="flex-1">
            <Text variant="title" role="heading">
              {reportTitle(report, today)}
            </Text>
            <Text variant="secondary">{report.windowDays}-day report</Text>
          </View>
          <IconButton icon={Share} label="Share report" onPress={() => void shareReport(report)} />
        </View>
        {report.sections.map((section, index) => (
          <SectionCard key={index} section={section} lastDate={report.lastDate} />
        ))}
        <Text variant="caption" className="px-2">
          {meaningOfUsual(report)}
          {authorship(report)}
        </Text>
        <Button label="Delete report" variant="danger-soft" icon={Trash} onPress={() => void remove()} />
      </Page>
      <View className="border-t border-border px-4 pt-2" style={{ paddingBottom: Math.max(bottom, 8) }}>
        {/* It never scrolls away, so at full size it would leave little room for the report. */}
        <Text variant="caption" className="text-center" maxFontSizeMultiplier={1.3}>
          {DISCLAIMER}
        </Text>
      </View>
    </View>
  );
}
