import { type NavigatorScreenParams, useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Alarm } from '../domain/alarms/alarm';
import type { ProbeKey } from '../domain/calibration/calibration';
import type { SignInPrompt } from '../domain/connection/sessionEnd';
import type { ParameterKey, PumpKey } from '../domain/parameters/parameter';

export type SignedOutRoutes = {
  Connect: undefined;
  ManualEntry: undefined;
  SignIn: SignInPrompt;
};

export type TabRoutes = {
  MAIN: undefined;
  TREND: undefined;
  SETTINGS: undefined;
  ALARM: undefined;
};

export type RunSection = 'summary' | 'samples' | 'chart' | 'timeline';

export type SessionRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  ParameterDetail: { parameterKey: ParameterKey };
  AlarmLimits: { parameterKey: ParameterKey };
  Pid: { parameterKey: ParameterKey };
  Dose: { parameterKey: PumpKey };
  FeedProfile: { parameterKey: PumpKey };
  AboutParameter: { parameterKey: ParameterKey };
  Run: undefined;
  PrepareRun: undefined;
  Runs: undefined;
  CompareRun: undefined;
  RunRecord: { runId: string; section: RunSection };
  /** Corrects or withdraws the sample of `eventId`; without it, adds one. */
  Sample: { runId: string; eventId?: string };
  Absence: { fromMs: number };
  Calibration: undefined;
  CalibrationWizard: { parameterKey: ProbeKey };
  CalibrationSteps: { parameterKey: ProbeKey };
  PhCorrection: undefined;
  /** The ALARM tab's content above another screen, whose edits are kept. */
  Alarms: undefined;
  AlarmDetail: { alarm: Alarm };
  AppSettings: undefined;
  Vessel: undefined;
  Logger: undefined;
  Users: undefined;
  AddUser: undefined;
  EditUser: { userName: string };
  Network: undefined;
};

export type SignedOutScreenProps<Name extends keyof SignedOutRoutes> = NativeStackScreenProps<
  SignedOutRoutes,
  Name
>;

export type SessionScreenProps<Name extends keyof SessionRoutes> = NativeStackScreenProps<
  SessionRoutes,
  Name
>;

export function useSessionNavigation(): NativeStackNavigationProp<SessionRoutes> {
  return useNavigation();
}
