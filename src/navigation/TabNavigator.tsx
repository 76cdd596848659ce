import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { PlatformPressable } from '@react-navigation/elements';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import ChartLine from 'lucide-react-native/icons/chart-line';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Settings from 'lucide-react-native/icons/settings';
import { observer } from 'mobx-react-lite';
import { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { MainScreen } from '../screens/main/MainScreen';
import type { SessionScreenProps, TabRoutes } from '../screens/routes';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabHeader } from '../screens/shared/layout/TabHeader';
import { useAppStores, useSessionStores } from '../screens/shared/storeContexts';
import { TrendScreen } from '../screens/trend/TrendScreen';
import { type Colors, MIN_TOUCH_SIZE, SPACING, TEXT_STYLES, useColors } from '../ui/theme';
import { CoveredTabFreeze } from './CoveredTabFreeze';

const Tab = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, LucideIcon> = {
  MAIN: LayoutGrid,
  TREND: ChartLine,
  SETTINGS: Settings,
  ALARM: Bell,
};

const MAX_BADGE_COUNT = 99;
/** The default is only 32 points on an iPhone in landscape. */
const TAB_BAR_HEIGHT = MIN_TOUCH_SIZE + SPACING.tiny;

export const TabNavigator = observer(function TabNavigator({
  navigation,
}: SessionScreenProps<'Tabs'>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { notificationStore } = useAppStores();
  const { alarmStore, controller } = useSessionStores();

  const { unhandledTap } = notificationStore;

  useEffect(() => {
    notificationStore.clearTap();
    if (unhandledTap?.controllerId !== controller.id) {
      return;
    }
    if (unhandledTap.category === 'status') {
      navigation.navigate('Tabs', { screen: 'MAIN' }, { pop: true });
    } else if (navigation.isFocused()) {
      navigation.navigate('Tabs', { screen: 'ALARM' });
    } else {
      navigation.navigate('Alarms', undefined, { pop: true });
    }
  }, [controller.id, navigation, notificationStore, unhandledTap]);
  return (
    <CoveredTabFreeze navigation={navigation}>
      <Tab.Navigator
        screenOptions={({ route }) => getTabOptions(route.name, colors, insets.bottom)}
      >
        <Tab.Screen name="MAIN" component={MainScreen} />
        <Tab.Screen name="TREND" component={TrendScreen} />
        <Tab.Screen name="SETTINGS" component={SettingsScreen} />
        <Tab.Screen
          name="ALARM"
          component={AlarmScreen}
          options={getBadgeOptions(alarmStore.unacknowledgedAlarms.length)}
        />
      </Tab.Navigator>
    </CoveredTabFreeze>
  );
});

function getBadgeOptions(alarmCount: number): BottomTabNavigationOptions {
  if (alarmCount === 0) {
    return {};
  }
  return {
    tabBarBadge: alarmCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : alarmCount,
    // The tab's accessible name replaces its content, so screen readers skip the badge.
    tabBarButton: (props) => (
      <PlatformPressable {...props} aria-valuetext={`${alarmCount} not acknowledged`} />
    ),
  };
}

function getTabOptions(
  tabName: keyof TabRoutes,
  colors: Colors,
  bottomInset: number,
): BottomTabNavigationOptions {
  const Icon = TAB_ICONS[tabName];
  return {
    // A hidden tab renders nothing until it is shown again.
    freezeOnBlur: true,
    header: () => <TabHeader />,
    tabBarIcon: ({ color }) => <Icon color={color} />,
    tabBarAccessibilityLabel: tabName,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelStyle: TEXT_STYLES.tab,
    // Four larger labels would not fit across a phone, and the badge has a fixed height.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottomInset, backgroundColor: colors.surface },
  };
}
