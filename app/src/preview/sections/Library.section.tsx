import { SCAN } from '@health-trends/core/scan';
import { countOf } from '@/format/numbers';
import { Action, Choice, FilePicker, Hint, Row, Section } from '../controls';
import { setLibraryAccess, takePhotos, useLibrary } from '../library';
import { foreground } from '../phone';

const ACCESS_OPTIONS = [
  { value: 'unasked', label: 'Not asked yet' },
  { value: 'all', label: 'Full' },
  { value: 'limited', label: 'Limited' },
  { value: 'denied', label: 'Denied' },
] as const;

export function LibrarySection() {
  const { access, photoCount } = useLibrary();
  return (
    <Section title="Photo library" status={countOf(photoCount, 'photo')}>
      <Choice
        label="Auto-scan’s access"
        value={access}
        options={ACCESS_OPTIONS}
        onChange={(chosen) => {
          setLibraryAccess(chosen);
          return foreground();
        }}
      />
      <Row>
        <FilePicker label="Add photos" accept="image/*" isMultiple onPick={takePhotos} />
        <Action label="Return to the app" onPress={foreground} />
      </Row>
      <Hint>
        Photos count as taken now. Switch auto-scan on first, add some, then return to the app. Scans are{' '}
        {SCAN.hoursBetweenRuns} hours apart, so move the clock for the next one.
      </Hint>
    </Section>
  );
}
