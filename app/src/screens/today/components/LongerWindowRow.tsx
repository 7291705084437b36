import { LIMITS } from '@health-trends/core/plan';
import { ListRow, ListSection } from '@/components/List';
import { useRootNavigation } from '@/routes';
import { usePermission } from '@/stores/plan.store';

const LONGEST = LIMITS.pro.longestWindow;

/** Ends a list that the tier's window cuts short. */
export function LongerWindowRow() {
  const navigation = useRootNavigation();
  if (usePermission(LONGEST).isAllowed) return null;
  return (
    <ListSection>
      <ListRow
        title={`See the last ${LONGEST} days`}
        isLocked
        onPress={() => navigation.navigate('Paywall', { reason: LONGEST })}
      />
    </ListSection>
  );
}
