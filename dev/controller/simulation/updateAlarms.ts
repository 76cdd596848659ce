import { isRunInProgress } from '../records/runRecord';
import type { ControllerState } from '../state';
import { MINUTE_MS } from '../time';
import {
  getAlarmCause,
  getAlarmDelayMs,
  isAlarmConditionMet,
  isAlarmEnabled,
  isInsideBand,
} from './alarmRules';
import { getCalibratingUserName } from './calibration';
import type { AlarmMonitor, ControlLoop } from './controlLoop';
import { readSensorWithoutNoise } from './sensor';

const SUPPRESSION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Raises and clears alarms at `state.currentTimeMs`. */
export function updateAlarms(state: ControllerState): void {
  for (const controlLoop of Object.values(state.controlLoops)) {
    if (isInsideBand(controlLoop, readSensorWithoutNoise(controlLoop))) {
      controlLoop.isApproaching = false;
    }
    const isInUse = isRunInProgress(state) || controlLoop.mode !== 'off';
    const isMonitored = isInUse && getCalibratingUserName(state, controlLoop.key) === null;
    for (const monitor of controlLoop.alarmMonitors) {
      updateStartupSuppression(state, controlLoop, monitor);
      const isSuppressed = monitor.suppressedUntilMs !== null;
      const isEnabled = isMonitored && isAlarmEnabled(controlLoop, monitor.type);
      if (isEnabled && !isSuppressed && isAlarmConditionMet(controlLoop, monitor)) {
        raiseAlarmIfDue(state, controlLoop, monitor);
      } else {
        resetMonitor(state, monitor);
      }
    }
  }
}

/** Returns when the earliest alarm delay or suppression ends; `Infinity` if there is none. */
export function getNextAlarmTimeoutMs(state: ControllerState): number {
  const endTimesMs = Object.values(state.controlLoops)
    .flatMap(({ alarmMonitors }) => alarmMonitors)
    .flatMap(({ dueAtMs, suppressedUntilMs }) => [dueAtMs, suppressedUntilMs])
    .filter((timeMs) => timeMs !== null);
  return Math.min(...endTimesMs);
}

/** A control loop that is switched on before a run usually starts outside its alarm limits. */
export function beginStartupSuppression(controlLoop: ControlLoop, timeMs: number): void {
  for (const monitor of controlLoop.alarmMonitors) {
    if (monitor.type !== 'sensorFault') {
      monitor.suppressedUntilMs = timeMs + SUPPRESSION_TIMEOUT_MS;
    }
  }
}

/** Ends the suppression if the value is inside the limit, on timeout, or if a run is in progress. */
function updateStartupSuppression(
  state: ControllerState,
  controlLoop: ControlLoop,
  monitor: AlarmMonitor,
): void {
  if (monitor.suppressedUntilMs === null) {
    return;
  }
  const isInsideLimit =
    readSensorWithoutNoise(controlLoop) !== null && !isAlarmConditionMet(controlLoop, monitor);
  if (isInsideLimit || state.currentTimeMs >= monitor.suppressedUntilMs || isRunInProgress(state)) {
    monitor.suppressedUntilMs = null;
  }
}

function raiseAlarmIfDue(
  { alarmLog, currentTimeMs }: ControllerState,
  controlLoop: ControlLoop,
  monitor: AlarmMonitor,
): void {
  if (monitor.activeAlarm) {
    return;
  }
  monitor.dueAtMs ??= currentTimeMs + getAlarmDelayMs(controlLoop, monitor.type);
  if (currentTimeMs >= monitor.dueAtMs) {
    const cause = getAlarmCause(controlLoop, monitor.type);
    monitor.activeAlarm = alarmLog.raiseAlarm(cause, currentTimeMs);
    monitor.dueAtMs = null;
  }
}

function resetMonitor({ alarmLog, currentTimeMs }: ControllerState, monitor: AlarmMonitor): void {
  if (monitor.activeAlarm) {
    alarmLog.clearAlarm(monitor.activeAlarm, currentTimeMs);
  }
  monitor.activeAlarm = null;
  monitor.dueAtMs = null;
}
