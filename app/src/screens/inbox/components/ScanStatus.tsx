import type { Permission } from '@health-trends/core/plan';
import { SCAN, nextScanAt } from '@health-trends/core/scan';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { askConsent } from '@/components/askConsent';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/toast';
import { formatOnDay, formatTime } from '@/format/dates';
import { countOf } from '@/format/numbers';
import { describeAllowance } from '@/format/plan';
import { useRootNavigation } from '@/routes';
import { useClock } from '@/stores/clock.store';
import { ensureConsent } from '@/stores/consent.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { allowLibraryAccess, chooseMorePhotos, retryScan, setAutoScan, useScan } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';

const sayFailed = () => showToast('That did not work. Try again.');

async function switchOn(): Promise<void> {
  if (await ensureConsent('autoScan', askConsent)) await setAutoScan(true).catch(sayFailed);
}

function Schedule({ permission }: { permission: Permission }) {
  const { now, today, phoneDate, calendar } = useClock();
  const queuedCount = useScan((state) => state.queuedCount);
  const lastScanAt = useSettings((settings) => settings.lastScanAt);
  const next = nextScanAt(lastScanAt, now);

  function when(): string {
    if (!permission.isAllowed) return describeAllowance(permission, phoneDate).detail;
    const upTo = `Up to ${SCAN.photosPerRun} new photos are checked when you next open the app`;
    if (next === null) return `${upTo}.`;
    return `${upTo} after ${formatTime(calendar.minuteOf(next))} ${formatOnDay(calendar.dateOf(next), today)}.`;
  }

  return (
    <Notice
      title={queuedCount > 0 ? `${countOf(queuedCount, 'photo')} waiting to be checked` : 'Auto-scan is on'}
      message={when()}
      tone="neutral"
      icon={queuedCount > 0 ? Hourglass : ScanSearch}
    />
  );
}

/** Why no photos are arriving, or when the next will. */
export function ScanStatus({ isReachable }: { isReachable: boolean }) {
  const navigation = useRootNavigation();
  const permission = usePermission('autoScan');
  const isOn = useSettings((settings) => settings.autoScan && settings.consents.autoScan);
  const { access, isScanning, failure } = useScan();

  if (permission.refusal === 'needsPro') {
    const upgrade = () => whenAllowed(navigation, 'autoScan', () => void switchOn());
    return (
      <Notice
        title="Auto-scan needs Pro"
        message="It finds the meals among your new photos, so that you can log them later."
        icon={Lock}
        action={{ label: 'Upgrade to Pro', onPress: upgrade }}
      />
    );
  }
  if (access === 'denied' || (isOn && access === 'unasked')) {
    return (
      <Notice
        title="Auto-scan cannot see your photos"
        tone="warning"
        icon={ImageOff}
        action={{ label: 'Allow access in Settings', onPress: () => void allowLibraryAccess() }}
      />
    );
  }
  if (!isOn) {
    return (
      <Notice
        title="Auto-scan is off"
        message="It looks for meals among the photos that you take after you switch it on."
        icon={ScanSearch}
        action={{ label: 'Switch on', onPress: () => void switchOn() }}
      />
    );
  }
  return (
    <>
      {failure && (
        <Notice
          title="The scan failed"
          message={failure.message}
          tone="danger"
          icon={TriangleAlert}
          action={
            isReachable ? { label: 'Retry', onPress: () => void retryScan().catch(sayFailed) } : undefined
          }
        />
      )}
      {isScanning ? (
        <Notice title="Checking your new photos…" tone="neutral" icon={ScanSearch} />
      ) : (
        <Schedule permission={permission} />
      )}
      {access === 'limited' && (
        <Notice
          title="Auto-scan sees only the photos you choose"
          message="Those are checked with its next run. It finds new photos by itself only with full access, which you can give in iPhone Settings."
          icon={Images}
          action={{ label: 'Choose photos', onPress: () => void chooseMorePhotos() }}
        />
      )}
    </>
  );
}
