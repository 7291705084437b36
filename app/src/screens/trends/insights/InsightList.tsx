import type { MetricId } from '@health-trends/core/scores';

import { ListRow, ListSection } from '@/components/List';
import { useRootNavigation } from '@/routes';
import type { InsightId } from '@/routes/health.routes';
import { useHasInsights } from '@/stores/insights.store';
import { whenAllowed } from '@/stores/paywall.store';
import { INSIGHTS } from './insights';

const ORDER: InsightId[] = ['changes', 'patterns', 'fuel', 'planner', 'regularity'];

/** The way into each insight, or into those that concern a metric. It computes none, so it never slows its screen. */
export function InsightList({ metric }: { metric?: MetricId }) {
  const navigation = useRootNavigation();
  const hasInsights = useHasInsights();
  const offered = ORDER.filter((insight) => !metric || INSIGHTS[insight].concerns(metric));

  return (
    <ListSection heading={hasInsights ? 'Advanced trends' : 'Advanced trends, with Pro'}>
      {offered.map((insight) => {
        const { icon, title, purpose } = INSIGHTS[insight];
        const open = () => navigation.push('Insight', { insight, metric });
        return (
          <ListRow
            key={insight}
            icon={icon}
            title={title}
            description={purpose}
            onPress={() => whenAllowed(navigation, 'proTrends', open)}
            isLocked={!hasInsights}
          />
        );
      })}
    </ListSection>
  );
}
