import Inbox from 'lucide-react-native/icons/inbox';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AllowanceNote } from '@/components/AllowanceNote';
import { EmptyState } from '@/components/EmptyState';
import { OfflineNotice } from '@/components/OfflineNotice';
import { Text } from '@/components/Text';
import { usePhoneDate } from '@/stores/clock.store';
import { useIsReachable } from '@/stores/connection.store';
import { usePermission } from '@/stores/plan.store';
import { useScan } from '@/stores/scan.store';
import { CandidateRow } from './components/CandidateRow';
import { ScanStatus } from './components/ScanStatus';

export function InboxScreen() {
  const inbox = useScan((state) => state.inbox);
  const isReachable = useIsReachable();
  const permission = usePermission('photo');
  const today = usePhoneDate();
  const { bottom } = useSafeAreaInsets();

  const header = (
    <View className="gap-3">
      {!isReachable && <OfflineNotice message="Your photos will wait here until you are back online." />}
      <ScanStatus isReachable={isReachable} />
      {inbox.length > 0 && <AllowanceNote permission={permission} today={today} />}
    </View>
  );

  return (
    <FlatList
      data={inbox}
      keyExtractor={(photo) => photo.assetId}
      renderItem={({ item }) => <CandidateRow photo={item} canAccept={isReachable && permission.isAllowed} />}
      contentContainerStyle={{ gap: 12, padding: 16, paddingBottom: Math.max(bottom, 32) }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          icon={Inbox}
          title="No food photos waiting"
          message="Meals that auto-scan finds will appear here."
        />
      }
      ListFooterComponent={
        <Text variant="caption" className="px-2 text-center">
          Checking a photo uses one analysis, and accepting it uses another. Nothing is deleted from your
          library.
        </Text>
      }
    />
  );
}
