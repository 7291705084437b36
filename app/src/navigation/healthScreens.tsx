import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { MethodSheet } from '@/screens/method/Method.sheet';
import { TagsSheet } from '@/screens/tags/Tags.sheet';
import { CalendarScreen } from '@/screens/today/Calendar.screen';
import { DayScreen } from '@/screens/today/Day.screen';
import { NightScreen } from '@/screens/today/night/Night.screen';
import { WorkoutScreen } from '@/screens/today/workouts/Workout.screen';
import { WorkoutsScreen } from '@/screens/today/workouts/Workouts.screen';
import { InsightScreen } from '@/screens/trends/insights/Insight.screen';
import { INSIGHTS } from '@/screens/trends/insights/insights';
import { MetricDetailScreen } from '@/screens/trends/MetricDetail.screen';
import { AS_SHEET, Stack } from './stack';

/** From iOS 26 a drag anywhere would go back, also one along a chart or a slider. The edge still does. */
const WITH_DRAGGING = { fullScreenGestureEnabled: false };

export const healthScreens = (
  <Stack.Group>
    <Stack.Screen name="Calendar" getComponent={() => CalendarScreen} />
    <Stack.Screen name="Day" getComponent={() => DayScreen} options={{ headerShown: false }} />
    <Stack.Screen name="Night" getComponent={() => NightScreen} options={{ title: 'Sleep' }} />
    <Stack.Screen name="Workouts" getComponent={() => WorkoutsScreen} />
    <Stack.Screen name="Workout" getComponent={() => WorkoutScreen} />
    <Stack.Screen name="Tags" getComponent={() => TagsSheet} options={AS_SHEET} />
    <Stack.Screen
      name="MetricDetail"
      getComponent={() => MetricDetailScreen}
      options={({ route }) => ({ ...WITH_DRAGGING, title: METRIC_DESCRIPTORS[route.params.metric].name })}
    />
    <Stack.Screen
      name="Insight"
      getComponent={() => InsightScreen}
      options={({ route }) => ({ ...WITH_DRAGGING, title: INSIGHTS[route.params.insight].title })}
    />
    <Stack.Screen name="Method" getComponent={() => MethodSheet} options={AS_SHEET} />
  </Stack.Group>
);
