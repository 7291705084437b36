import { BASELINE } from '@health-trends/core/scores';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { allowHealthAccess, rereadHealth, requestHealthAccess, useHealth } from '@/stores/health.store';

const KEY_READINGS = [
  ['steps', 'steps'],
  ['activeKcal', 'active energy'],
  ['hrvMs', 'HRV'],
  ['restingHr', 'resting heart rate'],
  ['sleepMinutes', 'sleep'],
] as const;

const UNREADABLE = 'Health could not be read. Please try again.';

/** Health never says that reading was refused, so the only check is to see what arrives. */
async function recheck(): Promise<string> {
  await requestHealthAccess();
  await rereadHealth();
  const { days, failure } = useHealth.getState();
  if (failure) return UNREADABLE;
  const recent = days.slice(-BASELINE.windowDays);
  const missing = KEY_READINGS.filter(([field]) => recent.every(({ metrics }) => metrics[field] === null));
  if (missing.length === 0) return 'Steps, energy, heart and sleep data are all arriving.';
  const names = missing.map(([, name]) => name).join(', ');
  return `Nothing in the last ${BASELINE.windowDays} days for: ${names}. Either access is off, or nothing has recorded it.`;
}

export function HealthSection() {
  const [status, setStatus] = useState('See which data the app can read.');
  function onRecheck() {
    setStatus('Checking…');
    recheck().then(setStatus, () => setStatus(UNREADABLE));
  }
  return (
    <ListSection heading="Apple Health">
      <ListRow
        icon={RefreshCw}
        title="Re-check Health permissions"
        description={status}
        onPress={onRecheck}
      />
      <ListRow
        icon={HeartPulse}
        title="Allow access in Settings"
        description="Under Privacy & Security, then Health."
        onPress={() => void allowHealthAccess().catch(() => setStatus(UNREADABLE))}
      />
    </ListSection>
  );
}
