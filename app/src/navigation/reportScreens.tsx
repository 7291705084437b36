import { InboxScreen } from '@/screens/inbox/Inbox.screen';
import { ReportScreen } from '@/screens/reports/Report.screen';
import { Stack } from './stack';

export const reportScreens = (
  <Stack.Group>
    <Stack.Screen name="Report" getComponent={() => ReportScreen} options={{ title: 'Report' }} />
    <Stack.Screen name="Inbox" getComponent={() => InboxScreen} options={{ title: 'Auto-scan Inbox' }} />
  </Stack.Group>
);
