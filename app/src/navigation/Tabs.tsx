import { createBottomTabNavigator, type BottomTabHeaderProps } from '@react-navigation/bottom-tabs';
import Settings from 'lucide-react-native/icons/settings';
import { memo, type ReactElement } from 'react';
import { IconButton } from '@/components/Button';
import { Header } from '@/layouts/Header.layout';
import { useRootNavigation, type TabRoutes } from '@/routes';
import { LogScreen } from '@/screens/meals/Log.screen';
import { ReportsScreen } from '@/screens/reports/Reports.screen';
import { TodayScreen } from '@/screens/today/Today.screen';
import { TrendsScreen } from '@/screens/trends/Trends.screen';
import { guardScreen } from './guardScreen';
import { TabBar } from './TabBar';
import { TabScene } from './TabScene';

const Tab = createBottomTabNavigator<TabRoutes>();

const TabHeader = memo(function TabHeader({ title }: { title: string }) {
  const navigation = useRootNavigation();
  return (
    <Header title={title}>
      <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
    </Header>
  );
});

const header = ({ route }: BottomTabHeaderProps) => <TabHeader title={route.name} />;

const tabLayout = ({ children }: { children: ReactElement }) => (
  <TabScene>{guardScreen({ children })}</TabScene>
);

export function Tabs() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={tabLayout}
      screenOptions={{ header }}
    >
      <Tab.Screen name="Today" component={TodayScreen} options={{ headerShown: false }} />
      <Tab.Screen name="Trends" getComponent={() => TrendsScreen} />
      <Tab.Screen name="Log" getComponent={() => LogScreen} />
      <Tab.Screen name="Reports" getComponent={() => ReportsScreen} />
    </Tab.Navigator>
  );
}
