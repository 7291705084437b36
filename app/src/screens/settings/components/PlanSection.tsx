import { graceEndOf, type MeteredAction } from '@health-trends/core/plan';
import type { Instant } from '@health-trends/core/time';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ListRow, ListSection } from '@/components/List';
import { formatDate, formatTime } from '@/format/dates';
import { describeAllowance } from '@/format/plan';
import { useRootNavigation } from '@/routes';
import { useClock, usePhoneDate } from '@/stores/clock.store';
import { usePermission, usePlan } from '@/stores/plan.store';

function AllowanceRow({ action, icon }: { action: MeteredAction; icon: LucideIcon }) {
  const { title, detail } = describeAllowance(usePermission(action), usePhoneDate());
  return <ListRow icon={icon} title={title} description={detail} />;
}

function usePlanStatus(): string {
  const { tier, entitlement, didCheckFail } = usePlan();
  const calendar = useClock((state) => state.calendar);
  const day = (instant: Instant) => formatDate(calendar.dateOf(instant), 'd MMM yyyy');
  const { isPro, expiresAt } = entitlement;

  if (tier === 'free') {
    if (isPro) return 'Your subscription could not be checked. Pro returns as soon as it can be.';
    return expiresAt === null
      ? 'See what Pro adds.'
      : `Pro ended on ${day(expiresAt)}. You can get it again here.`;
  }
  if (didCheckFail) {
    const end = graceEndOf(entitlement);
    return `Your subscription could not be checked. Without a check, Pro stays on until ${day(end)}, ${formatTime(calendar.minuteOf(end))}.`;
  }
  return expiresAt === null ? 'Active.' : `Active until ${day(expiresAt)}.`;
}

export function PlanSection() {
  const navigation = useRootNavigation();
  const isPro = usePlan((state) => state.tier === 'pro');
  return (
    <ListSection heading="Your plan">
      <ListRow
        icon={Sparkles}
        tone="accent"
        title={isPro ? 'Pro' : 'Free plan'}
        description={usePlanStatus()}
        onPress={isPro ? undefined : () => navigation.navigate('Paywall')}
      />
      <AllowanceRow action="photo" icon={Camera} />
      <AllowanceRow action="report" icon={FileText} />
    </ListSection>
  );
}
