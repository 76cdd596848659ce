import { getCalibratingUserName } from '../calibration/probe';
import type { ControlLoop } from '../simulation/controlLoop';
import type { ControllerState } from '../state';
import type { AlarmMonitor } from './alarmMonitor';
import { getAlarmCause, getAlarmDelayMs, isAlarmConditionMet, isAlarmEnabled } from './alarmRules';

/** Raises and clears alarms at `state.currentTimeMs`. */
export function updateAlarms(state: ControllerState): void {
  for (const controlLoop of Object.values(state.controlLoops)) {
    const isInUse = state.run.state === 'running' || controlLoop.mode !== 'off';
    const isMonitored = isInUse && getCalibratingUserName(state, controlLoop.key) === null;
    for (const monitor of controlLoop.alarmMonitors) {
      const isEnabled = isMonitored && isAlarmEnabled(controlLoop, monitor.type);
      if (isEnabled && isAlarmConditionMet(controlLoop, monitor)) {
        raiseAlarmIfDue(state, controlLoop, monitor);
      } else {
        resetMonitor(state, monitor);
      }
    }
  }
}

/** Returns when the earliest running alarm delay ends; `Infinity` if none is running. */
export function getNextAlarmDueAtMs(state: ControllerState): number {
  const dueTimesMs = Object.values(state.controlLoops)
    .flatMap(({ alarmMonitors }) => alarmMonitors)
    .map(({ dueAtMs }) => dueAtMs)
    .filter((dueAtMs) => dueAtMs !== null);
  return Math.min(...dueTimesMs);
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
