import { stressGapOf } from '@health-trends/core/today';
import ArrowDownRight from 'lucide-react-native/icons/arrow-down-right';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatMetric, shortNameOf } from '@/format/metrics';
import { useHealth } from '@/stores/health.store';
import { useSilentInputs, useWearsTracker } from '../useSilentInputs';
import { joinSentences } from '../wording/inputs';
import { describeLevel, describeStressGap, describeSwing } from '../wording/stress';
import { AllowAccess } from './AllowAccess';
import type { DayCardProps } from './card.types';
import { InputRows } from './InputRows';
import { NEEDS_DATA, NEEDS_WATCH, NeedsData, ScoreCard } from './ScoreCard';

// No colours: on unchanging data the trend still reads rising or falling on most days.
const TRENDS = {
  rising: { word: 'Rising', icon: ArrowUpRight },
  steady: { word: 'Steady', icon: ArrowRight },
  falling: { word: 'Falling', icon: ArrowDownRight },
  unknown: null,
};

const INPUTS = ['restingHr', 'hrv'] as const;

export function StressCard({ day }: DayCardProps) {
  const silent = useSilentInputs(day.date, ['hrv', 'restingHr']);
  const wearsTracker = useWearsTracker(day.date);
  const days = useHealth((state) => state.days);
  const trend = TRENDS[day.derived.stressTrend];
  const [level, swing] = [describeLevel(day), describeSwing(day)];

  function describeGap() {
    if (!wearsTracker) return NEEDS_WATCH;
    return silent.length > 0 ? 'It needs both readings.' : describeStressGap(stressGapOf(days, day));
  }
  const explanation = trend ? joinSentences([level, swing]) : describeGap();

  const result = trend ? (
    <>
      <View className="flex-row items-center gap-1">
        <Text variant="title" className="font-bold">
          {trend.word}
        </Text>
        <Icon icon={trend.icon} size={22} color="muted" />
      </View>
      <Text variant="caption">
        <Text variant="caption" className="font-semibold text-foreground">
          {level}
        </Text>
        {swing && ` ${swing}`}
      </Text>
    </>
  ) : (
    <NeedsData reason={explanation} />
  );

  return (
    <ScoreCard
      isTile
      score="stressIndex"
      date={day.date}
      title="Stress Trend"
      result={result}
      spokenResult={`${trend?.word ?? NEEDS_DATA}. ${explanation}`}
    >
      {INPUTS.some((input) => day[input].value !== null) && (
        <InputRows
          rows={INPUTS.map((input) => [shortNameOf(input), formatMetric(input, day[input].value)])}
        />
      )}
      <AllowAccess inputs={silent} />
    </ScoreCard>
  );
}
