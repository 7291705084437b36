import type { WindowDays } from '@health-trends/core/model';
import { MIN_REPORT_DAYS } from '@health-trends/core/reports';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { AllowanceNote } from '@/components/AllowanceNote';
import { Button } from '@/components/Button';
import { Card, CardHeading } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { OfflineNotice } from '@/components/OfflineNotice';
import { WindowPills } from '@/components/WindowPills';
import { countOf } from '@/format/numbers';
import { useRootNavigation } from '@/routes';
import { useToday } from '@/stores/clock.store';
import { whenAllowed } from '@/stores/paywall.store';
import { usePermission } from '@/stores/plan.store';
import { TOO_FEW_DAYS, useDaysWithData, useReports } from '@/stores/reports.store';
import { chooseWindow, useWindows } from '@/stores/window.store';

interface GenerateCardProps {
  isReachable: boolean;
  onGenerate: (windowDays: WindowDays) => void;
}

const CardFor = memo(function CardFor({
  windowDays,
  isReachable,
  onGenerate,
}: GenerateCardProps & { windowDays: WindowDays }) {
  const navigation = useRootNavigation();
  const daysWithData = useDaysWithData(windowDays);
  const permission = usePermission('report');
  const isWriting = useReports((state) => state.isWriting);
  const today = useToday();
  const hasEnough = daysWithData >= MIN_REPORT_DAYS;
  const generate = () => onGenerate(windowDays);

  return (
    <Card>
      <CardHeading
        title="New report"
        caption={`From the last ${windowDays} days · ${countOf(daysWithData, 'day')} with data`}
      />
      <WindowPills
        selected={windowDays}
        tier={permission.tier}
        onSelect={(chosen) => chooseWindow(navigation, chosen)}
      />
      <Button
        label="Generate"
        icon={Sparkles}
        onPress={generate}
        isDisabled={isWriting || !(isReachable && hasEnough && permission.isAllowed)}
      />
      {!isReachable && <OfflineNotice message="You can still read your past reports." />}
      {!hasEnough && (
        <Notice
          title={TOO_FEW_DAYS}
          message="Carry your iPhone, wear your watch or log your meals. If Health has your data already, the app may lack access."
          icon={CalendarDays}
          action={{ label: 'Allow access in Settings', onPress: () => navigation.navigate('HealthAccess') }}
        />
      )}
      <AllowanceNote
        permission={permission}
        today={today}
        onUpgrade={() => whenAllowed(navigation, 'report', generate)}
      />
    </Card>
  );
});

/** Trends shares the window, and a change there does not wait for this card. */
export function GenerateCard(props: GenerateCardProps) {
  return <CardFor {...props} windowDays={useWindows(useRootNavigation()).top} />;
}
