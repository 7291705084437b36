import { AboutScreen } from '@/screens/settings/About.screen';
import { HealthAccessSheet } from '@/screens/settings/HealthAccess.sheet';
import { PrivacySheet } from '@/screens/settings/Privacy.sheet';
import { SettingsScreen } from '@/screens/settings/Settings.screen';
import { TargetsSheet } from '@/screens/settings/Targets.sheet';
import { TermsSheet } from '@/screens/settings/Terms.sheet';
import { YourDataScreen } from '@/screens/settings/YourData.screen';
import { AS_SHEET, Stack } from './stack';

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
    <Stack.Screen name="About" getComponent={() => AboutScreen} options={{ title: 'Data and credits' }} />
    <Stack.Screen name="YourData" getComponent={() => YourDataScreen} options={{ title: 'Your data' }} />
    <Stack.Screen name="Privacy" getComponent={() => PrivacySheet} options={AS_SHEET} />
    <Stack.Screen name="Terms" getComponent={() => TermsSheet} options={AS_SHEET} />
    <Stack.Screen name="Targets" getComponent={() => TargetsSheet} options={AS_SHEET} />
    <Stack.Screen name="HealthAccess" getComponent={() => HealthAccessSheet} options={AS_SHEET} />
  </Stack.Group>
);
