import type { AlarmType } from '../../../src/domain/alarms/alarm';
import type { AlarmCause } from '../records/AlarmLog';
import { isRunInProgress } from '../records/runs';
import type { ControllerState } from '../state';
import { MINUTE_MS } from '../time';
import { type AlarmRule, getAlarmRules, isInsideRange } from './alarmRules';
import { getCalibratingUserName } from './calibration';
import type { AlarmMonitor, ControlLoop } from './controlLoop';
import { readSensorWithoutNoise } from './sensor';

const SUPPRESSION_TIMEOUT_MS = 30 * MINUTE_MS;

/** Raises and clears alarms. Ignores sensor noise, so that nothing changes in steady state. */
export function updateAlarms(state: ControllerState): void {
  for (const controlLoop of Object.values(state.controlLoops)) {
    const rules = getAlarmRules(controlLoop);
    if (isInsideRange(rules.overshoot, readSensorWithoutNoise(controlLoop))) {
      controlLoop.isApproaching = false;
    }
    for (const monitor of controlLoop.alarmMonitors) {
      updateMonitor(state, controlLoop, monitor, rules[monitor.type]);
    }
  }
}

/** A control loop that is switched on before a run usually starts outside its alarm limits. */
export function beginStartupSuppression({ alarmMonitors }: ControlLoop, timeMs: number): void {
  for (const monitor of alarmMonitors.filter(({ type }) => type !== 'sensorFault')) {
    monitor.suppressedUntilMs = timeMs + SUPPRESSION_TIMEOUT_MS;
  }
}

function updateMonitor(
  state: ControllerState,
  controlLoop: ControlLoop,
  monitor: AlarmMonitor,
  rule: AlarmRule,
): void {
  const { alarmLog, currentTimeMs } = state;
  const { type, activeAlarm, suppressedUntilMs = Infinity } = monitor;
  const value = readSensorWithoutNoise(controlLoop);
  const isActive = activeAlarm !== undefined;
  const isInside = isInsideRange(rule, value, isActive ? rule.deadband : 0);
  if (isInside || currentTimeMs >= suppressedUntilMs || isRunInProgress(state)) {
    monitor.suppressedUntilMs = undefined;
  }

  // Without a value, nothing shows that the condition of an active alarm has ended.
  const isConditionMet = value === null ? type === 'sensorFault' || isActive : !isInside;
  const isArmed = rule.isEnabled && monitor.suppressedUntilMs === undefined;
  if (!isConditionMet || !isArmed || !isMonitored(state, controlLoop)) {
    if (activeAlarm) {
      alarmLog.clearAlarm(activeAlarm, currentTimeMs);
    }
    monitor.activeAlarm = undefined;
    monitor.dueAtMs = undefined;
  } else if (!isActive) {
    monitor.dueAtMs ??= currentTimeMs + (rule.delayMs ?? 0);
    if (currentTimeMs >= monitor.dueAtMs) {
      monitor.activeAlarm = alarmLog.raiseAlarm(getCause(controlLoop, type, rule), currentTimeMs);
      monitor.dueAtMs = undefined;
    }
  }
}

function isMonitored(state: ControllerState, { key, mode }: ControlLoop): boolean {
  return (isRunInProgress(state) || mode !== 'off') && getCalibratingUserName(state, key) === null;
}

function getCause(controlLoop: ControlLoop, type: AlarmType, rule: AlarmRule): AlarmCause {
  const { key, setpoint, isApproaching } = controlLoop;
  const { min = -Infinity, max = Infinity, reportedLimit } = rule;
  const value = readSensorWithoutNoise(controlLoop);
  if (value === null) {
    return { parameterKey: key, type, value, limit: null };
  }
  const limit = reportedLimit ?? (value < min ? min : max);
  const cause = { parameterKey: key, type, value, limit };
  return type === 'overshoot' ? { ...cause, setpoint, isApproaching } : cause;
}
