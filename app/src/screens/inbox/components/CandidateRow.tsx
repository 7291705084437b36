import { mealTimeAt } from '@health-trends/core/meals';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { formatMealTime } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { addScannedPhoto } from '@/stores/capture.store';
import { useClock } from '@/stores/clock.store';
import { dismissPhoto, type InboxPhoto } from '@/stores/scan.store';

const THUMBNAIL = { width: 96, height: 96 };

export function CandidateRow({ photo, canAccept }: { photo: InboxPhoto; canAccept: boolean }) {
  const navigation = useRootNavigation();
  const { today, calendar } = useClock();
  const [isAccepting, setIsAccepting] = useState(false);
  const when = formatMealTime(mealTimeAt(photo.takenAt, calendar), today);

  const dismiss = () => dismissPhoto(photo).catch(() => showToast('That could not be saved. Try again.'));

  async function accept() {
    setIsAccepting(true);
    const draftId = await addScannedPhoto(photo).catch(() => null);
    if (draftId === null) {
      showToast('This photo could not be read. It may have been deleted from your library.');
    } else {
      // From here the draft holds the photo, also where its analysis fails.
      await dismiss();
      navigation.navigate('Capture', { draftId, shouldAnalyse: true });
    }
    setIsAccepting(false);
  }

  return (
    <Card className="flex-row flex-wrap items-center p-3">
      <View className="overflow-hidden rounded-2xl bg-fill">
        <Image
          source={photo.uri}
          recyclingKey={photo.assetId}
          cachePolicy="memory"
          style={THUMBNAIL}
          accessible
          accessibilityLabel={`Photo from ${when}`}
        />
      </View>
      <View className="grow basis-36 gap-3">
        <Text variant="strong">{when}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Accept"
            spokenLabel={`Accept photo from ${when}`}
            className="grow px-3"
            isDisabled={!canAccept || isAccepting}
            onPress={() => void accept()}
          />
          <Button
            label="Dismiss"
            spokenLabel={`Dismiss photo from ${when}`}
            variant="tertiary"
            className="grow px-3"
            isDisabled={isAccepting}
            onPress={() => void dismiss()}
          />
        </View>
      </View>
    </Card>
  );
}
