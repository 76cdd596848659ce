import { type AlarmLimit, findViolatedLimit } from './alarmLimit';
import { calculateDailyVolumeMl, type FeedStep } from './feedProfile';
import { type ControlMode, isPump, type Parameter, type ParameterKey } from './parameter';
import { applyChange, formatChange, type ParameterChange } from './parameterChange';
import { formatVolume } from './parameterFormat';
import { getValueFormat, PARAMETER_TRAITS } from './parameterTraits';
import { appendUnit, formatExactQuantity, formatQuantity, roundNumber } from './quantity';
import type { Vessel } from './vessel';

// Each rule returns the consequence of a possible but risky change, or null for a routine one.

export interface ChangeContext {
  parameter: Parameter;
  change: ParameterChange;
  isRunInProgress: boolean;
  oxygenMode: ControlMode | undefined;
  alarmLimit: AlarmLimit | undefined;
  vessel: Vessel | undefined;
  profileSteps: readonly FeedStep[];
}

export function listChangeWarnings(context: ChangeContext): string[] {
  const rules = [
    warnOfLargeStep,
    warnOfAlarmLimit,
    warnOfLeavingAuto,
    warnOfOxygenLoss,
    warnOfPumpRate,
  ];
  return rules.flatMap((rule) => rule(context) ?? []);
}

export function warnOfFeedVolume(dailyVolumeMl: number, vessel: Vessel | undefined): string | null {
  if (!vessel || dailyVolumeMl <= (1000 * vessel.volumeL) / 2) {
    return null;
  }
  return `This adds ${formatVolume(dailyVolumeMl)} within 24 h, more than half of the ${appendUnit(vessel.volumeL, 'L')} vessel.`;
}

export function warnOfDisabledAlarms(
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

function warnOfLargeStep({ parameter, change }: ChangeContext): string | null {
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

function warnOfAlarmLimit({ parameter, change, alarmLimit }: ChangeContext): string | null {
  const violatedLimit =
    change.field === 'setpoint' && alarmLimit ? findViolatedLimit(change.value, alarmLimit) : null;
  if (!violatedLimit) {
    return null;
  }
  const relation = violatedLimit.type === 'low' ? 'below the low' : 'above the high';
  const limitText = formatExactQuantity(violatedLimit.value, getValueFormat(parameter));
  return `${formatChange(parameter, change)} is ${relation} alarm limit of ${limitText}. An alarm will sound as the value follows.`;
}

function warnOfLeavingAuto({ parameter, change, isRunInProgress }: ChangeContext): string | null {
  if (
    !isRunInProgress ||
    parameter.mode !== 'auto' ||
    applyChange(parameter, change).mode === 'auto'
  ) {
    return null;
  }
  const { kind, noun } = PARAMETER_TRAITS[parameter.key];
  return `A run is in progress. The controller will no longer ${kind === 'contactSensor' ? `react to the ${noun} sensor` : `hold the ${noun} setpoint`}.`;
}

function warnOfOxygenLoss({ parameter, change, oxygenMode }: ChangeContext): string | null {
  const suppliesOxygen = parameter.key === 'stirrer' || parameter.key === 'gasFlow';
  if (
    !suppliesOxygen ||
    oxygenMode !== 'auto' ||
    getTarget(parameter) === 0 ||
    getTarget(applyChange(parameter, change)) > 0
  ) {
    return null;
  }
  return `DO control depends on the ${PARAMETER_TRAITS[parameter.key].noun}. Without it the culture runs out of oxygen within minutes.`;
}

function warnOfPumpRate({ parameter, change, vessel, profileSteps }: ChangeContext): string | null {
  const pump = applyChange(parameter, change);
  if (!isPump(pump)) {
    return null;
  }
  const steps =
    pump.mode === 'profile' ? profileSteps : [{ atMinute: 0, ratePercent: getTarget(pump) }];
  return warnOfFeedVolume(calculateDailyVolumeMl(steps, pump), vessel);
}

/** Returns the setpoint or the manual output, whichever the mode follows; 0 when it is off. */
function getTarget({ mode, setpoint, output }: Parameter): number {
  if (mode === 'off') {
    return 0;
  }
  return mode === 'auto' ? setpoint : output;
}
