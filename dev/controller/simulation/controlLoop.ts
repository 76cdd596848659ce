import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { FeedStep } from '../../../src/domain/feed/feedProfile';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import type { PidKey } from '../parameters';
import type { StoredAlarm } from '../records/AlarmLog';

export type ParameterChange =
  | { setpoint: number }
  | { mode: ControlMode }
  | { output: number }
  | { doseTimeSec: number }
  | { profileElapsedSec: number }
  | { bottleVolumeMl: number | null };

/** Replaces the sensor's reading. The simulated process continues to advance. */
export interface ReadingOverride {
  /** Null is a sensor fault. */
  value: number | null;
  /** If set, `updatedAt` stays at this time. */
  frozenAt?: string;
}

/** The state of one alarm type of one parameter. */
export interface AlarmMonitor {
  type: AlarmType;
  /** While a delay is running: when the alarm will be raised if its condition persists. */
  dueAtMs?: number;
  /** While the start-up suppression is in effect: when it times out. */
  suppressedUntilMs?: number;
  /** The alarm that is raised and not yet cleared. */
  activeAlarm?: StoredAlarm;
}

/** The state that a substrate pump has in addition to its control loop. */
export interface PumpState {
  totalVolumeMl: number;
  /** Null unless a user has entered it. */
  bottleVolumeMl: number | null;
  maxFlowMlPerHour: number;
  feedSteps: FeedStep[];
  profileElapsedMs: number;
  /** `flowMlPerHour` is the flow into the vessel, which is 0 during a calibration. */
  lastDose: {
    startedAtMs: number;
    endsAtMs: number;
    flowMlPerHour: number;
    isRunning: boolean;
  } | null;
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
  readingOverride?: ReadingOverride;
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
