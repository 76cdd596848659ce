import type { Parameter } from '../parameters/parameter';
import { getValueFormat, isContactSensor } from '../parameters/parameterTraits';
import { formatQuantity, formatRange } from '../quantity';
import { listChanges, type SettingChange, type SettingsDescription } from './settingChange';
import type { ParameterDefaults, Vessel } from './vessel';

/** Lists each range and setpoint that selecting `vessel` would change. */
export function listVesselChanges(
  parameters: readonly Parameter[],
  vessel: Vessel,
): SettingChange[] {
  return parameters
    .filter(({ key }) => !isContactSensor(key))
    .flatMap((parameter) =>
      listChanges(
        describeRangeAndSetpoint(parameter, parameter),
        describeRangeAndSetpoint(parameter, vessel.defaults[parameter.key]),
      ),
    );
}

function describeRangeAndSetpoint(
  parameter: Parameter,
  { min, max, setpoint }: ParameterDefaults,
): SettingsDescription {
  const format = getValueFormat(parameter);
  return {
    [`${parameter.label} range`]: formatRange({ ...format, min, max }),
    [`${parameter.label} setpoint`]: formatQuantity(setpoint, format),
  };
}
