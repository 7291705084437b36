import { FlashList } from '@shopify/flash-list';
import Utensils from 'lucide-react-native/icons/utensils';
import { useMemo } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/EmptyState';
import { useIsLater } from '@/components/Later';
import { showOlderDays, useMeals } from '@/stores/meals.store';
import { DayHeading } from './log/DayRows';
import { LogHeader } from './log/LogHeader';
import { logRows, type LogRow } from './log/logRows';
import { MealRow } from './log/MealRow';
import { ElsewhereRow, UnreadableRow } from './log/OtherRows';

/** A day's heading and two meals fit below the header. */
const ROWS_IN_SIGHT = 3;
const PADDING = { padding: 16, paddingBottom: 40 };
// The list would otherwise hold its first row still, and scroll away from a meal added above it.
const FROM_THE_TOP = { disabled: true };

const renderRow = ({ item: row }: { item: LogRow }) => (
  <View className="pt-2">
    {row.kind === 'day' && <DayHeading day={row.day} />}
    {row.kind === 'meal' && <MealRow meal={row.meal} />}
    {row.kind === 'unreadable' && <UnreadableRow meal={row.meal} />}
    {row.kind === 'elsewhere' && <ElsewhereRow food={row.food} />}
  </View>
);

function NoMeals() {
  if (useMeals((state) => state.didReadFail)) return null;
  return (
    <EmptyState
      icon={Utensils}
      title="No meals yet"
      message="Tap the round button below to photograph a meal, or add one by search."
    />
  );
}

export function LogScreen() {
  const days = useMeals((state) => state.days);
  const isLater = useIsLater();
  const rows = useMemo(() => logRows(days).slice(0, isLater ? undefined : ROWS_IN_SIGHT), [days, isLater]);
  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      ListHeaderComponent={LogHeader}
      ListEmptyComponent={NoMeals}
      onEndReached={isLater ? showOlderDays : undefined}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={PADDING}
      showsVerticalScrollIndicator={false}
    />
  );
}
