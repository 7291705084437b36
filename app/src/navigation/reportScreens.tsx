import { ReportScreen } from '@/screens/reports/Report.screen';
import { Stack } from './stack';

export const reportScreens = (
  <Stack.Screen name="Report" getComponent={() => ReportScreen} options={{ title: 'Report' }} />
);
