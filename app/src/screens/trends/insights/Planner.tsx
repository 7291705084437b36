import type { LoadPlan } from '@health-trends/core/insights';
import { LOAD } from '@health-trends/core/scores';
import { useState } from 'react';
import { View } from 'react-native';
import { Card, CardHeading, Divider } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { LoadGauge } from '@/components/LoadGauge';
import { Text } from '@/components/Text';
import { formatNumber } from '@/format/numbers';
import { useLoadPlan } from '@/stores/insights.store';
import { MinutesSlider } from './MinutesSlider';
import { NoResult } from './NoResult';

function describeOptimal({ optimal, options }: LoadPlan): string {
  const last = options[options.length - 1] ?? options[0];
  if (!optimal) {
    return last.label === 'low'
      ? 'Today ends below the optimal band whatever the minutes. One day moves the ratio only a little.'
      : 'None of these minutes end today in the optimal band. The ratio eases as harder days leave the week.';
  }
  const upTo = optimal.to === last.minutes ? `at least ${optimal.to} minutes` : `${optimal.to} minutes`;
  return optimal.from === optimal.to
    ? `The ratio is optimal at ${optimal.to} minutes.`
    : `The ratio is optimal from ${optimal.from} to ${upTo}.`;
}

function describeAssumptions({ kcalPerMinute, kcalToCome, options: [{ minutes: done }] }: LoadPlan): string {
  const everyday =
    kcalToCome >= 1 ? `, and ${formatNumber(kcalToCome)} kcal of everyday movement still to come` : '';
  const counted = done > 0 ? ` Your ${done} minutes so far are included.` : '';
  const workouts =
    kcalPerMinute < 0.05
      ? 'workouts that add only their minutes, as yours have'
      : `${formatNumber(kcalPerMinute, 1)} active kcal for each workout minute`;
  return `Assumes ${workouts}${everyday}.${counted}`;
}

export function Planner() {
  const plan = useLoadPlan();
  const [wanted, setWanted] = useState(0);
  if (!plan) {
    return (
      <NoResult
        insight="planner"
        title="Needs more days"
        message={`A ratio needs steps, energy or a workout on ${LOAD.minChronicDays} days, ${LOAD.minAcuteDays} of them in the last week.`}
      />
    );
  }

  const chosen = plan.options.find(({ minutes }) => minutes >= wanted) ?? plan.options[0];
  return (
    <Card className="gap-4">
      <CardHeading title="Training Load" caption="As it would stand at the end of today" />
      <LoadGauge ratio={chosen.ratio} label={chosen.label} />
      <Divider />
      <View className="gap-1">
        <View aria-hidden className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <Text variant="strong">Today’s workouts</Text>
          <Figure figure={formatNumber(chosen.minutes)} unit="min" />
        </View>
        <MinutesSlider
          options={plan.options}
          chosen={chosen}
          onChoose={({ minutes }) => setWanted(minutes)}
        />
      </View>
      <Text variant="strong">{describeOptimal(plan)}</Text>
      <Text variant="secondary">
        {describeAssumptions(plan)}{' '}
        {chosen.showsToday
          ? 'The card on Today would show this by tonight.'
          : 'The card on Today would show this from tomorrow morning.'}
      </Text>
    </Card>
  );
}
