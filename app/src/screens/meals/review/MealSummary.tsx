import { confidenceLevel } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Columns';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { formatFigure } from '@/format/meals';
import { formatNumber } from '@/format/numbers';
import { MacroBars } from '../components/MacroBars';
import { MealPhoto } from '../components/MealPhoto';
import type { ReviewStart } from './reviewStart';

const CONFIDENCE = {
  high: { label: 'High confidence', tone: 'success', advice: 'Check the portions.' },
  medium: { label: 'Medium confidence', tone: 'warning', advice: 'Check the foods and portions.' },
  low: { label: 'Low confidence', tone: 'danger', advice: 'This is a guess, so check every food.' },
} as const;

const SCALES = { Halve: 0.5, Double: 2 };

function Confidence({ start: { identity, estimate } }: { start: ReviewStart }) {
  if (identity.aiConfidence === null) return null;
  const { label, tone, advice } = CONFIDENCE[confidenceLevel(identity.aiConfidence)];
  const range = estimate?.kcalRange;
  const likely =
    range && `From the photo, likely ${formatNumber(range.low)} to ${formatNumber(range.high)}\u00a0kcal. `;
  return (
    <Text variant="secondary">
      <Text variant="secondary" tone={tone} className="font-semibold">
        {label}
      </Text>
      {estimate ? ` · ${likely ?? ''}${advice}` : ' in the photo’s estimate.'}
    </Text>
  );
}

/** Portions are judged by eye, so a tap shows the photo across the card. */
function Photo({ name }: { name: string }) {
  const [isLarge, setLarge] = useState(false);
  return (
    <Tappable
      aria-label={isLarge ? 'Shrink the photo' : 'Enlarge the photo'}
      onPress={() => setLarge(!isLarge)}
      className={isLarge ? 'w-full' : undefined}
    >
      <MealPhoto name={name} className={isLarge ? 'aspect-square h-auto w-full' : 'size-22'} />
    </Tappable>
  );
}

interface MealSummaryProps {
  start: ReviewStart;
  name: string;
  /** Such as "Lunch · Today, 12:30". */
  when: string;
  /** Another day is picked out, since an older photo is easily taken for today's meal. */
  isToday: boolean;
  totals: Nutrition;
  onScale: (factor: number) => void;
}

export function MealSummary({ start, name, when, isToday, totals, onScale }: MealSummaryProps) {
  const { photoUri } = start.identity;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-3">
        {photoUri && <Photo name={photoUri} />}
        <View className={useIsTextLarge() ? 'basis-full' : 'shrink grow basis-36'}>
          <Text variant="strong" className="font-semibold">
            {name || 'New meal'}
          </Text>
          <Text variant="secondary" tone={isToday ? undefined : 'accent'}>
            {when}
          </Text>
          <Figure variant="statistic" figure={formatFigure(totals.kcal)} unit="kcal" />
        </View>
      </View>
      <Confidence start={start} />
      <MacroBars nutrition={totals} />
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(SCALES).map(([label, factor]) => (
          <Button
            key={label}
            label={label}
            spokenLabel={`${label} the meal`}
            variant="tertiary"
            className="min-h-11 grow"
            onPress={() => onScale(factor)}
          />
        ))}
      </View>
    </Card>
  );
}
