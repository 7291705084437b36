import {
  HISTORY_DAYS,
  isTagDriver,
  type ComparedPair,
  type Finding,
  type Outcome,
} from '@health-trends/core/insights';
import type { MetricId } from '@health-trends/core/scores';
import { useState } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { ListSection } from '@/components/List';
import { Pills } from '@/components/Pills';
import { Text } from '@/components/Text';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { countOf } from '@/format/numbers';
import { usePatterns } from '@/stores/insights.store';
import { GroupDots } from './charts/GroupDots';
import { NoResult } from './NoResult';
import {
  NO_CLEAR_PATTERN,
  describeInterval,
  differenceWording,
  driverWording,
  headlineOf,
  needsDays,
} from './wording';

const OUTCOME_PILLS: { value: Outcome; label: string }[] = [
  { value: 'hrv', label: 'HRV' },
  { value: 'restingHr', label: 'Resting HR' },
  { value: 'sleepMinutes', label: 'Sleep' },
  { value: 'sleepEfficiency', label: 'Efficiency' },
];

function PatternCard({ pattern }: { pattern: ComparedPair }) {
  const { driver, outcome, cut, lower, higher, effect } = pattern;
  const { signed, unit, average } = differenceWording(outcome);
  const [lowerName, higherName] = driverWording(driver).groups(cut);
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {headlineOf(pattern)}
      </Text>
      <View accessible>
        <Figure variant="statistic" figure={signed(effect)} unit={unit} />
        <Text variant="secondary">{describeInterval(pattern)}</Text>
      </View>
      <GroupDots
        groups={[
          { ...lower, name: lowerName },
          { ...higher, name: higherName },
        ]}
        format={average}
      />
    </Card>
  );
}

function answerOf(finding: Finding): [answer: string, detail?: string] {
  if (finding.status === 'needsDays') return [needsDays(finding.missingDays)];
  if (finding.status === 'needsTaggedDays') return [needsDays(finding.missingDays, 'tagged day')];
  if (!('effect' in finding)) return ['Too alike to compare'];
  const effect = differenceWording(finding.outcome).signedWithUnit(finding.effect);
  return [finding.status === 'pattern' ? effect : NO_CLEAR_PATTERN, describeInterval(finding)];
}

function FindingRow({ finding }: { finding: Finding }) {
  const [answer, detail] = answerOf(finding);
  const isPattern = finding.status === 'pattern';
  return (
    <View accessible className="gap-0.5 p-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong">{driverWording(finding.driver).name}</Text>
        <Text
          variant="secondary"
          tone={isPattern ? 'accent' : undefined}
          className={isPattern ? 'font-semibold' : undefined}
        >
          {answer}
        </Text>
      </View>
      {detail && <Text variant="caption">{detail}</Text>}
    </View>
  );
}

function EveryPair({ findings, metric }: { findings: Finding[]; metric?: MetricId }) {
  const [outcome, setOutcome] = useState(OUTCOME_PILLS.find(({ value }) => value === metric)?.value ?? 'hrv');
  const hasTags = findings.some(({ driver }) => isTagDriver(driver));
  return (
    <>
      <Text variant="cardTitle" role="heading" className="px-2 pt-2">
        Everything compared
      </Text>
      <Pills label="Compared with" options={OUTCOME_PILLS} selected={outcome} onSelect={setOutcome} />
      <ListSection
        footnote={`${METRIC_DESCRIPTORS[outcome].name} after the higher, later or tagged days, against the others.${hasTags ? '' : ' Tag days on Today, such as with alcohol or late caffeine, and they are compared here too.'}`}
      >
        {findings
          .filter((finding) => finding.outcome === outcome)
          .map((finding) => (
            <FindingRow key={finding.driver} finding={finding} />
          ))}
      </ListSection>
    </>
  );
}

function NoPattern({ findings }: { findings: Finding[] }) {
  const waits = findings.flatMap((finding) => (finding.status === 'needsDays' ? [finding.missingDays] : []));
  return waits.length === findings.length ? (
    <NoResult
      insight="patterns"
      title={needsDays(Math.min(...waits))}
      message="Patterns need mornings on which Health has your HRV, resting heart rate or sleep. Log meals and tag days to include those too."
    />
  ) : (
    <NoResult
      insight="patterns"
      title={NO_CLEAR_PATTERN}
      message="Nothing goes with your mornings more than chance could explain. That is a common answer."
    />
  );
}

export function Patterns({ metric }: { metric?: MetricId }) {
  const result = usePatterns();
  if (!result) return null;
  const { findings, patterns } = result;
  return (
    <>
      <Text variant="secondary" className="px-2">
        {patterns.length > 0 && `${countOf(patterns.length, 'pattern')} found. `}
        Always from your last {HISTORY_DAYS} days, whichever window you chose.
      </Text>
      {patterns.length === 0 && <NoPattern findings={findings} />}
      {patterns.map((pattern) => (
        <PatternCard key={`${pattern.driver} ${pattern.outcome}`} pattern={pattern} />
      ))}
      <EveryPair findings={findings} metric={metric} />
    </>
  );
}
