import Inbox from 'lucide-react-native/icons/inbox';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { ListRow, ListSection } from '@/components/List';
import { Notice } from '@/components/Notice';
import { describeInbox } from '@/format/meals';
import { countOf } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { loadMeals, useMeals } from '@/stores/meals.store';
import { usePermission } from '@/stores/plan.store';
import { useInboxCount } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';
import { retryHealth } from '../mealActions';
import { Drafts } from './Drafts';
import { TodayCard } from './TodayCard';

export function LogHeader() {
  const navigation = useRootNavigation();
  const didReadFail = useMeals((state) => state.didReadFail);
  const strandedMeals = useMeals((state) => state.strandedMeals);
  const isScanning = useSettings((settings) => settings.autoScan);
  const hasAutoScan = usePermission('autoScan').refusal !== 'needsPro';
  const waiting = useInboxCount();
  return (
    <View className="gap-4">
      {didReadFail && (
        <Notice
          tone="danger"
          title="The log could not be read"
          message="Nothing has been deleted."
          action={{ label: 'Try again', onPress: () => void loadMeals() }}
        />
      )}
      <TodayCard />
      <Button
        label="Add a meal"
        icon={Plus}
        variant="tertiary"
        onPress={() => navigation.navigate('Review')}
      />
      {strandedMeals > 0 && (
        <Notice
          tone="warning"
          title={`${countOf(strandedMeals, 'deleted meal is', 'deleted meals are')} still in Health`}
          message="The app tries again each time it opens."
          action={{ label: 'Retry', onPress: () => void retryHealth() }}
        />
      )}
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
    </View>
  );
}
