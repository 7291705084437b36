import Images from 'lucide-react-native/icons/images';
import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { askConsent } from '@/components/askConsent';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { showToast } from '@/components/toast';
import { describeInbox } from '@/format/meals';
import { describeAllowance } from '@/format/plan';
import { useRootNavigation } from '@/routes';
import { usePhoneDate } from '@/stores/clock.store';
import { ensureConsent } from '@/stores/consent.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { allowLibraryAccess, setAutoScan, useInboxCount, useScan } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';

async function switchTo(isOn: boolean) {
  if (isOn && !(await ensureConsent('autoScan', askConsent))) return;
  await setAutoScan(isOn).catch(() => showToast('That change could not be saved. Please try again.'));
}

export function AutoScanSection() {
  const navigation = useRootNavigation();
  const permission = usePermission('autoScan');
  const isLocked = permission.refusal === 'needsPro';
  const isOn = useSettings((settings) => settings.autoScan);
  const isDenied = useScan((scan) => scan.access === 'denied');
  const waiting = useInboxCount();
  const { title, detail } = describeAllowance(permission, usePhoneDate());

  function toggle(shouldBeOn: boolean) {
    if (shouldBeOn && isLocked) whenAllowed(navigation, 'autoScan', () => void switchTo(true));
    else void switchTo(shouldBeOn);
  }

  const lockedText = isOn
    ? 'Paused without Pro. Photos that you take meanwhile are never sent.'
    : 'Needs Pro.';
  return (
    <ListSection heading="Auto-scan" footnote={isOn && !isLocked ? `${title}. ${detail}` : undefined}>
      <SwitchRow
        icon={isLocked ? Lock : ScanSearch}
        title="Auto-scan new photos"
        description={isLocked ? lockedText : 'Finds meals among them. Each photo uses one analysis.'}
        isOn={isOn}
        onChange={toggle}
      />
      {isDenied && !isLocked && (
        <ListRow
          icon={Images}
          tone="warning"
          title="Allow photo access in Settings"
          description="Auto-scan cannot see your photos."
          onPress={() => void allowLibraryAccess()}
        />
      )}
      <ListRow
        icon={Inbox}
        title="Inbox"
        description={describeInbox(waiting)}
        onPress={() => navigation.navigate('Inbox')}
      />
    </ListSection>
  );
}
