import { BASELINE } from '@health-trends/core/scores';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wind from 'lucide-react-native/icons/wind';
import { useState } from 'react';
import { ListRow, ListSection } from '@/components/List';
import { HEALTH_TYPE_WORDING } from '@/format/healthTypes';
import { useRootNavigation } from '@/routes';
import { checkHealthAccess, useHealthAccess } from '@/stores/access.store';
import { useHealth } from '@/stores/health.store';
import { rereadHealth } from '@/stores/refresh.store';

const KEY_READINGS = [
  ['steps', 'steps'],
  ['activeKcal', 'activeKcal'],
  ['hrvMs', 'hrv'],
  ['restingHr', 'restingHr'],
  ['sleepMinutes', 'sleep'],
] as const;

const UNREADABLE = 'Health could not be read. Please try again.';

/** Health never says that reading was refused, so the only check is to see what arrives. */
async function recheck(): Promise<string> {
  await Promise.all([checkHealthAccess(), rereadHealth()]);
  const { days, failure } = useHealth.getState();
  if (failure) return UNREADABLE;
  const recent = days.slice(-BASELINE.windowDays);
  const missing = KEY_READINGS.filter(([field]) => recent.every(({ metrics }) => metrics[field] === null));
  if (missing.length === 0) return 'Steps, energy, heart and sleep data are all arriving.';
  const names = missing.map(([, type]) => HEALTH_TYPE_WORDING[type].name).join(', ');
  return `Nothing in the last ${BASELINE.windowDays} days for: ${names}. Either access is off, or nothing has recorded it.`;
}

export function HealthSection() {
  const navigation = useRootNavigation();
  const canAddMindful = useHealthAccess(({ unasked }) => unasked.length === 1 && unasked[0] === 'mindful');
  const [status, setStatus] = useState('See which data the app can read.');
  function onRecheck() {
    // On a new phone Health has not asked yet, so nothing could arrive.
    const { unasked } = useHealthAccess.getState();
    if (KEY_READINGS.some(([, type]) => unasked.includes(type))) return navigation.navigate('HealthAccess');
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
        description="Choose what the app reads and writes."
        onPress={() => navigation.navigate('HealthAccess')}
      />
      {canAddMindful && (
        <ListRow
          icon={Wind}
          title="Read mindful sessions"
          description="Keeps breathing exercises from inflating your HRV."
          onPress={() => navigation.navigate('HealthAccess', { types: ['mindful'] })}
        />
      )}
    </ListSection>
  );
}
