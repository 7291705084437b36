import { WindowPills } from '@/components/WindowPills';
import { useRootNavigation } from '@/routes';
import { useTier } from '@/stores/plan.store';
import { chooseWindow, useWindow } from '@/stores/window.store';

export function WindowChoice() {
  const navigation = useRootNavigation();
  return (
    <WindowPills
      selected={useWindow()}
      tier={useTier()}
      onSelect={(days) => chooseWindow(navigation, days)}
    />
  );
}
