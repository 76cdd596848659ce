import { type AlarmLimit, findAlarmLimit } from '../alarms/alarmLimit';
import type { FeedProfile } from '../feed/feedProfile';
import type { ControlMode, Parameter, ParameterKey } from '../parameters/parameter';
import { isEqualAsFloat32 } from '../quantity';
import { SECONDS_PER_HOUR } from '../time';

export interface ParameterSetup {
  key: ParameterKey;
  setpoint?: number;
  mode?: ControlMode;
  profileElapsedSec?: number;
  bottleVolumeMl?: number | null;
}

/** Changes that the controller applies together or not at all. */
export interface SetupChange {
  /** The controller refuses the change if it has another vessel. */
  vesselId?: string;
  parameters?: ParameterSetup[];
  alarmLimits?: AlarmLimit[];
  feedProfiles?: FeedProfile[];
}

/** What the controller reports. */
export interface SetupState {
  parameters: readonly Parameter[];
  alarmLimits: readonly AlarmLimit[];
  feedProfiles: readonly FeedProfile[];
}

/** Returns the part of `state` that `change` replaces, without the values that advance on their own. */
export function selectReplacedState(change: SetupChange, state: SetupState): unknown[] {
  return [
    change.parameters?.map(({ key }) => {
      const parameter = state.parameters.find((candidate) => candidate.key === key);
      return [parameter?.setpoint, parameter?.mode];
    }),
    ...selectReplacedSettings(change, state),
  ];
}

/** A profile's clock and a bottle's volume can have advanced for up to `elapsedSec`. */
export function isSetupApplied(
  change: SetupChange,
  state: SetupState,
  elapsedSec: number,
): boolean {
  const areParametersApplied = (change.parameters ?? []).every((entry) =>
    state.parameters.some(
      (parameter) =>
        parameter.key === entry.key && isParameterApplied(entry, parameter, elapsedSec),
    ),
  );
  return (
    areParametersApplied &&
    isEqualAsFloat32(
      [change.alarmLimits, change.feedProfiles],
      selectReplacedSettings(change, state),
    )
  );
}

function selectReplacedSettings(
  { alarmLimits, feedProfiles }: SetupChange,
  state: SetupState,
): unknown[] {
  return [
    alarmLimits?.map(({ parameterKey }) => findAlarmLimit(state.alarmLimits, parameterKey)),
    feedProfiles?.map(({ pumpKey }) =>
      state.feedProfiles.find((profile) => profile.pumpKey === pumpKey),
    ),
  ];
}

function isParameterApplied(
  entry: ParameterSetup,
  parameter: Parameter,
  elapsedSec: number,
): boolean {
  const expected = { ...parameter, ...entry };
  const maxPumpedMl = ((parameter.maxFlowMlPerHour ?? 0) * elapsedSec) / SECONDS_PER_HOUR;
  return (
    expected.mode === parameter.mode &&
    isEqualAsFloat32(expected.setpoint, parameter.setpoint) &&
    isWithin(expected.profileElapsedSec, parameter.profileElapsedSec, elapsedSec) &&
    isWithin(expected.bottleVolumeMl, parameter.bottleVolumeMl, maxPumpedMl)
  );
}

function isWithin(
  first: number | null | undefined,
  second: number | null | undefined,
  tolerance: number,
): boolean {
  return typeof first === 'number' && typeof second === 'number'
    ? Math.abs(first - second) <= tolerance
    : first === second;
}
