import type { ReportSection, SectionTitle } from '@health-trends/core/model';
import type { LocalDate } from '@health-trends/core/time';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { METRIC_ICONS } from '@/components/metricIcons';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { SectionChart } from './SectionChart';

const ICONS: Partial<Record<string, LucideIcon>> = {
  Activity: METRIC_ICONS.activityScore,
  Heart: METRIC_ICONS.heartScore,
  Sleep: METRIC_ICONS.sleepScore,
  Nutrition: METRIC_ICONS.nutritionScore,
  'Suggestions for reflection': Lightbulb,
} satisfies Partial<Record<SectionTitle, LucideIcon>>;

export function SectionCard({ section, lastDate }: { section: ReportSection; lastDate: LocalDate }) {
  const { title, body, writtenBy, chart } = section;
  return (
    <Card>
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
      {chart && <SectionChart chart={chart} lastDate={lastDate} />}
    </Card>
  );
}
