import { HISTORY_DAYS, type Intake } from '@health-trends/core/insights';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card, CardHeading } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { countOf, formatNumber } from '@/format/numbers';
import { useFuel } from '@/stores/insights.store';
import { NoResult } from './NoResult';
import { differenceWording, needsDays } from './wording';

const FILLS: Record<Intake['metric'], string> = {
  dietKcal: 'bg-accent',
  protein: 'bg-protein',
  carbs: 'bg-carbs',
  fat: 'bg-fat',
};

function IntakeBars({ intake: { metric, averages, difference, standsOut } }: { intake: Intake }) {
  const most = Math.max(...averages) || 1;
  const verdict = standsOut
    ? `${differenceWording(metric).signedWithUnit(difference)} on hard days`
    : 'No clear difference';
  return (
    <View accessible className="gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="strong">{METRIC_DESCRIPTORS[metric].name}</Text>
        <Badge label={verdict} tone={standsOut ? 'accent' : 'neutral'} />
      </View>
      {averages.map((average, isHard) => (
        <View key={isHard} className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="secondary">{isHard ? 'Hard days' : 'Easy days'}</Text>
            <Text variant="secondary" className="font-semibold text-foreground">
              {formatMetric(metric, average)}
            </Text>
          </View>
          <View
            className={`h-2 rounded-full ${FILLS[metric]}`}
            style={{ width: `${(100 * average) / most}%`, opacity: isHard ? 1 : 0.45 }}
          />
        </View>
      ))}
    </View>
  );
}

export function Fuel() {
  const fuel = useFuel();
  if (!fuel) return null;
  if (fuel.status === 'needsDays') {
    return (
      <NoResult
        insight="fuel"
        title={needsDays(fuel.missingDays)}
        message="Log all of a day’s meals, on hard days and on easy ones, to compare them."
      />
    );
  }
  if (fuel.status === 'tooSteady') {
    return (
      <NoResult
        insight="fuel"
        title="Too alike to compare"
        message="Your fully logged days have much the same load, so none count as hard or easy."
      />
    );
  }

  const { cut, easyDays, hardDays, partialDays, intakes } = fuel;
  return (
    <>
      <Card>
        <CardHeading
          title="Fully logged days"
          caption={`In your last ${HISTORY_DAYS} days, whichever window you chose`}
        />
        <Columns>
          <Statistic figure={formatNumber(easyDays)} label="Easy" note={`load under ${formatNumber(cut)}`} />
          <Statistic
            figure={formatNumber(hardDays)}
            label="Hard"
            note={`load of ${formatNumber(cut)} or more`}
          />
        </Columns>
      </Card>
      <ListSection
        heading="Average intake"
        footnote={partialDays > 0 ? `Left out: ${countOf(partialDays, 'partly logged day')}.` : undefined}
      >
        {intakes.map((intake) => (
          <IntakeBars key={intake.metric} intake={intake} />
        ))}
      </ListSection>
    </>
  );
}
