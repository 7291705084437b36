import type { ScoredDay } from '@health-trends/core/scores';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Watch from 'lucide-react-native/icons/watch';
import { Notice } from '@/components/Notice';
import { useRootNavigation } from '@/routes';
import { useClock } from '@/stores/clock.store';
import { useHealth } from '@/stores/health.store';
import { rereadHealth } from '@/stores/refresh.store';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { useSilentInputs, useWearsTracker } from '../useSilentInputs';

const WEAR_YOUR_WATCH = 'Wear your watch overnight for Recovery';
const NIGHT_UNTIL_MINUTE = 4 * 60;
const TRY_AGAIN = { label: 'Try again', onPress: () => void rereadHealth() };

function ReadFailure({ isLocked }: { isLocked: boolean }) {
  const hasRead = useHealth((state) => state.hasRead);
  return (
    <Notice
      tone="warning"
      title={isLocked ? 'Health was locked' : 'Health could not be read'}
      message={hasRead ? 'These numbers are from the last sync.' : 'Nothing has been read yet.'}
      action={TRY_AGAIN}
    />
  );
}

function WithoutTracker({ today }: { today: ScoredDay }) {
  const navigation = useRootNavigation();
  const isDismissed = useSettings((settings) => settings.watchBannerDismissed);
  const silent = useSilentInputs(today.date, ['steps', 'activeKcal', 'workouts']);
  if (silent.length === 3) {
    const action = { label: 'Allow access in Settings', onPress: () => navigation.navigate('HealthAccess') };
    return <Notice icon={HeartPulse} title="No recent Health data" action={action} />;
  }
  if (isDismissed) return null;
  return (
    <Notice
      icon={Watch}
      title={WEAR_YOUR_WATCH}
      message="No watch? The rest still works."
      onDismiss={() => updateSettings({ watchBannerDismissed: true })}
    />
  );
}

function MissedNight({ today: { date, metrics } }: { today: ScoredDay }) {
  const isStillNight = useClock(({ now, calendar }) => calendar.minuteOf(now) < NIGHT_UNTIL_MINUTE);
  // The Recovery card names these: their access may be off, which wearing a watch would not mend.
  const silent = useSilentInputs(date, ['hrv', 'sleep']);
  const wasWorn = metrics.hrvTiming === 'night' || metrics.night?.tracker === 'watch';
  if (wasWorn || silent.length > 0) return null;
  return isStillNight ? (
    <Notice icon={MoonStar} title={WEAR_YOUR_WATCH} message="It comes after you have slept." />
  ) : (
    <Notice icon={Watch} title={WEAR_YOUR_WATCH} message="Wore it? Let it sync, then pull down." />
  );
}

/** The one thing that most stands between the user and today's numbers. */
export function MissingInputBanner({ today }: { today: ScoredDay }) {
  const failure = useHealth((state) => state.failure);
  const hasRead = useHealth((state) => state.hasRead);
  const wearsTracker = useWearsTracker(today.date);
  if (failure) return <ReadFailure isLocked={failure === 'locked'} />;
  if (!hasRead) return <Notice icon={HeartPulse} title="Reading your Health data…" />;
  return wearsTracker ? <MissedNight today={today} /> : <WithoutTracker today={today} />;
}
