import { BASELINE } from '@health-trends/core/scores';
import type { DayInput } from '@health-trends/core/today';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useRootNavigation } from '@/routes';
import { eitherOf, nameOfInput } from '../wording/inputs';

const ALLOW = 'Allow access in Settings';

/** Names the inputs that have been silent for weeks, since Health does not say whether reading was refused. */
export function AllowAccess({ inputs }: { inputs: DayInput[] }) {
  const navigation = useRootNavigation();
  if (inputs.length === 0) return null;
  const gap = `No ${eitherOf(inputs.map(nameOfInput))} in ${BASELINE.windowDays} days.`;
  return (
    <Tappable
      aria-label={`${gap} ${ALLOW}`}
      onPress={() => navigation.navigate('HealthAccess', { types: inputs })}
      className="-my-1 justify-center"
    >
      <Text variant="caption">{gap}</Text>
      <Text variant="caption" tone="accent" className="font-semibold">
        {ALLOW}
      </Text>
    </Tappable>
  );
}
