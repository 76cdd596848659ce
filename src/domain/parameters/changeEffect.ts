import { type FeedStep, getProfileMinute, getRatePercentAt } from '../feed/feedProfile';
import { formatProfileForecast, formatPumpRate } from '../feed/feedProfileFormat';
import { isPump, type Parameter } from './parameter';
import { applyChange, formatField, type ParameterChange } from './parameterChange';
import { getCommandedValue } from './parameterState';
import { isContactSensor } from './parameterTraits';

/** Describes what `change` does, where its old and new value leave that open. */
export function describeChangeEffect(
  parameter: Parameter,
  change: ParameterChange,
  profileSteps: readonly FeedStep[],
): string | null {
  const changed = applyChange(parameter, change);
  if (changed.mode === 'unknown') {
    return null;
  }
  if (change.field === 'setpoint' && changed.mode !== 'auto') {
    return 'The setpoint has no effect until the mode is Auto.';
  }
  if (change.value === 'manual') {
    return `The output stays at ${formatField(changed, 'output')} until you change it.`;
  }
  if (isPump(changed) && changed.mode === 'profile') {
    const ratePercent = getRatePercentAt(profileSteps, getProfileMinute(changed));
    return profileSteps.length === 0
      ? null
      : `The pump starts at ${formatPumpRate(ratePercent, changed)}. ${formatProfileForecast(profileSteps, changed)}`;
  }
  if (isPump(changed) && changed.mode !== 'off') {
    return `The pump will run at ${formatPumpRate(getCommandedValue(changed), changed)}.`;
  }
  if (change.value === 'auto' && !isContactSensor(changed.key)) {
    return `The controller will aim for ${formatField(changed, 'setpoint')}.`;
  }
  return null;
}
