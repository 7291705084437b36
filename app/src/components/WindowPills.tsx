import { WINDOWS, type Tier, type WindowDays } from '@health-trends/core/model';
import { allowedWindow } from '@health-trends/core/plan';
import { Pills } from './Pills';

interface WindowPillsProps {
  selected: WindowDays;
  tier: Tier;
  /** Called for a locked window too, so that it can open the Paywall. */
  onSelect: (days: WindowDays) => void;
}

export function WindowPills({ selected, tier, onSelect }: WindowPillsProps) {
  const options = WINDOWS.map((value) => ({
    value,
    label: `${value} days`,
    isLocked: allowedWindow(value, tier) !== value,
  }));
  return <Pills label="Window" options={options} selected={selected} onSelect={onSelect} />;
}
