import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { listAcceptedModes } from '../http/interlocks';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { createRangeSchema, numberSchema, parseBody, parseInput } from '../http/validation';
import { ALL_MODES, isPumpKey, PARAMETER_KEYS, PUMP_KEYS } from '../parameters';
import { writeParameter } from '../simulation/applyChange';
import type { ParameterChange } from '../simulation/controlLoop';
import type { ControllerState } from '../state';
import { getVessel } from '../vessels';
import { createAlarmLimitSchema, writeAlarmLimit } from './alarms';
import { assertChangeAllowed, createChangeSchema } from './parameters';
import { assertProfileAllowed, createFeedProfileSchema, writeFeedProfile } from './pumps';

// The fields are applied in this order: a switch to manual must keep the output from before the setup.
const controlLoopEntries = {
  mode: v.optional(v.picklist(ALL_MODES)),
  setpoint: v.optional(numberSchema),
};
const pumpEntries = {
  profileElapsedSec: v.optional(createRangeSchema(0)),
  bottleVolumeMl: v.nullish(createRangeSchema(0, 100_000)),
};
const OTHER_KEYS = PARAMETER_KEYS.filter((key) => !isPumpKey(key));
const parameterSchema = v.variant('key', [
  v.strictObject({ key: v.picklist(PUMP_KEYS), ...controlLoopEntries, ...pumpEntries }),
  v.strictObject({ key: v.picklist(OTHER_KEYS), ...controlLoopEntries }),
]);
const setupSchema = v.strictObject({
  vesselId: v.optional(v.string()),
  parameters: v.optional(v.array(parameterSchema), []),
  alarmLimits: v.optional(v.array(createAlarmLimitSchema(PARAMETER_KEYS)), []),
  feedProfiles: v.optional(v.array(createFeedProfileSchema(PUMP_KEYS)), []),
});

type Setup = v.InferOutput<typeof setupSchema>;

interface FieldWrite {
  key: ParameterKey;
  field: string;
  change: ParameterChange;
}

export function addSetupRoutes(router: Hono, state: ControllerState): void {
  router.put('/setup', requireRole(state, 'operator'), async (context) => {
    const setup = await parseBody(context.req, setupSchema);
    assertUniqueKeys(setup);
    assertCurrentVessel(state, setup);
    assertParametersAllowed(state, setup);
    assertProfilesAllowed(state, setup);
    writeSetup(state, context.var.user.name, setup);
    return context.body(null, 204);
  });
}

function assertUniqueKeys({ parameters, alarmLimits, feedProfiles }: Setup): void {
  const keyLists: string[][] = [
    parameters.map(({ key }) => key),
    alarmLimits.map(({ parameterKey }) => parameterKey),
    feedProfiles.map(({ pumpKey }) => pumpKey),
  ];
  const invalidKeys = keyLists.find((keys) => new Set(keys).size < keys.length);
  if (invalidKeys) {
    throw new RefusalError('INVALID_REQUEST', `keys must be unique, got ${invalidKeys.join()}`);
  }
}

function assertCurrentVessel({ currentVesselId }: ControllerState, { vesselId }: Setup): void {
  if (vesselId !== undefined && vesselId !== currentVesselId) {
    const { label } = getVessel(currentVesselId);
    throw new RefusalError('OTHER_VESSEL', `This setup is not for the current vessel, ${label}.`);
  }
}

function assertParametersAllowed(state: ControllerState, setup: Setup): void {
  for (const { key, field, change } of listFieldWrites(setup)) {
    // A run's setup includes the constant setpoint of a contact sensor, which cannot be changed.
    const isCurrentSetpoint =
      'setpoint' in change && change.setpoint === state.controlLoops[key].setpoint;
    if (field in controlLoopEntries && !isCurrentSetpoint) {
      parseInput(change, createChangeSchema(state.controlLoops[key]));
      const newProfile = setup.feedProfiles.find(({ pumpKey }) => pumpKey === key);
      assertChangeAllowed(state, key, change, newProfile?.steps);
    }
  }
}

function assertProfilesAllowed(state: ControllerState, { parameters, feedProfiles }: Setup): void {
  for (const profile of feedProfiles) {
    const newMode = parameters.find(({ key }) => key === profile.pumpKey)?.mode;
    const modes = newMode ? [newMode] : listAcceptedModes(state, profile.pumpKey);
    assertProfileAllowed(profile, modes);
  }
}

/** Does not advance the simulation, so no alarm is evaluated between the parts. */
function writeSetup(state: ControllerState, userName: string, setup: Setup): void {
  for (const { key, field, change } of listFieldWrites(setup)) {
    // An older write that is still pending would overwrite the field later.
    state.pendingWrites = state.pendingWrites.filter(
      (write) => write.key !== key || !(field in write.change),
    );
    writeParameter(state, userName, key, change);
  }
  setup.alarmLimits.forEach((limit) => writeAlarmLimit(state, userName, limit));
  setup.feedProfiles.forEach((profile) => writeFeedProfile(state, userName, profile));
}

function listFieldWrites({ parameters }: Setup): FieldWrite[] {
  return parameters.flatMap(({ key, ...fields }) =>
    Object.entries(fields).map(([field, value]) => ({
      key,
      field,
      change: { [field]: value } as ParameterChange,
    })),
  );
}
