import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootRoutes } from '@/routes';

export const Stack = createNativeStackNavigator<RootRoutes>();

/** The options of a screen that draws the Sheet layout. */
export const AS_SHEET = { presentation: 'modal', headerShown: false } as const;
