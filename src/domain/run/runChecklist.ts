import { findAlarmLimit, findReachedLimit, isAtSetpoint } from '../alarms/alarmLimit';
import { summarizeAlarmLimit } from '../alarms/alarmLimitForm';
import type { AlertStatus } from '../alarms/alertStatus';
import type { ProbeState } from '../calibration/calibration';
import {
  formatCalibrationInProgress,
  NEVER_CALIBRATED_LABEL,
} from '../calibration/calibrationFormat';
import { getProfileSteps } from '../feed/feedProfile';
import { isPump, isPumpKey, type Parameter, type ParameterKey } from '../parameters/parameter';
import { formatField } from '../parameters/parameterChange';
import {
  formatPumpedVolume,
  formatReadingWithUnit,
  MODE_LABELS,
} from '../parameters/parameterFormat';
import { isParameterRunning } from '../parameters/parameterState';
import { isContactSensor } from '../parameters/parameterTraits';
import { isEqualAsFloat32 } from '../quantity';
import type { Vessel } from '../settings/vessel';
import type { SetupState } from '../setup/setupChange';
import type { Timestamp } from '../time';
import { formatFullDateTime } from '../timeFormat';
import type { RunSetup } from './runRecord';

const SETTLING_KEYS = ['temp', 'stirrer', 'gasFlow', 'pH'] as const;

/** Where the user fixes an item. */
export type ChecklistTarget =
  { type: 'vessel' | 'calibration' | 'alerts' } | { type: 'parameter'; parameterKey: ParameterKey };

export interface ChecklistItem {
  /** Names the subject only, so that it is true in every state. */
  title: string;
  /** The numbers or facts that the item rests on. */
  detail?: string;
  /** What differs from the previous run's start, or is left to do after this one's. */
  notice?: string;
  /** Why the item is open; null when it is done. */
  problem: string | null;
  target: ChecklistTarget;
}

export interface ChecklistState extends SetupState {
  vessel: Vessel | undefined;
  probes: Partial<Record<ParameterKey, ProbeState | null>>;
  lastRunEndedAt: Timestamp | null;
  lastSetup: RunSetup | undefined;
  alertStatus: AlertStatus;
}

/** Returns the checks before a run, in the order in which they are done at the bench. */
export function createChecklist(state: ChecklistState): ChecklistItem[] {
  const { vessel, parameters, alertStatus } = state;
  const selectParameters = (keys: readonly ParameterKey[]): Parameter[] =>
    keys.flatMap((key) => parameters.find((parameter) => parameter.key === key) ?? []);
  const pumps = parameters.filter(isPump);

  return [
    {
      title: 'Vessel',
      detail: vessel?.label,
      problem: vessel ? null : 'Choose the vessel',
      target: { type: 'vessel' },
    },
    ...parameters
      .filter((parameter) => needsCalibrationItem(parameter, state))
      .map((parameter) => createCalibrationItem(parameter, state)),
    ...selectParameters(SETTLING_KEYS).map((parameter) =>
      createParameterItem(
        parameter,
        state,
        findModeProblem(parameter) ?? findValueProblem(parameter, state),
      ),
    ),
    // DO is near 100 % until the culture grows.
    ...selectParameters(['DO', 'foam']).map((parameter) =>
      createParameterItem(parameter, state, findModeProblem(parameter)),
    ),
    ...selectParameters(['level'])
      .filter(({ value }) => value === null)
      .map((parameter) => createParameterItem(parameter, state, null)),
    ...pumps.map((pump) =>
      createParameterItem(pump, state, isParameterRunning(pump) ? 'The pump is on' : null),
    ),
    {
      title: 'Alerts on this phone',
      detail: alertStatus.detail,
      problem: alertStatus.problem && alertStatus.title,
      target: { type: 'alerts' },
    },
  ];
}

function needsCalibrationItem(
  parameter: Parameter,
  { probes, feedProfiles }: ChecklistState,
): boolean {
  const { key, setpoint } = parameter;
  const isPumpInUse =
    isPump(parameter) && (setpoint > 0 || getProfileSteps(feedProfiles, key).length > 0);
  return key === 'pH' || key === 'DO' || isPumpInUse || Boolean(probes[key]?.calibratingUserName);
}

function createCalibrationItem(
  { key, label }: Parameter,
  { probes, lastRunEndedAt }: ChecklistState,
): ChecklistItem {
  const { calibratedAt = null, calibratingUserName = null } = probes[key] ?? {};
  const item = { title: `${label} calibration`, target: { type: 'calibration' } } as const;
  if (calibratingUserName !== null) {
    return { ...item, problem: formatCalibrationInProgress(calibratingUserName) };
  }
  if (calibratedAt === null) {
    return { ...item, problem: NEVER_CALIBRATED_LABEL };
  }
  // A pump's calibration lasts as long as its tubing.
  const isOverdue =
    !isPumpKey(key) &&
    lastRunEndedAt !== null &&
    Date.parse(calibratedAt) < Date.parse(lastRunEndedAt);
  return {
    ...item,
    detail: formatFullDateTime(Date.parse(calibratedAt)),
    problem: isOverdue ? 'Not since the last run' : null,
  };
}

function createParameterItem(
  parameter: Parameter,
  state: ChecklistState,
  problem: string | null,
): ChecklistItem {
  const { key, label, value } = parameter;
  const details = isContactSensor(key)
    ? [MODE_LABELS[parameter.mode]]
    : [
        isPump(parameter) ? MODE_LABELS[parameter.mode] : formatReadingWithUnit(parameter),
        `Set ${formatField(parameter, 'setpoint')}`,
      ];
  if (typeof parameter.bottleVolumeMl === 'number') {
    details.push(`Bottle ${formatPumpedVolume(parameter.bottleVolumeMl, parameter)}`);
  }
  const notices = listDifferences(parameter, state);
  if (getProfileSteps(state.feedProfiles, key).length > 0) {
    notices.push('Its feed profile runs only once you choose Profile');
  }
  return {
    title: label,
    detail: details.join(' · '),
    notice: notices.length === 0 ? undefined : notices.join('\n'),
    problem: value === null ? 'No reading' : problem,
    target: { type: 'parameter', parameterKey: key },
  };
}

function listDifferences(
  parameter: Parameter,
  { lastSetup, alarmLimits }: ChecklistState,
): string[] {
  const { key, setpoint } = parameter;
  const differences: string[] = [];
  const lastSetpoint =
    lastSetup?.parameters.find((entry) => entry.key === key)?.setpoint ?? setpoint;
  if (!isEqualAsFloat32(lastSetpoint, setpoint)) {
    differences.push(
      `Differs from the previous run’s ${formatField({ ...parameter, setpoint: lastSetpoint }, 'setpoint')}`,
    );
  }
  const [limitText, lastLimitText] = [alarmLimits, lastSetup?.alarmLimits ?? []].map((limits) => {
    const limit = findAlarmLimit(limits, key);
    return limit && summarizeAlarmLimit(limit, parameter);
  });
  if (limitText && lastLimitText && limitText !== lastLimitText) {
    differences.push(`Alarm limits: ${limitText}; previous run: ${lastLimitText}`);
  }
  return differences;
}

function findModeProblem({ mode }: Parameter): string | null {
  return mode === 'auto' ? null : `The mode is ${MODE_LABELS[mode]}`;
}

function findValueProblem(parameter: Parameter, { alarmLimits }: ChecklistState): string | null {
  const limit = findAlarmLimit(alarmLimits, parameter.key);

  const reachedLimit =
    limit && parameter.value !== null && findReachedLimit(parameter.value, limit);
  if (reachedLimit) {
    return `Beyond its ${reachedLimit.type} limit; starting raises an alarm`;
  }
  return isAtSetpoint(parameter, limit) ? null : 'Not at its setpoint yet';
}
