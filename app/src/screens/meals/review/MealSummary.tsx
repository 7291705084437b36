import { confidenceLevel } from '@health-trends/core/meals';
import type { Nutrition } from '@health-trends/core/model';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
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

interface MealSummaryProps {
  start: ReviewStart;
  totals: Nutrition;
  /** Named where the meal is not today's, as with an older photo. */
  otherDay: string | null;
  onScale: (factor: number) => void;
}

export function MealSummary({ start: { identity, estimate }, totals, otherDay, onScale }: MealSummaryProps) {
  const { photoUri, aiConfidence } = identity;
  const confidence = aiConfidence === null ? null : CONFIDENCE[confidenceLevel(aiConfidence)];
  const range = estimate?.kcalRange;
  return (
    <Card>
      <View className="flex-row flex-wrap items-center gap-x-4 gap-y-2">
        {photoUri && <MealPhoto name={photoUri} className="size-20" />}
        <View className="shrink grow basis-36 items-start gap-1">
          <Text variant="header">
            {formatFigure(totals.kcal)}
            <Text variant="secondary" className="tracking-normal">
              {' '}
              kcal
            </Text>
          </Text>
          <View className="max-w-full flex-row flex-wrap gap-1">
            {confidence && <Badge label={confidence.label} tone={confidence.tone} />}
            {otherDay && <Badge label={otherDay} icon={CalendarDays} />}
          </View>
        </View>
      </View>
      {estimate && (
        <Text variant="secondary">
          {range &&
            `From the photo, likely ${formatNumber(range.low)} to ${formatNumber(range.high)}\u00a0kcal. `}
          {confidence?.advice}
        </Text>
      )}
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
