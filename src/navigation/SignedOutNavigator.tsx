import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, use, useEffect, useState } from 'react';

import type { SignInPrompt } from '../domain/connection/sessionEnd';
import { ConnectScreen } from '../screens/connect/ConnectScreen';
import { ManualEntryScreen } from '../screens/manualEntry/ManualEntryScreen';
import type { SignedOutRoutes } from '../screens/routes';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { PressGuardContext } from '../ui/PressGuard';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<SignedOutRoutes>();

export function SignedOutNavigator({
  signInPrompt,
}: {
  signInPrompt: SignInPrompt | null;
}): ReactNode {
  const theme = useNavigationTheme();
  const { blockPresses } = use(PressGuardContext);
  const screenOptions = useStackScreenOptions();
  const navigation = useNavigationContainerRef<SignedOutRoutes>();
  const signInRoutes = signInPrompt ? [{ name: 'SignIn', params: signInPrompt }] : [];
  const [initialPrompt] = useState(signInPrompt);
  // A tapped notification replaces the prompt.
  useEffect(() => {
    if (signInPrompt && signInPrompt !== initialPrompt) {
      navigation.navigate('SignIn', signInPrompt);
    }
  }, [initialPrompt, navigation, signInPrompt]);

  return (
    <NavigationContainer
      ref={navigation}
      theme={theme}
      onReady={blockPresses}
      onStateChange={blockPresses}
      initialState={{ routes: [{ name: 'Connect' }, ...signInRoutes] }}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Connect" component={ConnectScreen} />
        <Stack.Screen
          name="ManualEntry"
          component={ManualEntryScreen}
          options={{ title: 'Manual entry' }}
        />
        <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
