import { useState } from 'react';
import type { ScreenProps } from '@/routes';
import { useCapture } from '@/stores/capture.store';
import { CameraStep } from './capture/CameraStep';
import { DraftStep } from './capture/DraftStep';
import { SourceStep } from './capture/SourceStep';

/** Its steps share one sheet, so that sheets never pile up. */
export function CaptureSheet({ navigation, route: { params } }: ScreenProps<'Capture'>) {
  const [isCameraOpen, setCameraOpen] = useState(false);
  const draft = useCapture((state) => state.drafts.find(({ id }) => id === params?.draftId));

  function showDraft(draftId: string) {
    // Closed while the photo was being kept. It waits in the Log.
    if (!navigation.isFocused()) return;
    navigation.setParams({ draftId, shouldAnalyse: false });
    setCameraOpen(false);
  }

  if (draft) return <DraftStep key={draft.id} draft={draft} shouldAnalyse={params?.shouldAnalyse ?? false} />;
  if (isCameraOpen) return <CameraStep onDraft={showDraft} onBack={() => setCameraOpen(false)} />;
  return <SourceStep onDraft={showDraft} onCamera={() => setCameraOpen(true)} />;
}
