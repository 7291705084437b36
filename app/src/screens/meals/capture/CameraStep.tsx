import { CameraView } from 'expo-camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { Sheet } from '@/layouts/Sheet.layout';
import { useRootNavigation } from '@/routes';
import { addPhoto } from '@/stores/capture.store';

interface CameraStepProps {
  onDraft: (draftId: string) => void;
  onBack: () => void;
}

export function CameraStep({ onDraft, onBack }: CameraStepProps) {
  const navigation = useRootNavigation();
  const camera = useRef<CameraView>(null);
  const [isReady, setReady] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);

  async function shoot() {
    if (!camera.current) return;
    setReady(false);
    try {
      const { uri } = await camera.current.takePictureAsync({ imageType: 'jpg' });
      onDraft(await addPhoto({ uri }));
    } catch {
      setFailure('The photo was not taken. Try again, and check that the phone has free space.');
      setReady(true);
    }
  }

  const controls = (
    <View className="flex-row items-center justify-between">
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <Tappable
        aria-label="Take photo"
        disabled={!isReady}
        onPress={() => void shoot()}
        className="size-19 rounded-full border-4 border-accent p-1"
      >
        <View className={`flex-1 rounded-full ${isReady ? 'bg-accent' : 'bg-separator'}`} />
      </Tappable>
      <View className="size-11" />
    </View>
  );

  return (
    <Sheet title="Camera" onClose={navigation.goBack} footer={controls} hasOwnScroll>
      <View className="flex-1 gap-3 p-4 pt-2">
        <View className="flex-1 overflow-hidden rounded-3xl bg-black">
          <CameraView
            ref={camera}
            style={StyleSheet.absoluteFill}
            onCameraReady={() => setReady(true)}
            onMountError={() =>
              setFailure('The camera did not start. Go back and use the library or search.')
            }
          />
        </View>
        {failure ? (
          <Notice tone="danger" title={failure} />
        ) : (
          <Text variant="secondary" className="text-center">
            Fit the whole plate in, from above.
          </Text>
        )}
      </View>
    </Sheet>
  );
}
