import { ActivityIndicator, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card, CardHeading } from '@/components/Card';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import { useIsTextLarge } from '@/components/useIsTextLarge';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import type { StoredReport } from '@/stores/reports.store';
import { useColor } from '@/theme/colors';
import { confirmDelete } from '../confirmDelete';
import { reportTitle } from '../reportTitle';

interface ReportRowProps {
  report: StoredReport;
  canRetry: boolean;
  onRetry: () => void;
}

function Progress() {
  return (
    <Card className="flex-row items-center">
      <ActivityIndicator aria-label="Writing" color={useColor('accent-ink')} />
      <View className="flex-1">
        <Text variant="strong">Writing your report…</Text>
        <Text variant="secondary">This takes up to half a minute.</Text>
      </View>
    </Card>
  );
}

export function ReportRow({ report, canRetry, onRetry }: ReportRowProps) {
  const navigation = useRootNavigation();
  const title = reportTitle(report, useToday());
  const caption = `${report.windowDays}-day report`;
  // Two lines of large text would hold only a few words.
  const hasPreview = !useIsTextLarge();

  if (report.status === 'pending') return <Progress />;
  if (report.status === 'failed') {
    return (
      <Card>
        <CardHeading title={title} caption={caption}>
          <Badge label="Failed" tone="danger" />
        </CardHeading>
        <Text variant="secondary">{report.error}</Text>
        <View className="flex-row flex-wrap gap-2">
          <Button
            label="Retry"
            variant="tertiary"
            className="grow"
            isDisabled={!canRetry}
            onPress={onRetry}
          />
          <Button
            label="Remove"
            spokenLabel="Remove failed report"
            variant="tertiary"
            className="grow"
            onPress={() => void confirmDelete(report)}
          />
        </View>
      </Card>
    );
  }
  return (
    <Tappable
      aria-label={`${caption}, ${title}`}
      onPress={() => navigation.navigate('Report', { id: report.id })}
    >
      <Card className="gap-2">
        <CardHeading title={title} caption={caption} hasChevron />
        {hasPreview && (
          <Text variant="secondary" numberOfLines={2} className="text-foreground">
            {report.sections[0]?.body}
          </Text>
        )}
      </Card>
    </Tappable>
  );
}
