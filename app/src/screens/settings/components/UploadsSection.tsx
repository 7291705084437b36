import type { UploadKind } from '@health-trends/core/model';
import { askConsent } from '@/components/askConsent';
import { ListSection, SwitchRow } from '@/components/List';
import { ABOUT_UPLOADS, UPLOADS } from '@/format/consent';
import { ensureConsent } from '@/stores/consent.store';
import { setAutoScan } from '@/stores/scan.store';
import { setConsent, useSettings } from '@/stores/settings.store';

const KINDS: UploadKind[] = ['mealPhoto', 'report', 'autoScan'];

function withdraw(kind: UploadKind) {
  setConsent(kind, false);
  // Every upload checks the consent, so a queue that could not be cleared sends nothing.
  if (kind === 'autoScan') setAutoScan(false).catch(() => undefined);
}

export function UploadsSection() {
  const consents = useSettings((settings) => settings.consents);
  return (
    <ListSection
      heading="What leaves your phone"
      footnote={`${ABOUT_UPLOADS} Switch one off, and the app asks before it sends that again.`}
    >
      {KINDS.map((kind) => (
        <SwitchRow
          key={kind}
          title={UPLOADS[kind].name}
          description={UPLOADS[kind].sent}
          isOn={consents[kind]}
          onChange={(isOn) => (isOn ? void ensureConsent(kind, askConsent) : withdraw(kind))}
        />
      ))}
    </ListSection>
  );
}
