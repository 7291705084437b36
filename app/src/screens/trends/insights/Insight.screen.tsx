import { DISCLAIMER } from '@health-trends/core/model';
import type { MetricId } from '@health-trends/core/scores';
import type { ComponentType } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import type { ScreenProps } from '@/routes';
import type { InsightId } from '@/routes/health.routes';
import { useHasInsights } from '@/stores/insights.store';
import { Changes } from './Changes';
import { Fuel } from './Fuel';
import { INSIGHTS } from './insights';
import { Patterns } from './Patterns';
import { Planner } from './Planner';
import { Regularity } from './Regularity';

const BODIES: Record<InsightId, ComponentType<{ metric?: MetricId }>> = {
  changes: Changes,
  patterns: Patterns,
  fuel: Fuel,
  planner: Planner,
  regularity: Regularity,
};

export function InsightScreen({ route, navigation }: ScreenProps<'Insight'>) {
  const { insight, metric } = route.params;
  const { icon, purpose, method } = INSIGHTS[insight];
  const Body = BODIES[insight];
  const hasInsights = useHasInsights();

  return (
    <Page>
      {hasInsights ? (
        <Body metric={metric} />
      ) : (
        // Pro can run out while this screen is open.
        <Card>
          <EmptyState icon={icon} title="This needs Pro" message={`${purpose}.`}>
            <Button
              label="Upgrade to Pro"
              onPress={() => navigation.navigate('Paywall', { reason: 'proTrends' })}
            />
          </EmptyState>
        </Card>
      )}
      <ListSection heading="How to read this" footnote={DISCLAIMER}>
        <View className="gap-3 p-4">
          {method.map((paragraph) => (
            <Text key={paragraph} variant="secondary">
              {paragraph}
            </Text>
          ))}
        </View>
      </ListSection>
    </Page>
  );
}
