import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { use } from 'react';

import type { ParameterKey } from '../domain/parameters/parameter';
import { AboutParameterScreen } from '../screens/aboutParameter/AboutParameterScreen';
import { AbsenceScreen } from '../screens/absence/AbsenceScreen';
import { AlarmScreen } from '../screens/alarm/AlarmScreen';
import { AlarmDetailScreen } from '../screens/alarmDetail/AlarmDetailScreen';
import { AlarmLimitsScreen } from '../screens/alarmLimits/AlarmLimitsScreen';
import { AppSettingsScreen } from '../screens/appSettings/AppSettingsScreen';
import { CalibrationScreen } from '../screens/calibration/CalibrationScreen';
import { CalibrationStepsScreen } from '../screens/calibrationWizard/CalibrationStepsScreen';
import { CalibrationWizardScreen } from '../screens/calibrationWizard/CalibrationWizardScreen';
import { PhCorrectionScreen } from '../screens/calibrationWizard/PhCorrectionScreen';
import { CompareRunScreen } from '../screens/compareRun/CompareRunScreen';
import { DoseScreen } from '../screens/dose/DoseScreen';
import { FeedProfileScreen } from '../screens/feedProfile/FeedProfileScreen';
import { LoggerScreen } from '../screens/logger/LoggerScreen';
import { NetworkScreen } from '../screens/network/NetworkScreen';
import { ParameterDetailScreen } from '../screens/parameterDetail/ParameterDetailScreen';
import { PidScreen } from '../screens/pid/PidScreen';
import { PrepareRunScreen } from '../screens/prepareRun/PrepareRunScreen';
import type { SessionRoutes } from '../screens/routes';
import { RunScreen } from '../screens/run/RunScreen';
import { RunRecordScreen } from '../screens/runRecord/RunRecordScreen';
import { RunsScreen } from '../screens/runRecord/RunsScreen';
import { SampleScreen } from '../screens/sample/SampleScreen';
import { RenewSheet } from '../screens/shared/session/RenewSheet';
import { useAppStores, useSessionStores } from '../screens/shared/storeContexts';
import { useKeepScreenOn } from '../screens/shared/useKeepScreenOn';
import { AddUserScreen } from '../screens/users/AddUserScreen';
import { EditUserScreen } from '../screens/users/EditUserScreen';
import { UsersScreen } from '../screens/users/UsersScreen';
import { VesselScreen } from '../screens/vessel/VesselScreen';
import { PressGuardContext } from '../ui/PressGuard';
import { TabNavigator } from './TabNavigator';
import { useNavigationTheme } from './useNavigationTheme';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createNativeStackNavigator<SessionRoutes>();

export const SessionNavigator = observer(function SessionNavigator() {
  const theme = useNavigationTheme();
  const { blockPresses } = use(PressGuardContext);
  const screenOptions = useStackScreenOptions();
  const { accountStore, parameterStore } = useSessionStores();
  useKeepScreenOn(useAppStores().preferenceStore.preferences.isScreenKeptOn);
  const getLabel = ({ parameterKey }: { parameterKey: ParameterKey }): string =>
    parameterStore.getLabel(parameterKey);
  return (
    <NavigationContainer theme={theme} onReady={blockPresses} onStateChange={blockPresses}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: 'Overview' }}
        />
        <Stack.Screen
          name="ParameterDetail"
          component={ParameterDetailScreen}
          options={({ route }) => ({ title: getLabel(route.params) })}
        />
        <Stack.Screen
          name="AlarmLimits"
          component={AlarmLimitsScreen}
          options={({ route }) => ({ title: `${getLabel(route.params)} alarm limits` })}
        />
        <Stack.Screen
          name="Pid"
          component={PidScreen}
          options={({ route }) => ({ title: `${getLabel(route.params)} PID` })}
        />
        <Stack.Screen
          name="Dose"
          component={DoseScreen}
          options={({ route }) => ({ title: `Dose ${getLabel(route.params)}` })}
        />
        <Stack.Screen
          name="FeedProfile"
          component={FeedProfileScreen}
          options={({ route }) => ({ title: `${getLabel(route.params)} feed profile` })}
        />
        <Stack.Screen
          name="AboutParameter"
          component={AboutParameterScreen}
          options={({ route }) => ({ title: `About ${getLabel(route.params)}` })}
        />
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen
          name="PrepareRun"
          component={PrepareRunScreen}
          options={{ title: 'Prepare a run' }}
        />
        <Stack.Screen
          name="CompareRun"
          component={CompareRunScreen}
          options={{ title: 'Compare with' }}
        />
        <Stack.Screen name="Runs" component={RunsScreen} />
        <Stack.Screen
          name="RunRecord"
          component={RunRecordScreen}
          options={{ title: 'Run record' }}
        />
        <Stack.Screen
          name="Sample"
          component={SampleScreen}
          options={({ route }) => ({
            title: route.params.eventId === undefined ? 'Add sample' : 'Correct sample',
          })}
        />
        <Stack.Screen
          name="Absence"
          component={AbsenceScreen}
          options={{ title: 'While you were away' }}
        />
        <Stack.Screen name="Calibration" component={CalibrationScreen} />
        <Stack.Screen
          name="CalibrationWizard"
          component={CalibrationWizardScreen}
          options={({ route }) => ({ title: `Calibrate ${getLabel(route.params)}` })}
        />
        <Stack.Screen
          name="CalibrationSteps"
          component={CalibrationStepsScreen}
          options={({ route }) => ({ title: `${getLabel(route.params)} calibration` })}
        />
        <Stack.Screen
          name="PhCorrection"
          component={PhCorrectionScreen}
          options={{ title: 'Correct pH' }}
        />
        <Stack.Screen name="AppSettings" component={AppSettingsScreen} options={{ title: 'App' }} />
        <Stack.Screen name="Alarms" component={AlarmScreen} options={{ title: 'ALARM' }} />
        <Stack.Screen
          name="AlarmDetail"
          component={AlarmDetailScreen}
          options={{ title: 'Alarm' }}
        />
        <Stack.Screen
          name="Vessel"
          component={VesselScreen}
          options={{ title: 'Culture vessel' }}
        />
        <Stack.Screen name="Logger" component={LoggerScreen} options={{ title: 'Data logger' }} />
        <Stack.Screen name="Users" component={UsersScreen} />
        <Stack.Screen name="AddUser" component={AddUserScreen} options={{ title: 'Add user' }} />
        <Stack.Screen
          name="EditUser"
          component={EditUserScreen}
          options={({ route }) => ({ title: route.params.userName })}
        />
        <Stack.Screen name="Network" component={NetworkScreen} />
      </Stack.Navigator>
      {accountStore.isRenewing && <RenewSheet />}
    </NavigationContainer>
  );
});
