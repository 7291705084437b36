import BookMarked from 'lucide-react-native/icons/book-marked';
import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { describeInbox } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { usePermission } from '@/stores/plan.store';
import { useInboxCount } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';
import { Drafts } from './Drafts';
import { HealthNotices, ReadingNotices } from './LogNotices';
import { TodayCard } from './TodayCard';
import { UnsavedMeals } from './UnsavedMeals';

const WAYS_IN = [
  { label: 'Add a meal', icon: Plus, route: 'Review' },
  { label: 'My foods', icon: BookMarked, route: 'MyFoods' },
] as const;

export function LogHeader() {
  const navigation = useRootNavigation();
  const isScanning = useSettings((settings) => settings.autoScan);
  const hasAutoScan = usePermission('autoScan').refusal !== 'needsPro';
  const waiting = useInboxCount();
  return (
    <View className="gap-4">
      <ReadingNotices />
      <TodayCard />
      <View className="flex-row flex-wrap gap-2">
        {WAYS_IN.map(({ route, ...button }) => (
          <Button
            key={route}
            {...button}
            variant="tertiary"
            className="grow"
            onPress={() => navigation.navigate(route)}
          />
        ))}
      </View>
      <HealthNotices />
      {(waiting > 0 || hasAutoScan) && (
        <ListSection>
          <ListRow
            icon={Inbox}
            tone={waiting > 0 ? 'accent' : undefined}
            title="Auto-scan Inbox"
            description={
              waiting > 0 || isScanning ? describeInbox(waiting) : 'Switch it on to find meals in your photos'
            }
            onPress={() => navigation.navigate('Inbox')}
          />
        </ListSection>
      )}
      <Drafts />
      <UnsavedMeals />
    </View>
  );
}
