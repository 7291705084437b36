import { NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import { READ_TYPES, type ReadType } from '@/device/health/localHealth';
import { Action, Hint, Row, Section, Toggle } from '../controls';
import { ACCESS_SECTION_ID } from '../devices';
import { usePhone } from '../panel.store';
import { changePhone } from '../phone';

const READ_NAMES: Record<ReadType, string> = {
  steps: 'steps',
  activeKcal: 'active energy',
  heartRate: 'heart rate',
  restingHr: 'resting heart rate',
  hrv: 'HRV',
  sleep: 'sleep',
  workouts: 'workouts',
  vo2max: 'VO2max',
  diet: 'nutrition',
};

const WRITE_NAMES: Record<Nutrient, string> = {
  kcal: 'calories',
  protein: 'protein',
  carbs: 'carbs',
  fat: 'fat',
};

const withAnswer = <Kind,>(denied: Kind[], kind: Kind, isAllowed: boolean) =>
  isAllowed ? denied.filter((other) => other !== kind) : [...denied, kind];

export function HealthAccessSection() {
  const { deniedReads, deniedWrites, isLocked } = usePhone();
  const denied = deniedReads.length + deniedWrites.length;
  const status = denied === 0 ? 'All allowed' : `${denied} denied`;
  return (
    <Section id={ACCESS_SECTION_ID} title="Health access" status={isLocked ? 'Locked' : status}>
      <Hint>
        This stands in for the iPhone’s Settings. A denied kind looks to the app as if it had no data.
      </Hint>
      <Row>
        <Action label="Allow all" onPress={() => changePhone({ deniedReads: [], deniedWrites: [] })} />
        <Action
          label="Deny all"
          onPress={() => changePhone({ deniedReads: [...READ_TYPES], deniedWrites: [...NUTRIENTS] })}
        />
      </Row>
      <div>
        {READ_TYPES.map((type) => (
          <Toggle
            key={type}
            label={`Read ${READ_NAMES[type]}`}
            isOn={!deniedReads.includes(type)}
            onChange={(isOn) => changePhone({ deniedReads: withAnswer(deniedReads, type, isOn) })}
          />
        ))}
        {NUTRIENTS.map((nutrient) => (
          <Toggle
            key={nutrient}
            label={`Write ${WRITE_NAMES[nutrient]}`}
            isOn={!deniedWrites.includes(nutrient)}
            onChange={(isOn) => changePhone({ deniedWrites: withAnswer(deniedWrites, nutrient, isOn) })}
          />
        ))}
        <Toggle
          label="Health is locked"
          isOn={isLocked}
          onChange={(isOn) => changePhone({ isLocked: isOn })}
        />
      </div>
    </Section>
  );
}
