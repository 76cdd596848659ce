import { type AlarmLimit, findAlarmLimit } from '../alarms/alarmLimit';
import { formatOvershootBand, summarizeAlarmLimit } from '../alarms/alarmLimitForm';
import { getProfileSteps } from '../feed/feedProfile';
import { summarizeProfile } from '../feed/feedProfileFormat';
import {
  isPump,
  isPumpKey,
  type Parameter,
  PARAMETER_KEYS,
  type ParameterKey,
  PUMP_KEYS,
} from '../parameters/parameter';
import { formatField } from '../parameters/parameterChange';
import { getDefaultStartVolumeMl } from '../run/runForm';
import type { RunRecord, RunSetup } from '../run/runRecord';
import {
  listChanges,
  type SettingChange,
  type SettingsDescription,
} from '../settings/settingChange';
import type { Vessel } from '../settings/vessel';
import { isSetupApplied, type SetupChange, type SetupState } from './setupChange';

/** Level control is left out, because it harvests. */
const DEFAULT_AUTO_KEYS: readonly ParameterKey[] = [
  'temp',
  'stirrer',
  'pH',
  'DO',
  'gasFlow',
  'foam',
];

/** An earlier run or a vessel's defaults, as what a new run can be set up from. */
export type RunTemplate = Pick<RunRecord, 'name' | 'vesselId' | 'startVolumeMl' | 'setup'>;

/** What is left to do of a template once its settings are applied. */
export interface PreparedRun extends Omit<RunTemplate, 'setup'> {
  /** The control loops to switch on, without the substrate pumps. */
  loopKeys: ParameterKey[];
}

export function createDefaultTemplate(vessel: Vessel): RunTemplate {
  return {
    name: 'the defaults',
    vesselId: vessel.id,
    startVolumeMl: getDefaultStartVolumeMl(vessel),
    setup: createDefaultSetup(vessel),
  };
}

export function createDefaultSetup({ defaults }: Vessel): RunSetup {
  return {
    parameters: PARAMETER_KEYS.map((key) => ({
      key,
      setpoint: defaults[key].setpoint,
      mode: DEFAULT_AUTO_KEYS.includes(key) ? 'auto' : 'off',
    })),
    alarmLimits: PARAMETER_KEYS.map((key) => {
      const { min, max, low, high, overshootBand = 0 } = defaults[key];
      return {
        parameterKey: key,
        low: low ?? min,
        high: high ?? max,
        lowEnabled: low !== undefined,
        highEnabled: high !== undefined,
        overshootBand,
      };
    }),
    feedProfiles: PUMP_KEYS.map((pumpKey) => ({ pumpKey, steps: [] })),
  };
}

/** Returns the setpoints, alarm limits and feed profiles of `setup` that differ from `state`. */
export function createSetupChange(setup: RunSetup, state: SetupState): SetupChange {
  const isDifferent = (key: ParameterKey, change: SetupChange): boolean =>
    state.parameters.some((parameter) => parameter.key === key) &&
    !isSetupApplied(change, state, 0);
  return {
    parameters: setup.parameters
      .map(({ key, setpoint }) => ({ key, setpoint }))
      .filter((entry) => isDifferent(entry.key, { parameters: [entry] })),
    alarmLimits: setup.alarmLimits.filter((limit) =>
      isDifferent(limit.parameterKey, { alarmLimits: [limit] }),
    ),
    feedProfiles: setup.feedProfiles.filter((profile) =>
      isDifferent(profile.pumpKey, { feedProfiles: [profile] }),
    ),
  };
}

export function createPreparedRun({
  name,
  vesselId,
  startVolumeMl,
  setup,
}: RunTemplate): PreparedRun {
  const loopKeys = setup.parameters
    .filter(({ key, mode }) => mode !== 'off' && !isPumpKey(key))
    .map(({ key }) => key);
  return { name, vesselId, startVolumeMl, loopKeys };
}

export function listSetupChanges(change: SetupChange, state: SetupState): SettingChange[] {
  return state.parameters.flatMap((parameter) => {
    const { key, label } = parameter;
    const setpoint = change.parameters?.find((entry) => entry.key === key)?.setpoint;
    const oldLimit = findAlarmLimit(state.alarmLimits, key);
    const newLimit = findAlarmLimit(change.alarmLimits ?? [], key);
    const newSteps = change.feedProfiles?.find(({ pumpKey }) => pumpKey === key)?.steps;
    const changes =
      oldLimit && newLimit ? listEffectiveLimitChanges(oldLimit, newLimit, parameter) : [];
    if (setpoint !== undefined) {
      changes.unshift({
        label: 'Setpoint',
        oldValue: formatField(parameter, 'setpoint'),
        newValue: formatField({ ...parameter, setpoint }, 'setpoint'),
      });
    }
    if (newSteps && isPump(parameter)) {
      changes.push({
        label: 'Feed profile',
        oldValue: summarizeProfile(getProfileSteps(state.feedProfiles, key), parameter),
        newValue: summarizeProfile(newSteps, parameter),
      });
    }
    return changes.map((settingChange) => ({
      ...settingChange,
      label: `${label} ${settingChange.label.toLowerCase()}`,
    }));
  });
}

/** Omits the number of a limit that is disabled. */
function listEffectiveLimitChanges(
  oldLimit: AlarmLimit,
  newLimit: AlarmLimit,
  parameter: Parameter,
): SettingChange[] {
  const describeLimit = (limit: AlarmLimit): SettingsDescription => ({
    'Alarm limits': summarizeAlarmLimit(limit, parameter),
    'Overshoot band': formatOvershootBand(limit, parameter),
  });
  return listChanges(describeLimit(oldLimit), describeLimit(newLimit));
}
