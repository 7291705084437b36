import './theme/global.css';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { HeroUINativeProviderRaw } from 'heroui-native/provider-raw';
import Database from 'lucide-react-native/icons/database';
import { useEffect } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { Later } from '@/components/Later';
import { PromptHost } from '@/components/prompt/ask';
import { ToastHost } from '@/components/toast';
import type { Devices } from '@/device/devices.types';
import { Failure } from '@/layouts/Failure.layout';
import { Navigation } from '@/navigation/Navigation';
import { followDevice, launch, useLaunch } from '@/stores/lifecycle.store';
import { PaletteProvider } from '@/theme/colors';
import { FONTS } from '@/theme/fonts';

const HERO_UI = { devInfo: { stylingPrinciples: false } };

function Launched() {
  useEffect(followDevice, []);
  return <Navigation />;
}

function Content({ devices }: { devices: Devices }) {
  const [hasFonts, fontError] = useFonts(FONTS);
  const state = useLaunch();

  if (state.phase === 'opening' || !(hasFonts || fontError)) return null;
  if (state.phase === 'ready') return <Launched />;
  return (
    <Failure
      icon={Database}
      title="Your data could not be opened"
      message="Nothing has been deleted. Check that your iPhone has free space and the newest version of the app. Removing the app would delete your meals."
      cause={state.cause}
    >
      <Button label="Try again" onPress={() => void launch(devices)} />
    </Failure>
  );
}

/** Shows what `launch` opens. Calling that first lets storage open while the screen is being built. */
export function App({ devices }: { devices: Devices }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <HeroUINativeProviderRaw config={HERO_UI}>
            <PaletteProvider>
              <View className="flex-1 bg-background">
                <Content devices={devices} />
                <Later>
                  <ToastHost />
                  <PromptHost />
                </Later>
              </View>
            </PaletteProvider>
            <StatusBar style="auto" />
          </HeroUINativeProviderRaw>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
