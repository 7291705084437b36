import { unitsOf, type Food, type Unit } from '@health-trends/core/foods';
import { WEIGHT_UNITS, isWeightUnit } from '@health-trends/core/meals';
import type { Units } from '@health-trends/core/model';
import { formatRoughWeight, formatUnit } from '@/format/meals';
import { Chip, ChipRow } from '../components/Chip';

interface UnitChipsProps {
  food: Food | null;
  name: string;
  units: Units;
  selected: Unit;
  onSelect: (unit: Unit) => void;
}

/** The user's unit of weight leads, so that it never needs a scroll. */
export function UnitChips({ food, name, units, selected, onSelect }: UnitChipsProps) {
  const weight = WEIGHT_UNITS[units];
  const labelOf = (unit: Unit) =>
    isWeightUnit(unit) || unit.name === 'ml'
      ? unit.name
      : `${unit.name} · ${formatRoughWeight(unit.grams, units)}`;
  return (
    <ChipRow>
      {[weight, ...unitsOf(food).filter((unit) => unit.name !== weight.name)].map((unit) => (
        <Chip
          key={unit.name}
          isAccented={unit.name === selected.name}
          label={labelOf(unit)}
          spokenLabel={`Measure ${name} in ${formatUnit(2, unit.name)}`}
          onPress={() => onSelect(unit)}
        />
      ))}
    </ChipRow>
  );
}
