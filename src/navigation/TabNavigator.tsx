import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';

import { MainScreen } from '../screens/main/MainScreen';
import type { TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabHeader } from '../screens/shared/TabHeader';
import { UnavailableScreen } from '../screens/unavailable/UnavailableScreen';
import { type Colors, useColors } from '../ui/theme';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  MAIN: LayoutGrid,
  TREND: ChartLine,
  SETTINGS: Settings,
  ALARM: Bell,
};

export function TabNavigator(): ReactNode {
  const colors = useColors();
  return (
    <Tab.Navigator screenOptions={({ route }) => getTabOptions(route.name, colors)}>
      <Tab.Screen name="MAIN" component={MainScreen} />
      <Tab.Screen name="TREND" component={UnavailableScreen} />
      <Tab.Screen name="SETTINGS" component={SettingsScreen} />
      <Tab.Screen name="ALARM" component={UnavailableScreen} />
    </Tab.Navigator>
  );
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
