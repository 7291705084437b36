import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { AllowanceNote } from '@/components/AllowanceNote';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { checkPhotoAccess, pickPhoto, requestCamera, useCapture } from '@/stores/capture.store';
import { usePhoneDate } from '@/stores/clock.store';
import { useLoadedMeals } from '@/stores/meals.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { openSystemSettings } from '@/stores/runtime';
import { RecentMeals } from '../components/RecentMeals';
import { PhotoTips } from './PhotoTips';
import { CameraTile, Tile } from './SourceTiles';

interface SourceStepProps {
  onDraft: (draftId: string) => void;
  onCamera: () => void;
}

export function SourceStep({ onDraft, onCamera }: SourceStepProps) {
  const navigation = useRootNavigation();
  const access = useCapture((state) => state.access);
  const hasMeals = useLoadedMeals().length > 0;
  const [picking, setPicking] = useState<'idle' | 'busy' | 'failed'>('idle');
  useEffect(() => void checkPhotoAccess(), []);

  async function pick() {
    setPicking('busy');
    try {
      const draftId = await pickPhoto();
      setPicking('idle');
      if (draftId) onDraft(draftId);
    } catch {
      setPicking('failed');
    }
  }

  const denied = [
    access.camera === 'denied' && 'the camera',
    access.library === 'denied' && 'your photos',
  ].filter(Boolean);
  return (
    <Sheet title="Log a meal" onClose={navigation.goBack}>
      <View className="flex-row flex-wrap gap-3">
        {access.camera !== 'denied' && (
          <CameraTile onPress={() => void requestCamera().then((may) => may && onCamera())} />
        )}
        {access.library !== 'denied' && (
          <Tile icon={Images} label="Library" isBusy={picking === 'busy'} onPress={() => void pick()} />
        )}
        <Tile icon={Search} label="Search" onPress={() => navigation.replace('Review')} />
      </View>
      {picking === 'failed' && (
        <Notice
          tone="danger"
          title="That photo could not be opened"
          message="Try another one. A photo in iCloud needs a connection, and keeping one needs free space."
        />
      )}
      {denied.length > 0 && (
        <Notice
          title={`No access to ${denied.join(' or ')}`}
          action={{ label: 'Allow access in Settings', onPress: openSystemSettings }}
        />
      )}
      <AllowanceNote
        permission={usePermission('photo')}
        today={usePhoneDate()}
        onUpgrade={() => whenAllowed(navigation, 'photo', () => undefined)}
      />
      {hasMeals ? <RecentMeals /> : <PhotoTips />}
    </Sheet>
  );
}
