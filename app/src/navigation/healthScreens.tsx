import { METRIC_WORDING } from '@/format/metrics';
import { MethodSheet } from '@/screens/method/Method.sheet';
import { InsightScreen } from '@/screens/trends/insights/Insight.screen';
import { INSIGHTS } from '@/screens/trends/insights/insights';
import { MetricDetailScreen } from '@/screens/trends/MetricDetail.screen';
import { AS_SHEET, Stack } from './stack';

export const healthScreens = (
  <Stack.Group>
    <Stack.Screen
      name="MetricDetail"
      getComponent={() => MetricDetailScreen}
      options={({ route }) => ({ title: METRIC_WORDING[route.params.metric].name })}
    />
    <Stack.Screen
      name="Insight"
      getComponent={() => InsightScreen}
      options={({ route }) => ({ title: INSIGHTS[route.params.insight].title })}
    />
    <Stack.Screen name="Method" getComponent={() => MethodSheet} options={AS_SHEET} />
  </Stack.Group>
);
