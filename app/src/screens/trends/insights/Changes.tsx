import type { Change } from '@health-trends/core/insights';
import type { WindowDays } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import { memo } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { METRIC_DESCRIPTORS, METRIC_SECTIONS, metricsIn } from '@/format/metricDescriptors';
import { formatMetric } from '@/format/metrics';
import { useRootNavigation } from '@/routes';
import { useChanges, useUsualRange } from '@/stores/insights.store';
import { useWindows } from '@/stores/window.store';
import { WindowChoice } from '../components/WindowChoice';
import { ChangeBadge } from './ChangeCard';
import { formatRange, verdictOf } from './wording';

const WATCHED = METRIC_SECTIONS.flatMap(metricsIn);

interface Row {
  metric: MetricId;
  change: Change;
  windowDays: WindowDays;
}

function ChangeRow({ metric, change, windowDays }: Row) {
  const navigation = useRootNavigation();
  const usual = useUsualRange(metric, windowDays);
  const lines = [
    change.status === 'needsDays'
      ? verdictOf(change)
      : `${formatMetric(metric, change.current.average)}, was ${formatMetric(metric, change.previous.average)}`,
    usual && `Usual ${formatRange(metric, usual)}`,
  ];
  return (
    <ListRow
      icon={METRIC_DESCRIPTORS[metric].icon}
      title={METRIC_DESCRIPTORS[metric].name}
      description={lines.filter(Boolean).join('\n')}
      onPress={() => navigation.push('MetricDetail', { metric })}
    >
      {(change.status === 'higher' || change.status === 'lower') && <ChangeBadge change={change} />}
    </ListRow>
  );
}

function Section({ heading, rows }: { heading: string; rows: Row[] }) {
  if (rows.length === 0) return null;
  return (
    <ListSection heading={heading}>
      {rows.map((row) => (
        <ChangeRow key={row.metric} {...row} />
      ))}
    </ListSection>
  );
}

const Verdicts = memo(function Verdicts({ windowDays }: { windowDays: WindowDays }) {
  const rows = useChanges(WATCHED, windowDays) ?? [];
  const having = (...statuses: Change['status'][]) =>
    rows.filter(({ change }) => statuses.includes(change.status));
  const [changed, steady] = [having('higher', 'lower'), having('steady')];
  return (
    <>
      {changed.length === 0 && steady.length > 0 && (
        <Notice
          title="Nothing stands out"
          message={`Your last ${windowDays} days differ from the ${windowDays} before by no more than ordinary variation.`}
        />
      )}
      <Section heading={`Changed from the ${windowDays} days before`} rows={changed} />
      <Section heading="No clear change" rows={steady} />
      <Section heading="Too few values to compare" rows={having('needsDays')} />
    </>
  );
});

export function Changes() {
  return (
    <>
      <WindowChoice />
      <Verdicts windowDays={useWindows(useRootNavigation()).below} />
    </>
  );
}
