import Wind from 'lucide-react-native/icons/wind';
import { Notice } from '@/components/Notice';
import { useRootNavigation } from '@/routes';
import { declineNewTypes, selectHasNewTypes, useHealthAccess } from '@/stores/access.store';

/** Offers what an earlier version never asked Health for. */
export function NewTypesNotice() {
  const navigation = useRootNavigation();
  if (!useHealthAccess(selectHasNewTypes)) return null;
  return (
    <Notice
      icon={Wind}
      title="Keep breathing exercises out of your HRV"
      action={{
        label: 'Learn more',
        onPress: () => navigation.navigate('HealthAccess', { types: ['mindful'] }),
      }}
      onDismiss={declineNewTypes}
    />
  );
}
