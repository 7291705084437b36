import type { Change, ComparedWindows } from '@health-trends/core/insights';
import type { WindowDays } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Columns, Statistic } from '@/components/Columns';
import { Text } from '@/components/Text';
import { formatMetric } from '@/format/metrics';
import { countOf } from '@/format/numbers';
import { useChange } from '@/stores/insights.store';
import { VariationBar } from './charts/VariationBar';
import { differenceWording, nounOf, verdictOf } from './wording';

const ARROWS = { higher: ArrowUp, lower: ArrowDown };

/** Up is not good or bad in itself, so both directions share a colour. */
export function ChangeBadge({ change }: { change: Change }) {
  const arrow = change.status === 'higher' || change.status === 'lower' ? ARROWS[change.status] : undefined;
  return <Badge label={verdictOf(change)} icon={arrow} tone={arrow ? 'accent' : 'neutral'} />;
}

function Compared({
  metric,
  change,
  windowDays,
}: {
  metric: MetricId;
  change: ComparedWindows;
  windowDays: number;
}) {
  const { previous, current, difference, margin, status } = change;
  const { signedWithUnit, size } = differenceWording(metric);
  const noun = nounOf(metric);
  return (
    <>
      <Columns>
        <Statistic
          figure={formatMetric(metric, previous.average)}
          label={`${windowDays} days before`}
          note={`from ${countOf(previous.days, noun)}`}
        />
        <Statistic
          figure={formatMetric(metric, current.average)}
          label={`Last ${windowDays} days`}
          note={`from ${countOf(current.days, noun)}`}
        />
      </Columns>
      <VariationBar difference={difference} margin={margin} />
      <Text variant="secondary">
        Before rounding, the difference is {signedWithUnit(difference)}. That{' '}
        {status === 'steady' ? 'lies within' : 'stands out from'} your ordinary variation, which can make up
        to {size(margin)} either way.
      </Text>
    </>
  );
}

/** The window against the one before it. Without Pro there is no card. */
export function ChangeCard({ metric, windowDays }: { metric: MetricId; windowDays: WindowDays }) {
  const change = useChange(metric, windowDays);
  if (!change) return null;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="cardTitle" role="heading">
          Has it changed?
        </Text>
        <ChangeBadge change={change} />
      </View>
      {change.status === 'needsDays' ? (
        <Text variant="secondary">
          There are too few values yet to compare these {windowDays} days with the {windowDays} before. At the
          soonest there will be enough in {countOf(change.missingDays, 'day')},{' '}
          {nounOf(metric) === 'fully logged day' ? 'if each is fully logged' : 'with a value on each'}.
        </Text>
      ) : (
        <Compared metric={metric} change={change} windowDays={windowDays} />
      )}
    </Card>
  );
}
