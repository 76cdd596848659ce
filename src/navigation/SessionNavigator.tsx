import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { ParameterDetailScreen } from '../screens/parameterDetail/ParameterDetailScreen';
import type { SessionRoutes } from '../screens/routes';
import { useSessionStores } from '../screens/shared/storeContexts';
import { STACK_SCREEN_OPTIONS, useNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<SessionRoutes>();

export function SessionNavigator(): ReactNode {
  const theme = useNavigationTheme();
  const { parameterStore } = useSessionStores();
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Overview' }}
        />
        <Stack.Screen
          name="ParameterDetail"
          component={ParameterDetailScreen}
          options={({ route }) => ({
            title: parameterStore.findParameter(route.params.parameterKey)?.label,
          })}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
