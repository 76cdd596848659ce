import { type AlarmLimit, findReachedLimit } from '../alarms/alarmLimit';
import { getFactorWarning } from '../input/plausibility';
import { formatExactQuantity, formatQuantity, roundNumber } from '../quantity';
import { isPump, type Parameter, type ParameterKey } from './parameter';
import {
  applyChange,
  formatField,
  getFieldRange,
  getFieldValue,
  type ParameterChange,
} from './parameterChange';
import { getCommandedValue } from './parameterState';
import { getValueFormat, isContactSensor, PARAMETER_TRAITS } from './parameterTraits';

// Each rule returns the consequence of a possible but risky change, or null for a routine one.

export interface ChangeContext {
  parameter: Parameter;
  change: ParameterChange;
  isRunInProgress: boolean;
  oxygenMode: Parameter['mode'] | undefined;
  alarmLimit: AlarmLimit | undefined;
}

export function listChangeWarnings(context: ChangeContext): string[] {
  const rules = [
    getLargeStepWarning,
    getAlarmLimitWarning,
    getLeavingAutoWarning,
    getOxygenLossWarning,
    getSensorFaultWarning,
  ];
  return rules.flatMap((rule) => rule(context) ?? []);
}

export function activatesSetpoint({ key }: Parameter, change: ParameterChange): boolean {
  return change.field === 'setpoint' || (change.value === 'auto' && !isContactSensor(key));
}

function getLargeStepWarning({ parameter, change, isRunInProgress }: ChangeContext): string | null {
  if (change.field === 'mode') {
    return null;
  }
  const oldValue = getFieldValue(parameter, change.field) ?? 0;
  if (change.field === 'doseTimeSec') {
    return getFactorWarning('dose time', oldValue, change.value, 4);
  }
  const format = getFieldRange(parameter, change.field);
  const step = roundNumber(Math.abs(change.value - oldValue), format.decimalCount);
  const isRelative = change.field === 'output' || (isPump(parameter) && isRunInProgress);
  if (
    step <=
    (isRelative ? getMaxRoutinePercentStep(oldValue) : getMaxRoutineStep(parameter.key, oldValue))
  ) {
    return null;
  }
  return `This is a large step of ${formatQuantity(step, format)}. Check for a typing mistake.`;
}

function getMaxRoutinePercentStep(oldPercent: number): number {
  return oldPercent === 0 ? 20 : oldPercent / 2;
}

function getMaxRoutineStep(key: ParameterKey, oldSetpoint: number): number {
  switch (key) {
    case 'temp':
      return 10;
    case 'pH':
      return 0.5;
    case 'stirrer':
    case 'gasFlow':
      return oldSetpoint / 2;
    default:
      return 20;
  }
}

function getAlarmLimitWarning({ parameter, change, alarmLimit }: ChangeContext): string | null {
  const changed = applyChange(parameter, change);
  const reachedLimit =
    alarmLimit && activatesSetpoint(parameter, change)
      ? findReachedLimit(changed.setpoint, alarmLimit)
      : null;
  if (!reachedLimit) {
    return null;
  }
  const direction = reachedLimit.type === 'low' ? 'below' : 'above';
  const relation = `${changed.setpoint === reachedLimit.value ? 'at' : direction} the ${reachedLimit.type}`;
  const limitText = formatExactQuantity(reachedLimit.value, getValueFormat(parameter));
  return `${formatField(changed, 'setpoint')} is ${relation} alarm limit of ${limitText}. Holding it will raise an alarm.`;
}

function getLeavingAutoWarning({
  parameter,
  change,
  isRunInProgress,
}: ChangeContext): string | null {
  const newMode = applyChange(parameter, change).mode;
  if (!isRunInProgress || !isAutomaticMode(parameter.mode) || isAutomaticMode(newMode)) {
    return null;
  }
  if (isPump(parameter)) {
    return `A run is in progress. The feed ${newMode === 'off' ? 'stops' : 'stays at its present rate'}.`;
  }
  const { kind, noun } = PARAMETER_TRAITS[parameter.key];
  return `A run is in progress. The controller will no longer ${kind === 'contactSensor' ? `react to the ${noun} sensor` : `hold the ${noun} setpoint`}.`;
}

function getOxygenLossWarning({ parameter, change, oxygenMode }: ChangeContext): string | null {
  const suppliesOxygen = parameter.key === 'stirrer' || parameter.key === 'gasFlow';
  if (
    !suppliesOxygen ||
    !isAutomaticMode(oxygenMode ?? 'off') ||
    getCommandedValue(parameter) === 0 ||
    getCommandedValue(applyChange(parameter, change)) > 0
  ) {
    return null;
  }
  return `DO control depends on the ${PARAMETER_TRAITS[parameter.key].noun}. Without it the culture runs out of oxygen within minutes.`;
}

export function getSensorFaultWarning({
  parameter,
  change,
}: Pick<ChangeContext, 'parameter' | 'change'>): string | null {
  return parameter.value === null && applyChange(parameter, change).mode !== 'off'
    ? `${parameter.label} has a sensor fault. Its control loop will not act until there is a reading.`
    : null;
}

/** An unknown mode counts, so that leaving it gets the warning. */
function isAutomaticMode(mode: Parameter['mode']): boolean {
  return mode !== 'off' && mode !== 'manual';
}
