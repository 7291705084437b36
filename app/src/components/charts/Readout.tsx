import { METRICS, type MetricId, type SeriesPoint } from '@health-trends/core/scores';
import type { TagsByDate } from '@health-trends/core/tags';
import { addDays, type LocalDate } from '@health-trends/core/time';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatDay } from '@/format/dates';
import { LEFT_OUT } from '@/format/leftOut';
import { METRIC_DESCRIPTORS } from '@/format/metricDescriptors';
import { NO_BREAK } from '@/format/numbers';
import { Figure } from '../Columns';
import { Text } from '../Text';
import { zoneNameOf } from './zones';

/** The selected day, or else the latest with a value. */
export const shownPointOf = (points: readonly SeriesPoint[], selected: LocalDate | null) =>
  points.find(({ date }) => date === selected) ?? points.filter(({ value }) => value !== null).pop();

interface ReadoutProps {
  metric: MetricId;
  points: readonly SeriesPoint[];
  shown: SeriesPoint;
  tags: TagsByDate;
  today: LocalDate;
  hasAverage?: boolean;
  /** A link beside the figure. */
  children?: ReactNode;
}

/** One day of a chart in words. */
export function Readout({ metric, points, shown, tags, today, hasAverage = true, children }: ReadoutProps) {
  const { figure, unit } = METRIC_DESCRIPTORS[metric];
  const { date, value, average } = shown;
  const isSoFar = (point: SeriesPoint) => point.date === today && point.leftOut === 'unfinished';
  const when = formatDay(date, today) + (isSoFar(shown) ? ' so far' : '');

  function noteOf(point: SeriesPoint): string {
    const reason = point.leftOut && !isSoFar(point) && `Left out: ${LEFT_OUT[point.leftOut].label}`;
    const own = tags.get(point.date) ?? [];
    // A morning's reading follows from the day before it.
    const before = METRICS[metric].accrues
      ? []
      : (tags.get(addDays(point.date, -1)) ?? []).filter((tag) => !own.includes(tag));
    const notes = [
      reason,
      own.length > 0 && `Tagged ${own.join(', ')}`,
      before.length > 0 && `Day before: ${before.join(', ')}`,
    ];
    return notes.filter(Boolean).join(' · ');
  }

  return (
    <View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        {value === null ? (
          <Figure variant="statistic" figure="No data" />
        ) : (
          <Figure variant="statistic" figure={figure(value)} unit={zoneNameOf(metric, value) ?? unit} />
        )}
        {children}
      </View>
      <Text variant="secondary">
        {hasAverage && average !== null ? `${when} · 7-day average ${figure(average)}` : when}
      </Text>
      {/* The line keeps its room, so that the chart stays still under a moving finger. */}
      {points.some(noteOf) && (
        <Text variant="secondary" className="font-medium text-foreground">
          {noteOf(shown) || NO_BREAK}
        </Text>
      )}
    </View>
  );
}
