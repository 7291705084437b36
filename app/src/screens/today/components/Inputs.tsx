import type { ScoreId, ScoredDay } from '@health-trends/core/scores';
import { InputColumns } from '@/components/InputColumns';
import { scoreInputs } from '@/format/scoreInputs';
import { useRootNavigation } from '@/routes';
import { useTargets } from '@/stores/days.store';

export function Inputs({ score, day }: { score: ScoreId; day: ScoredDay }) {
  const navigation = useRootNavigation();
  return (
    <InputColumns
      inputs={scoreInputs(score, day, useTargets())}
      onOpen={(metric) => navigation.navigate('MetricDetail', { metric })}
    />
  );
}
