import type { Tier } from '@health-trends/core/model';
import { LIMITS, type Action } from '@health-trends/core/plan';
import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { FEATURES, featureOf } from '../wording';

const ROW = 'flex-row flex-wrap content-center items-center justify-end gap-y-1 px-4 py-3';

const spoken = (value: string | boolean) =>
  typeof value === 'string' ? value : value ? 'included' : 'not included';

function Cell({ value, tier }: { value: string | boolean; tier: Tier }) {
  const isPro = tier === 'pro';
  return (
    <View className="flex-1 items-center">
      {typeof value === 'string' ? (
        <Text variant="secondary" className={cn('text-center', isPro && 'font-semibold text-foreground')}>
          {value}
        </Text>
      ) : (
        <Icon icon={value ? Check : Minus} color={value ? 'accent-ink' : 'muted'} strokeWidth={2.5} />
      )}
    </View>
  );
}

/** The two plans side by side, with the row of the lock that was met picked out. */
export function Comparison({ reason }: { reason?: Action }) {
  // With large text a name stands above its values.
  const values = cn('flex-row items-center', useIsTextLarge() ? 'w-full' : 'w-[64%]');
  return (
    <ListSection>
      <View aria-hidden className={ROW}>
        <View className={values}>
          <Text variant="label" className="flex-1 text-center">
            Free
          </Text>
          <Text variant="label" tone="accent" className="flex-1 text-center">
            Pro
          </Text>
        </View>
      </View>
      {Object.entries(FEATURES).map(([id, { name, of }]) => (
        <View
          key={id}
          accessible
          role="group"
          aria-label={`${name}. Free: ${spoken(of(LIMITS.free))}. Pro: ${spoken(of(LIMITS.pro))}.`}
          className={cn(ROW, 'min-h-12', reason && id === featureOf(reason) && 'bg-accent/10')}
        >
          <Text variant="secondary" className="grow basis-1/3 font-medium text-foreground">
            {name}
          </Text>
          <View className={values}>
            <Cell value={of(LIMITS.free)} tier="free" />
            <Cell value={of(LIMITS.pro)} tier="pro" />
          </View>
        </View>
      ))}
    </ListSection>
  );
}
