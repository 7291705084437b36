import { METRIC_WORDING } from '@/format/metrics';
import { MethodSheet } from '@/screens/method/Method.sheet';
import { InsightScreen } from '@/screens/trends/insights/Insight.screen';
import { INSIGHTS } from '@/screens/trends/insights/insights';
import { MetricDetailScreen } from '@/screens/trends/MetricDetail.screen';
import { AS_SHEET, Stack } from './stack';

/** From iOS 26 a drag anywhere would go back, also one along a chart or a slider. The edge still does. */
const WITH_DRAGGING = { fullScreenGestureEnabled: false };

export const healthScreens = (
  <Stack.Group>
    <Stack.Screen
      name="MetricDetail"
      getComponent={() => MetricDetailScreen}
      options={({ route }) => ({ ...WITH_DRAGGING, title: METRIC_WORDING[route.params.metric].name })}
    />
    <Stack.Screen
      name="Insight"
      getComponent={() => InsightScreen}
      options={({ route }) => ({ ...WITH_DRAGGING, title: INSIGHTS[route.params.insight].title })}
    />
    <Stack.Screen name="Method" getComponent={() => MethodSheet} options={AS_SHEET} />
  </Stack.Group>
);
