import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';

import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { MainScreen } from '../screens/main/MainScreen';
import type { SessionScreenProps, TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { useAppStores, useSessionStores } from '../screens/shared/storeContexts';
import { TabHeader } from '../screens/shared/TabHeader';
import { TrendScreen } from '../screens/trend/TrendScreen';
import { type Colors, useColors } from '../ui/theme';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  MAIN: LayoutGrid,
  TREND: ChartLine,
  SETTINGS: Settings,
  ALARM: Bell,
};

const MAX_BADGE_COUNT = 99;

export const TabNavigator = observer(function TabNavigator({
  navigation,
}: SessionScreenProps<'Tabs'>) {
  const colors = useColors();
  const { notificationStore } = useAppStores();
  const { alarmStore } = useSessionStores();

  const { hasUnhandledTap } = notificationStore;
  useEffect(() => {
    if (!hasUnhandledTap) {
      return;
    }
    notificationStore.setHasUnhandledTap(false);
    if (navigation.isFocused()) {
      navigation.navigate('Tabs', { screen: 'ALARM' });
    } else {
      navigation.navigate('Alarms', undefined, { pop: true });
    }
  }, [hasUnhandledTap, navigation, notificationStore]);
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name, colors)}>
      <Tab.Screen name="MAIN" component={MainScreen} />
      <Tab.Screen name="TREND" component={TrendScreen} />
      <Tab.Screen name="SETTINGS" component={SettingsScreen} />
      <Tab.Screen
        name="ALARM"
        component={AlarmScreen}
        options={{ tabBarBadge: formatBadge(alarmStore.unacknowledgedAlarms.length) }}
      />
    </Tab.Navigator>
  );
});

function formatBadge(count: number): string | undefined {
  if (count === 0) {
    return undefined;
  }
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}

function getTabOptions(tabName: keyof TabRoutes, colors: Colors): BottomTabNavigationOptions {
  const Icon = TAB_ICONS[tabName];
  return {
    header: () => <TabHeader />,
    tabBarIcon: ({ color }) => <Icon color={color} />,
    tabBarAccessibilityLabel: tabName,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelStyle: { fontSize: 11, fontWeight: '600' },
    tabBarStyle: { backgroundColor: colors.surface },
  };
}
