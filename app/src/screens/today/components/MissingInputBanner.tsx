import type { ScoredDay } from '@health-trends/core/scores';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MoonStar from 'lucide-react-native/icons/moon-star';
import Watch from 'lucide-react-native/icons/watch';
import { Notice } from '@/components/Notice';
import { useClock } from '@/stores/clock.store';
import { allowHealthAccess, rereadHealth, useHealth } from '@/stores/health.store';
import { updateSettings, useSettings } from '@/stores/settings.store';
import { hasHeartSignals } from '../wording';

const WEAR_YOUR_WATCH = 'Wear your watch overnight for Recovery';
const NIGHT_UNTIL_MINUTE = 4 * 60;
const TRY_AGAIN = { label: 'Try again', onPress: () => void rereadHealth() };
const ALLOW_ACCESS = { label: 'Allow access in Settings', onPress: () => void allowHealthAccess() };

/** The one thing that most stands between the user and today's numbers. */
export function MissingInputBanner({ today }: { today: ScoredDay }) {
  const failure = useHealth((state) => state.failure);
  const hasRead = useHealth((state) => state.hasRead);
  const hasWatch = useHealth((state) => state.hasWatch);
  const isDismissed = useSettings((settings) => settings.watchBannerDismissed);

  const isStillNight = useClock(({ now, calendar }) => calendar.minuteOf(now) < NIGHT_UNTIL_MINUTE);

  if (failure) {
    const title = failure === 'locked' ? 'Health was locked' : 'Health could not be read';
    return (
      <Notice
        tone="warning"
        title={title}
        message="These numbers are from the last sync."
        action={TRY_AGAIN}
      />
    );
  }
  if (!hasRead) return <Notice icon={HeartPulse} title="Reading your Health data…" />;

  const wearsWatch = hasWatch || hasHeartSignals(today);
  if (!wearsWatch && today.load.chronicDays === 0) {
    return (
      <Notice
        icon={HeartPulse}
        title="No recent Health data"
        message="If you expected some, switch it on in Settings, under Privacy & Security, Health."
        action={ALLOW_ACCESS}
      />
    );
  }
  if (today.metrics.hrvTiming === 'night') return null;
  if (wearsWatch && isStillNight)
    return (
      <Notice
        icon={MoonStar}
        title={WEAR_YOUR_WATCH}
        message="Today’s Recovery comes after you have slept."
      />
    );
  if (wearsWatch) {
    const message =
      'Last night has no HRV reading. If you did wear it, give it a moment to sync, then pull down.';
    return <Notice icon={Watch} title={WEAR_YOUR_WATCH} message={message} />;
  }
  if (isDismissed) return null;
  return (
    <Notice
      icon={Watch}
      title={WEAR_YOUR_WATCH}
      message="No watch? Activity, Training Load and meals work without one."
      onDismiss={() => updateSettings({ watchBannerDismissed: true })}
    />
  );
}
