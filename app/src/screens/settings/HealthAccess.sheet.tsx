import { HEALTH_TYPES, type HealthType } from '@health-trends/core/model';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FooterError } from '@/components/FooterError';
import { ListRow, ListSection } from '@/components/List';
import { Text } from '@/components/Text';
import { HEALTH_TYPE_WORDING } from '@/format/healthTypes';
import { Sheet } from '@/layouts/Sheet.layout';
import type { ScreenProps } from '@/routes';
import { openHealthApp, requestHealthAccess, useHealthAccess } from '@/stores/access.store';

/** What the scores need. Mindful sessions only refine them, and are asked for by themselves. */
const NEEDED_TYPES = HEALTH_TYPES.filter((type) => type !== 'mindful');

const ALL_AT_ONCE = 'Tap Turn On All, or turn on what you want to share.';

function lastStep({ types, isForMeals }: { types?: HealthType[]; isForMeals?: boolean }): string {
  const [verb, named] = isForMeals ? ['write', ['diet'] as const] : ['read', types];
  if (!named) return ALL_AT_ONCE;
  const switches = named.map((type) => HEALTH_TYPE_WORDING[type].switchName).join(', ');
  return `Among the data that it may ${verb}, turn on ${switches}.`;
}

function Steps({ last }: { last: string }) {
  const steps = [
    'In the Health app, tap your picture at the top right of Summary.',
    'Under Privacy, tap Apps, then Health Trends.',
    last,
  ];
  return (
    <>
      <Text variant="secondary" className="px-2">
        Health never tells an app that access is off: it only looks as if nothing was recorded.
      </Text>
      <Card className="gap-4">
        {steps.map((step, index) => (
          <View key={step} accessible className="flex-row items-start gap-3">
            <Text variant="strong" tone="accent" className="min-w-4">
              {index + 1}
            </Text>
            <Text className="flex-1">{step}</Text>
          </View>
        ))}
      </Card>
      <Text variant="caption" className="px-2">
        The same switches are in the iPhone’s Settings, under Privacy & Security, then Health. When you come
        back, the app reads Health again.
      </Text>
    </>
  );
}

function Reasons({ types }: { types: readonly HealthType[] }) {
  return (
    <ListSection heading="The app would like to read" footnote="Health asks you next, and you can say no.">
      {types.map((type) => (
        <ListRow
          key={type}
          title={HEALTH_TYPE_WORDING[type].switchName}
          description={HEALTH_TYPE_WORDING[type].reason}
        />
      ))}
    </ListSection>
  );
}

/** Asks where Health has not asked yet. Health asks only once, so after that it shows the way to its switches. */
export function HealthAccessSheet({ navigation, route: { params = {} } }: ScreenProps<'HealthAccess'>) {
  // As at opening, so that the sheet does not change while it closes.
  const [unasked] = useState(useHealthAccess.getState().unasked);
  const [error, setError] = useState<string | null>(null);
  const wanted: readonly HealthType[] = params.isForMeals ? ['diet'] : (params.types ?? NEEDED_TYPES);
  const canAsk = wanted.some((type) => unasked.includes(type));

  const close = () => navigation.isFocused() && navigation.goBack();
  const ask = () =>
    void requestHealthAccess().then(close, () => setError('Health could not ask. Please try again.'));
  const open = () =>
    void openHealthApp().catch(() => setError('Health did not open. Open it from the Home Screen.'));

  return (
    <Sheet
      title="Health access"
      onClose={navigation.goBack}
      footer={
        <>
          {error && <FooterError message={error} />}
          {canAsk ? <Button label="Continue" onPress={ask} /> : <Button label="Open Health" onPress={open} />}
        </>
      }
    >
      {canAsk ? <Reasons types={unasked} /> : <Steps last={lastStep(params)} />}
    </Sheet>
  );
}
