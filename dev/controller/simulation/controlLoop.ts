import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import type { AlarmRecord } from '../records/AlarmLog';
import type { PidKey } from './parameterModels';

export type ParameterChange =
  | { setpoint: number }
  | { mode: ControlMode }
  | { output: number }
  | { doseTimeSec: number }
  | PumpChange;

export type PumpChange = { profileElapsedSec: number } | { bottleVolumeMl: number | null };

/** Replaces the sensor's reading. The simulated process continues to advance. */
export interface ReadingOverride {
  /** Null is a sensor fault. */
  value: number | null;
  /** If set, `updatedAt` stays at this time. */
  frozenAtMs?: number;
}

/** The state of one alarm type of one parameter. */
export interface AlarmMonitor {
  type: AlarmType;
  /** When the alarm will be raised if its condition persists; null unless a delay is running. */
  dueAtMs: number | null;
  /** When the start-up suppression times out; null unless it is in effect. */
  suppressedUntilMs: number | null;
  /** The alarm that is raised and not yet cleared. */
  activeAlarm: AlarmRecord | null;
}

export interface DoseRecord {
  startedAtMs: number;
  endsAtMs: number;
  /** The flow into the vessel, which is 0 during a calibration. */
  flowMlPerHour: number;
  isRunning: boolean;
}

/** The state that a substrate pump has in addition to its control loop. */
export interface PumpState {
  totalVolumeMl: number;
  /** Null unless a user has entered it. */
  bottleVolumeMl: number | null;
  maxFlowMlPerHour: number;
  feedSteps: FeedStep[];
  profileElapsedMs: number;
  lastDose: DoseRecord | null;
}

export interface ControlLoop {
  key: ParameterKey;
  mode: ControlMode;
  setpoint: number;
  /** True from a change of `setpoint` until the value is first inside the overshoot band. */
  isApproaching: boolean;
  min: number;
  max: number;
  /** 0 to 100 %; in effect in manual mode only. */
  manualOutput: number;
  /** The simulated quantity, without sensor noise. */
  processValue: number;
  /** How far the calibrations since the start have moved the reading. */
  calibrationOffset: number;
  readingOverride: ReadingOverride | null;
  alarmLimit: AlarmLimit;
  /** One for each alarm type, most severe first. */
  alarmMonitors: AlarmMonitor[];
  /** Absent for foam, level and the substrate pumps. The simulation ignores it. */
  pidSettings?: PidSettings;
  /** Foam and level only. The simulation ignores it. */
  doseTimeSec?: number;
  /** Substrate pumps only. */
  pump?: PumpState;
}

export type ControlLoops = Record<ParameterKey, ControlLoop> &
  Record<PidKey, { pidSettings: PidSettings }> &
  Record<PumpKey, { pump: PumpState }>;
