import type { HealthRoutes } from './health.routes';
import type { MealRoutes } from './meal.routes';
import type { PlanRoutes } from './plan.routes';
import type { ReportRoutes } from './report.routes';
import type { ScanRoutes } from './scan.routes';
import type { SettingsRoutes } from './settings.routes';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = { Today: undefined; Trends: undefined; Log: undefined; Reports: undefined };

export type RootRoutes = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
} & HealthRoutes &
  MealRoutes &
  PlanRoutes &
  ReportRoutes &
  ScanRoutes &
  SettingsRoutes;

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>;

export const useRootNavigation = () => useNavigation<NativeStackNavigationProp<RootRoutes>>();
