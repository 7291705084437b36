import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Search from 'lucide-react-native/icons/search';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AllowanceNote } from '@/components/AllowanceNote';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { checkPhotoAccess, pickPhoto, requestCamera, useCapture } from '@/stores/capture.store';
import { useToday } from '@/stores/clock.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { openSystemSettings } from '@/stores/runtime';
import { RecentMeals } from '../components/RecentMeals';

interface TileProps {
  icon: LucideIcon;
  label: string;
  isBusy?: boolean;
  onPress: () => void;
}

function Tile({ icon, label, isBusy = false, onPress }: TileProps) {
  return (
    <Tappable aria-label={label} disabled={isBusy} onPress={() => onPress()} className="min-w-[28%] grow">
      <Card className="items-center gap-2 px-3">
        {isBusy ? <ActivityIndicator aria-hidden className="size-14" /> : <IconDisc icon={icon} isLarge />}
        <Text variant="strong">{label}</Text>
      </Card>
    </Tappable>
  );
}

interface SourceStepProps {
  onDraft: (draftId: string) => void;
  onCamera: () => void;
}

export function SourceStep({ onDraft, onCamera }: SourceStepProps) {
  const navigation = useRootNavigation();
  const access = useCapture((state) => state.access);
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
          <Tile
            icon={Camera}
            label="Camera"
            onPress={() => void requestCamera().then((may) => may && onCamera())}
          />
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
        today={useToday()}
        onUpgrade={() => whenAllowed(navigation, 'photo', () => undefined)}
      />
      <RecentMeals />
    </Sheet>
  );
}
