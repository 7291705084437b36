import { LIMITS } from '@health-trends/core/plan';
import type { LocalDate } from '@health-trends/core/time';
import Lock from 'lucide-react-native/icons/lock';
import { useMemo, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useRootNavigation } from '@/routes';
import { usePermission } from '@/stores/plan.store';

/** Holds a day back once it has left the tier's window, which midnight or an expiry can do to an open one. */
export function DayGate({ date, children }: { date: LocalDate; children: ReactNode }) {
  const navigation = useRootNavigation();
  const { action, refusal } = usePermission(useMemo(() => ({ date }), [date]));
  if (refusal === null) return children;
  return (
    <EmptyState
      icon={Lock}
      title={refusal === 'needsPro' ? 'This day needs Pro' : 'This day does not open'}
      message={`The last ${LIMITS.free.longestWindow} days open, and the last ${LIMITS.pro.longestWindow} with Pro.`}
    >
      {refusal === 'needsPro' && (
        <Button label="See Pro" onPress={() => navigation.navigate('Paywall', { reason: action })} />
      )}
    </EmptyState>
  );
}
