import { useState } from 'react';
import type { PhotoSource } from '@/device/photos/photos.types';
import { Hint, Section, Toggle } from '../controls';
import { devices } from '../devices';
import { foreground } from '../phone';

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
  return (
    <Section title="Meal photos">
      <Denial source="camera" label="Deny the camera" />
      <Denial source="library" label="Deny picking photos" />
      <Hint>The app’s Camera uses this computer’s camera, and its Library opens a file chooser.</Hint>
    </Section>
  );
}
