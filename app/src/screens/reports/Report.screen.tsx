import { DISCLAIMER, type REPORT_SECTION_TITLES, type ReportSection } from '@health-trends/core/model';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/Icon';
import { METRIC_ICONS } from '@/components/metricIcons';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { useReports, type StoredReport } from '@/stores/reports.store';
import { confirmDelete } from './confirmDelete';
import { reportTitle } from './reportTitle';

const ICONS: Partial<Record<string, LucideIcon>> = {
  Activity: METRIC_ICONS.activityScore,
  Heart: METRIC_ICONS.heartScore,
  Sleep: METRIC_ICONS.sleepScore,
  Nutrition: METRIC_ICONS.nutritionScore,
  'Suggestions for reflection': Lightbulb,
} satisfies Partial<Record<(typeof REPORT_SECTION_TITLES)[number], LucideIcon>>;

function SectionCard({ title, body, writtenBy }: ReportSection) {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full flex-row items-center gap-3">
          {!useIsTextLarge() && <IconDisc icon={ICONS[title] ?? FileText} />}
          <Text variant="cardTitle" role="heading" className="shrink">
            {title}
          </Text>
        </View>
        {writtenBy === 'model' && <Badge label="AI-worded" tone="accent" icon={Sparkles} />}
      </View>
      {body.split(/\n{2,}/).map((paragraph, index) => (
        <Text key={index} selectable>
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}

function authorship({ sections }: StoredReport): string {
  const worded = sections.filter((section) => section.writtenBy === 'model').length;
  if (worded === 0) return 'No AI wording was used: every section states your numbers in fixed sentences.';
  const rest = worded < sections.length ? ' The others state them in fixed sentences.' : '';
  return `A language model wrote the AI-worded sections from your numbers, and can make mistakes.${rest}`;
}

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
        <View className="px-2">
          <Text variant="title" role="heading">
            {reportTitle(report, today)}
          </Text>
          <Text variant="secondary">{report.windowDays}-day report</Text>
        </View>
        {report.sections.map((section, index) => (
          <SectionCard key={index} {...section} />
        ))}
        <Text variant="caption" className="px-2">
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
