import { useState } from 'react';
import type { PhotoSource } from '@/device/photos/photos.types';
import { Action, Hint, Row, Section, Toggle } from '../controls';
import { devices } from '../devices';
import { foreground } from '../phone';
import { loadSampleMeals } from '../sampleMeals';

function Denial({ source, label }: { source: PhotoSource; label: string }) {
  const [isDenied, setIsDenied] = useState(devices.photos.isDenied(source));

  function change(value: boolean) {
    devices.photos.setDenied(source, value);
    setIsDenied(value);
    return foreground();
  }

  return <Toggle label={label} isOn={isDenied} onChange={change} />;
}

export function PhotosSection() {
  const [status, setStatus] = useState<string>();

  async function addMeals(count: number) {
    setStatus('Adding…');
    setStatus(
      await loadSampleMeals(count).then(
        () => 'Meals added',
        () => 'No meals added',
      ),
    );
  }

  return (
    <Section title="Meals" status={status}>
      <Denial source="camera" label="Deny the camera" />
      <Denial source="library" label="Deny picking photos" />
      <Hint>The app’s Camera uses this computer’s camera, and its Library opens a file chooser.</Hint>
      <Row>
        <Action label="Log 100 sample meals" onPress={() => addMeals(100)} />
        <Action label="Log 10,000 sample meals" onPress={() => addMeals(10_000)} />
      </Row>
    </Section>
  );
}
