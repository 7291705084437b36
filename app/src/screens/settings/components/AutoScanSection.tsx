import Inbox from 'lucide-react-native/icons/inbox';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import { askConsent } from '@/components/askConsent';
import { ListRow, ListSection, SwitchRow } from '@/components/List';
import { countOf } from '@/format/numbers';
import { describeAllowance } from '@/format/plan';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { ensureConsent } from '@/stores/consent.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { setAutoScan, useInboxCount } from '@/stores/scan.store';
import { useSettings } from '@/stores/settings.store';

async function switchOn() {
  if (await ensureConsent('autoScan', askConsent)) await setAutoScan(true);
}

export function AutoScanSection() {
  const navigation = useRootNavigation();
  const permission = usePermission('autoScan');
  const isLocked = permission.refusal === 'needsPro';
  const isOn = useSettings((settings) => settings.autoScan);
  const waiting = useInboxCount();
  const { title, detail } = describeAllowance(permission, useToday());

  function toggle(shouldBeOn: boolean) {
    if (!shouldBeOn) void setAutoScan(false);
    else if (isLocked) whenAllowed(navigation, 'autoScan', () => void switchOn());
    else void switchOn();
  }

  const lockedText = isOn ? 'Paused. It carries on if you get Pro again.' : 'Needs Pro.';
  return (
    <ListSection heading="Auto-scan" footnote={isOn && !isLocked ? `${title}. ${detail}` : undefined}>
      <SwitchRow
        icon={isLocked ? Lock : ScanSearch}
        title="Auto-scan new photos"
        description={isLocked ? lockedText : 'Finds meals among them. Each photo uses one analysis.'}
        isOn={isOn}
        onChange={toggle}
      />
      <ListRow
        icon={Inbox}
        title="Inbox"
        description={waiting > 0 ? `${countOf(waiting, 'photo')} waiting` : 'Nothing waiting'}
        onPress={() => navigation.navigate('Inbox')}
      />
    </ListSection>
  );
}
