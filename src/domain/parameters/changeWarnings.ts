import { type AlarmLimit, findViolatedLimit } from '../alarms/alarmLimit';
import { calculateDailyVolumeMl, type FeedStep } from '../feed/feedProfile';
import { appendUnit, formatExactQuantity, formatQuantity, roundNumber } from '../quantity';
import type { Vessel } from '../settings/vessel';
import { isPump, type Parameter, type ParameterKey } from './parameter';
import { applyChange, formatField, type ParameterChange } from './parameterChange';
import { formatVolume } from './parameterFormat';
import { getCommandedValue } from './parameterState';
import { getValueFormat, isContactSensor, PARAMETER_TRAITS } from './parameterTraits';

// Each rule returns the consequence of a possible but risky change, or null for a routine one.

export interface ChangeContext {
  parameter: Parameter;
  change: ParameterChange;
  isRunInProgress: boolean;
  oxygenMode: Parameter['mode'] | undefined;
  alarmLimit: AlarmLimit | undefined;
  vessel: Vessel | undefined;
  profileSteps: readonly FeedStep[];
}

export function listChangeWarnings(context: ChangeContext): string[] {
  const rules = [
    getLargeStepWarning,
    getAlarmLimitWarning,
    getLeavingAutoWarning,
    getOxygenLossWarning,
    getPumpRateWarning,
  ];
  return rules.flatMap((rule) => rule(context) ?? []);
}

export function activatesSetpoint({ key }: Parameter, change: ParameterChange): boolean {
  return change.field === 'setpoint' || (change.value === 'auto' && !isContactSensor(key));
}

export function getFeedVolumeWarning(
  dailyVolumeMl: number,
  vessel: Vessel | undefined,
): string | null {
  if (!vessel || dailyVolumeMl <= (1000 * vessel.volumeL) / 2) {
    return null;
  }
  return `This adds ${formatVolume(dailyVolumeMl)} within 24 h, more than half of the ${appendUnit(vessel.volumeL, 'L')} vessel.`;
}

export function getDisabledAlarmsWarning(
  oldLimit: AlarmLimit,
  newLimit: AlarmLimit,
  isRunInProgress: boolean,
): string | null {
  const disabledAlarms = [
    oldLimit.lowEnabled && !newLimit.lowEnabled && 'low',
    oldLimit.highEnabled && !newLimit.highEnabled && 'high',
    oldLimit.overshootBand > 0 && newLimit.overshootBand === 0 && 'overshoot',
  ].filter((alarmType) => alarmType !== false);
  if (!isRunInProgress || disabledAlarms.length === 0) {
    return null;
  }
  return `A run is in progress. Nobody will get ${disabledAlarms.join(' or ')} alarms for ${PARAMETER_TRAITS[newLimit.parameterKey].noun}.`;
}

function getLargeStepWarning({ parameter, change }: ChangeContext): string | null {
  if (change.field !== 'setpoint') {
    return null;
  }
  const format = getValueFormat(parameter);
  const step = roundNumber(Math.abs(change.value - parameter.setpoint), format.decimalCount);
  if (step <= getMaxRoutineStep(parameter.key, parameter.setpoint)) {
    return null;
  }
  return `This is a large step of ${formatQuantity(step, format)}. Check for a typing mistake.`;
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
  const violatedLimit =
    alarmLimit && activatesSetpoint(parameter, change)
      ? findViolatedLimit(changed.setpoint, alarmLimit)
      : null;
  if (!violatedLimit) {
    return null;
  }
  const relation = violatedLimit.type === 'low' ? 'below the low' : 'above the high';
  const limitText = formatExactQuantity(violatedLimit.value, getValueFormat(parameter));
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

function getPumpRateWarning({
  parameter,
  change,
  vessel,
  profileSteps,
}: ChangeContext): string | null {
  const pump = applyChange(parameter, change);
  if (!isPump(pump)) {
    return null;
  }
  const steps =
    pump.mode === 'profile'
      ? profileSteps
      : [{ atMinute: 0, ratePercent: getCommandedValue(pump) }];
  return getFeedVolumeWarning(calculateDailyVolumeMl(steps, pump), vessel);
}

/** An unknown mode counts, so that leaving it gets the warning. */
function isAutomaticMode(mode: Parameter['mode']): boolean {
  return mode !== 'off' && mode !== 'manual';
}
