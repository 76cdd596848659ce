import type { AlarmLimit } from '../../../src/domain/alarmLimit';
import type { ControlMode, ParameterKey } from '../../../src/domain/parameter';
import type { AlarmMonitor } from '../alarms/alarmMonitor';

export type ParameterChange = { setpoint: number } | { mode: ControlMode } | { output: number };

/** Replaces the sensor's reading. The simulated process continues underneath. */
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
  /** Substrate pumps only. */
  totalVolumeMl?: number;
}
