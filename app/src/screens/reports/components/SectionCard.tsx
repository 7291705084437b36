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
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { SectionChart } from './SectionChart';

const ICONS: Partial<Record<string, LucideIcon>> = {
  Activity: METRIC_DESCRIPTORS.activityScore.icon,
  Heart: METRIC_DESCRIPTORS.heartScore.icon,
  Sleep: METRIC_DESCRIPTORS.sleepScore.icon,
  Nutrition: METRIC_DESCRIPTORS.nutritionScore.icon,
  'Suggestions for reflection': Lightbulb,
} satisfies Partial<Record<SectionTitle, LucideIcon>>;

/** An amount with its unit, a score or a ratio. Dates and counts of days stay plain. */
const FIGURE =
  /(\d[\d,.]*(?:%| (?:hours?(?: \d+ minutes?)?|minutes?|steps?|kcal|bpm|ms|g|ml\/kg\/min|points)\b)|(?<=averaged |Recovery was |against |lowest, at )\d+|\d\.\d\d)/;

function Paragraph({ text }: { text: string }) {
  return (
    <Text selectable>
      {text.split(FIGURE).map((piece, index) =>
        index % 2 === 0 ? (
          piece
        ) : (
          <Text key={index} className="font-semibold">
            {piece}
          </Text>
        ),
      )}
    </Text>
  );
}

export function SectionCard({ section, lastDate }: { section: ReportSection; lastDate: LocalDate }) {
  const { title, body, writtenBy, endsWithCaveat, chart } = section;
  const paragraphs = body.split(/\n{2,}/);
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
      {chart && <SectionChart chart={chart} lastDate={lastDate} />}
      {paragraphs.map((paragraph, index) =>
        endsWithCaveat && index === paragraphs.length - 1 ? (
          <Text key={index} variant="secondary" selectable>
            {paragraph}
          </Text>
        ) : (
          <Paragraph key={index} text={paragraph} />
        ),
      )}
    </Card>
  );
}
