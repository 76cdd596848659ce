import { type AlarmLimit, findViolatedLimit } from '../alarms/alarmLimit';
import type { ProbeState } from '../calibration/calibration';
import { NEVER_CALIBRATED_LABEL } from '../calibration/calibrationFormat';
import { isPump, type Parameter, type ParameterKey } from '../parameters/parameter';
import { formatLabels, formatReadingWithUnit, MODE_LABELS } from '../parameters/parameterFormat';
import { isParameterRunning } from '../parameters/parameterState';
import type { Vessel } from '../settings/vessel';
import type { Timestamp } from '../time';

const LIMIT_CHECKED_KEYS = ['temp', 'stirrer', 'gasFlow', 'pH'] as const;

/** Where the user fixes an item. */
export type ChecklistTarget =
  { type: 'vessel' } | { type: 'calibration' } | { type: 'parameter'; parameterKey: ParameterKey };

export interface ChecklistItem {
  title: string;
  /** Why the item is open; null when it is done. */
  problem: string | null;
  /** Null if there is nothing to open. */
  target: ChecklistTarget | null;
}

export interface ChecklistState {
  vessel: Vessel | undefined;
  /** Null for a probe that the controller does not have. */
  probes: Record<'pH' | 'DO', ProbeState | null>;
  lastRunEndedAt: Timestamp | null;
  parameters: readonly Parameter[];
  alarmLimits: readonly AlarmLimit[];
}

/** Returns the checks before a run, in the order in which they are done at the bench. */
export function createChecklist(state: ChecklistState): ChecklistItem[] {
  const { vessel, parameters, alarmLimits, lastRunEndedAt } = state;
  const selectParameters = (keys: readonly ParameterKey[]): Parameter[] =>
    keys.flatMap((key) => parameters.find((parameter) => parameter.key === key) ?? []);
  return [
    {
      title: `Vessel: ${vessel?.label ?? 'unknown'}`,
      problem: vessel ? null : 'Choose the vessel',
      target: { type: 'vessel' },
    },
    ...Object.entries(state.probes).flatMap(([label, probe]) =>
      probe ? createCalibrationItem(label, probe.calibratedAt, lastRunEndedAt) : [],
    ),
    createParameterListItem(
      'No sensor fault',
      'No reading',
      parameters.filter(({ value }) => value === null),
    ),
    ...selectParameters(LIMIT_CHECKED_KEYS).map((parameter) => ({
      title: `${parameter.label} in Auto and within its limits`,
      problem: findModeProblem(parameter) ?? findValueProblem(parameter, alarmLimits),
      target: createParameterTarget(parameter),
    })),
    ...selectParameters(['DO']).map((parameter) => ({
      title: 'DO in Auto',
      problem: findModeProblem(parameter),
      target: createParameterTarget(parameter),
    })),
    createParameterListItem(
      'Substrate pumps off',
      'On',
      parameters.filter(isPump).filter(isParameterRunning),
    ),
  ];
}

function createCalibrationItem(
  label: string,
  calibratedAt: Timestamp | null,
  lastRunEndedAt: Timestamp | null,
): ChecklistItem {
  const item = { title: `${label} calibrated`, target: { type: 'calibration' } } as const;
  if (calibratedAt === null) {
    return { ...item, problem: NEVER_CALIBRATED_LABEL };
  }
  const isOutdated =
    lastRunEndedAt !== null && Date.parse(calibratedAt) < Date.parse(lastRunEndedAt);
  return { ...item, problem: isOutdated ? 'Not since the last run' : null };
}

function createParameterListItem(
  title: string,
  problemPrefix: string,
  failingParameters: readonly Parameter[],
): ChecklistItem {
  const [firstParameter] = failingParameters;
  if (!firstParameter) {
    return { title, problem: null, target: null };
  }
  return {
    title,
    problem: `${problemPrefix}: ${formatLabels(failingParameters)}`,
    target: createParameterTarget(firstParameter),
  };
}

function findModeProblem({ mode }: Parameter): string | null {
  return mode === 'auto' ? null : `The mode is ${MODE_LABELS[mode]}`;
}

function findValueProblem(parameter: Parameter, alarmLimits: readonly AlarmLimit[]): string | null {
  if (parameter.value === null) {
    return 'No reading';
  }
  const alarmLimit = alarmLimits.find(({ parameterKey }) => parameterKey === parameter.key);
  const violatedLimit = alarmLimit && findViolatedLimit(parameter.value, alarmLimit);
  return violatedLimit ? `${formatReadingWithUnit(parameter)} is too ${violatedLimit.type}` : null;
}

function createParameterTarget({ key }: Parameter): ChecklistTarget {
  return { type: 'parameter', parameterKey: key };
}
