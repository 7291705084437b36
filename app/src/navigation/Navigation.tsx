import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { NativeStackHeaderProps } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Header } from '@/layouts/Header.layout';
import { OnboardingScreen } from '@/screens/onboarding/Onboarding.screen';
import { useSettings } from '@/stores/settings.store';
import { useColor } from '@/theme/colors';
import { guardScreen } from './guardScreen';
import { healthScreens } from './healthScreens';
import { mealScreens } from './mealScreens';
import { planScreens } from './planScreens';
import { reportScreens } from './reportScreens';
import { scanScreens } from './scanScreens';
import { settingsScreens } from './settingsScreens';
import { Stack } from './stack';
import { Tabs } from './Tabs';

const header = ({ route, options, navigation }: NativeStackHeaderProps) => (
  <Header title={options.title ?? route.name} onBack={navigation.goBack} />
);

export function Navigation() {
  // Until the disclaimer is accepted, no other screen exists to be reached.
  const isAdmitted = useSettings((settings) => settings.disclaimerAccepted && settings.onboarded);
  const background = useColor('background');
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenLayout={guardScreen} screenOptions={{ header }}>
        {isAdmitted ? (
          <>
            <Stack.Screen name="Tabs" component={Tabs} options={{ headerShown: false }} />
            {healthScreens}
            {mealScreens}
            {planScreens}
            {reportScreens}
            {scanScreens}
            {settingsScreens}
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => OnboardingScreen}
            options={{ headerShown: false }}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
