import { mealTimeAt } from '@health-trends/core/meals';
import { Image } from 'expo-image';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { showToast, showUndo } from '@/components/toast';
import { formatMealTime } from '@/format/meals';
import { useRootNavigation } from '@/routes';
import { addScannedPhoto } from '@/stores/capture.store';
import { useClock } from '@/stores/clock.store';
import { setPhotoDismissed, type InboxPhoto } from '@/stores/scan.store';

const THUMBNAIL = { width: 96, height: 96 };

const sayNotSaved = () => showToast('That could not be saved. Try again.');
const describeSeveral = (count: number) => `${count} photos dismissed`;

async function dismiss(photo: InboxPhoto): Promise<void> {
  await setPhotoDismissed(photo, true);
  showUndo({
    message: 'Photo dismissed',
    describeSeveral,
    undo: () => setPhotoDismissed(photo, false).catch(sayNotSaved),
  });
}

export function CandidateRow({ photo, canAccept }: { photo: InboxPhoto; canAccept: boolean }) {
  const navigation = useRootNavigation();
  const { today, calendar } = useClock();
  const [isAccepting, setIsAccepting] = useState(false);
  const when = formatMealTime(mealTimeAt(photo.takenAt, calendar), today);

  async function accept() {
    setIsAccepting(true);
    const draftId = await addScannedPhoto(photo).catch(() => null);
    if (draftId === null) {
      showToast('This photo could not be read. It may have been deleted.');
    } else {
      // From here the draft holds the photo, also where its analysis fails.
      await setPhotoDismissed(photo, true).catch(sayNotSaved);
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
            onPress={() => void dismiss(photo).catch(sayNotSaved)}
          />
        </View>
      </View>
    </Card>
  );
}
