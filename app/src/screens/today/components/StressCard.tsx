import { BASELINE, STRESS, type ScoredDay } from '@health-trends/core/scores';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import { Sparkline } from '@/components/charts/Sparkline';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useSeries } from '@/stores/days.store';
import { describeStress, hasHeartSignals } from '../wording';
import { Inputs } from './Inputs';
import { AllowAccess, NEEDS_DATA, NeedsData } from './NeedsData';
import { ScoreCard } from './ScoreCard';

// No colours: on unchanging data the trend still reads rising or falling on most days.
const TRENDS = {
  rising: { word: 'Rising', icon: ArrowUpRight },
  steady: { word: 'Steady', icon: ArrowRight },
  falling: { word: 'Falling', icon: ArrowDownRight },
  unknown: null,
};

const INDEX_SPREAD = 2;
const NEEDS_WATCH = 'It needs HRV and resting heart rate, which a watch records.';

export function StressCard({ day }: { day: ScoredDay }) {
  const week = useSeries('stressIndex', STRESS.recentDays + STRESS.priorDays);
  const trend = TRENDS[day.derived.stressTrend];
  const hasSignals = hasHeartSignals(day);
  const explanation = hasSignals ? describeStress(day) : NEEDS_WATCH;

  const result = trend ? (
    <>
      <View className="flex-row flex-wrap items-center gap-x-6">
        <View className="flex-row items-center gap-1.5">
          <Text variant="statistic">{trend.word}</Text>
          <Icon icon={trend.icon} size={28} color="muted" />
        </View>
        <View className="min-w-24 flex-1">
          <Sparkline metric="stressIndex" series={week} minSpread={INDEX_SPREAD} />
        </View>
      </View>
      <Text variant="secondary">{explanation}</Text>
    </>
  ) : (
    <NeedsData reason={explanation} />
  );

  return (
    <ScoreCard
      score="stressIndex"
      title="Stress Trend"
      caption={`Compared with your last ${BASELINE.windowDays} days`}
      result={result}
      showsIntake={trend !== null}
      spokenResult={`${trend?.word ?? NEEDS_DATA}. ${explanation}`}
    >
      {hasSignals ? <Inputs score="stressIndex" day={day} /> : <AllowAccess />}
    </ScoreCard>
  );
}
