// A control loop that is switched on before a run usually starts outside its alarm limits.
import type { ControlLoop } from '../simulation/controlLoop';
import { readSensorWithoutNoise } from '../simulation/sensor';
import type { ControllerState } from '../state';
import { MINUTE_MS } from '../time';
import type { AlarmMonitor } from './alarmMonitor';
import { isAlarmConditionMet } from './alarmRules';

const SUPPRESSION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Suppresses the control loop's low, high and overshoot alarms. */
export function beginStartupSuppression(controlLoop: ControlLoop, timeMs: number): void {
  for (const monitor of controlLoop.alarmMonitors) {
    if (monitor.type !== 'sensorFault') {
      monitor.suppressedUntilMs = timeMs + SUPPRESSION_TIMEOUT_MS;
    }
  }
}

/** Ends the suppression if the value is inside the limit, on timeout, or if a run is in progress. */
export function updateStartupSuppression(
  { run, currentTimeMs }: ControllerState,
  controlLoop: ControlLoop,
  monitor: AlarmMonitor,
): void {
  if (monitor.suppressedUntilMs === null) {
    return;
  }
  const isInsideLimit =
    readSensorWithoutNoise(controlLoop) !== null && !isAlarmConditionMet(controlLoop, monitor);
  if (isInsideLimit || currentTimeMs >= monitor.suppressedUntilMs || run.state === 'running') {
    monitor.suppressedUntilMs = null;
  }
}
