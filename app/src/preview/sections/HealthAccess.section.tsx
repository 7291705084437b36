import { HEALTH_TYPES, NUTRIENTS, type Nutrient } from '@health-trends/core/model';
import { HEALTH_TYPE_WORDING } from '@/format/healthTypes';
import { Action, Hint, Row, Section, Toggle } from '../controls';
import { ACCESS_SECTION_ID } from '../devices';
import { usePhone } from '../panel.store';
import { changePhone, forgetAsking } from '../phone';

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
        This stands in for the Health app’s switches. A denied kind looks to the app as if it had no data.
      </Hint>
      <Row>
        <Action label="Allow all" onPress={() => changePhone({ deniedReads: [], deniedWrites: [] })} />
        <Action
          label="Deny all"
          onPress={() => changePhone({ deniedReads: [...HEALTH_TYPES], deniedWrites: [...NUTRIENTS] })}
        />
      </Row>
      <div>
        {HEALTH_TYPES.map((type) => (
          <Toggle
            key={type}
            label={`Read ${HEALTH_TYPE_WORDING[type].name}`}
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
      <Row>
        <Action label="Never asked for mindful sessions" onPress={() => forgetAsking(['mindful'])} />
        <Action label="Never asked at all" onPress={() => forgetAsking(HEALTH_TYPES)} />
      </Row>
    </Section>
  );
}
