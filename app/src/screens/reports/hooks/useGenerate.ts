import type { WindowDays } from '@health-trends/core/model';
import { AccessibilityInfo } from 'react-native';
import { askConsent } from '@/components/askConsent';
import { showToast } from '@/components/toast';
import { useRootNavigation } from '@/routes';
import { ensureConsent } from '@/stores/consent.store';
import { whenAllowed } from '@/stores/paywall.store';
import { generateReport, useReports } from '@/stores/reports.store';

/** Asks what must be asked, writes the report and opens it. A user who has moved on is told instead. */
export function useGenerate(): (windowDays: WindowDays) => void {
  const navigation = useRootNavigation();

  async function generate(windowDays: WindowDays) {
    if (!(await ensureConsent('report', askConsent))) return;
    const outcome = await generateReport(windowDays);
    if (outcome?.status === 'done') {
      const open = () => navigation.navigate('Report', { id: outcome.id });
      if (navigation.isFocused()) open();
      else showToast('Your report is ready.', { label: 'Read', onPress: open });
    } else if (outcome) {
      const isInList = useReports.getState().reports[0]?.error === outcome.message;
      const message = `Report failed. ${outcome.message}`;
      if (isInList && navigation.isFocused()) AccessibilityInfo.announceForAccessibility(message);
      else showToast(message);
    }
  }

  return (windowDays) => whenAllowed(navigation, windowDays, () => void generate(windowDays));
}
