import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Tappable } from '@/components/Tappable';
import { Text } from '@/components/Text';
import type { TabRoutes } from '@/routes';
import { useWarmTabs } from './useWarmTabs';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Today: Sun,
  Trends: ChartLine,
  Log: Utensils,
  Reports: FileText,
};

type TabProps = Pick<BottomTabBarProps, 'navigation'> & {
  name: keyof TabRoutes;
  routeKey?: string;
  isActive: boolean;
};

const Tab = memo(function Tab({ name, routeKey, isActive, navigation }: TabProps) {
  function open() {
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <Tappable
      aria-label={name}
      aria-current={isActive ? 'page' : undefined}
      accessibilityState={{ selected: isActive }}
      onPress={open}
      className="flex-1 items-center justify-center gap-0.5"
    >
      <Icon
        icon={ICONS[name]}
        size={26}
        color={isActive ? 'foreground' : 'muted'}
        strokeWidth={isActive ? 2.4 : 1.8}
      />
      <Text
        variant="caption"
        allowFontScaling={false}
        className={isActive ? 'font-semibold text-[12px] text-foreground' : 'text-[12px]'}
      >
        {name}
      </Text>
    </Tappable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  useWarmTabs(navigation);
  const tab = (name: keyof TabRoutes) => (
    <Tab
      name={name}
      routeKey={state.routes.find((route) => route.name === name)?.key}
      isActive={state.routes[state.index]?.name === name}
      navigation={navigation}
    />
  );

  return (
    <View role="navigation" className="bg-background">
      <View
        className="rounded-t-3xl bg-surface shadow-surface"
        style={{ paddingBottom: Math.max(insets.bottom - 8, 8) }}
      >
        <View className="h-17 flex-row px-2 pt-1">
          {tab('Today')}
          {tab('Trends')}
          <Tappable
            aria-label="Capture a meal"
            onPress={() => navigation.navigate('Capture')}
            className="-mt-5 size-19 items-center justify-center rounded-full border-4 border-background bg-accent"
          >
            <Icon icon={Plus} size={38} color="accent-foreground" strokeWidth={1.6} />
          </Tappable>
          {tab('Log')}
          {tab('Reports')}
        </View>
      </View>
    </View>
  );
}
