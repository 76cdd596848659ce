import type { AlarmLimit } from '../../../src/domain/alarms/alarmLimit';
import type { ControlMode, ParameterKey, PumpKey } from '../../../src/domain/parameters/parameter';
import type { PidSettings } from '../../../src/domain/parameters/pid';
import type { AlarmMonitor } from '../alarms/alarmMonitor';
import type { PumpState } from '../pumps/pump';

export type ParameterChange =
  { setpoint: number } | { mode: ControlMode } | { output: number } | { doseTimeSec: number };

/** Replaces the sensor's reading. The simulated process continues to advance. */
export interface ReadingOverride {
  /** Null is a sensor fault. */
  value: number | null;
  /** If set, `updatedAt` stays at this time. */
  frozenAtMs?: number;
}

export interface ControlLoop {
  key: ParameterKey;
  mode: ControlMode;
  setpoint: number;
  min: number;
  max: number;
  /** 0 to 100 %; in effect in manual mode only. */
  manualOutput: number;
  /** The simulated quantity, without sensor noise. */
  processValue: number;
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

export interface PumpControlLoop extends ControlLoop {
  pump: PumpState;
}

export type ControlLoops = {
  [Key in ParameterKey]: Key extends PumpKey ? PumpControlLoop : ControlLoop;
};
