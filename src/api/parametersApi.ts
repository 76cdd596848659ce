import * as v from 'valibot';

import {
  ALARM_STATES,
  CONTROL_MODES,
  DEGRADABLE_FIELDS,
  type Parameter,
  type ParameterKey,
} from '../domain/parameters/parameter';
import type { ParameterChange } from '../domain/parameters/parameterChange';
import { listKeysOfKind } from '../domain/parameters/parameterTraits';
import {
  finiteNumberSchema,
  ignoredBodySchema,
  nonEmptyStringSchema,
  timestampSchema,
} from '../domain/schemas';
import type { ApiClient } from './ApiClient';
import { createPerParameterSchema } from './perParameterSchema';

const commonEntries = {
  label: nonEmptyStringSchema,
  unit: v.string(),
  value: v.fallback(v.nullish(finiteNumberSchema), undefined),
  setpoint: finiteNumberSchema,
  min: finiteNumberSchema,
  max: finiteNumberSchema,
  mode: v.fallback(v.optional(v.picklist(CONTROL_MODES)), undefined),
  output: v.fallback(v.optional(finiteNumberSchema), undefined),
  outputLabel: v.string(),
  manualOutput: v.optional(finiteNumberSchema),
  calibratingUserName: v.nullish(v.string()),
  alarmState: v.fallback(v.optional(v.picklist(ALARM_STATES)), undefined),
  updatedAt: timestampSchema,
};

const pidLoopSchema = v.object({
  ...commonEntries,
  key: v.picklist(listKeysOfKind('pidLoop')),
});

const contactSensorSchema = v.object({
  ...commonEntries,
  key: v.picklist(listKeysOfKind('contactSensor')),
  doseTimeSec: finiteNumberSchema,
});

const pumpSchema = v.object({
  ...commonEntries,
  key: v.picklist(listKeysOfKind('substratePump')),
  totalVolumeMl: finiteNumberSchema,
  maxFlowMlPerHour: v.pipe(finiteNumberSchema, v.gtValue(0)),
  profileElapsedSec: finiteNumberSchema,
  bottleVolumeMl: v.nullish(finiteNumberSchema),
  isCalibrated: v.optional(v.boolean()),
  lastDose: v.nullable(
    v.object({ startedAt: timestampSchema, endsAt: timestampSchema, volumeMl: finiteNumberSchema }),
  ),
});

/** A parameter stays controllable without its value, its output, its mode or its alarm state. */
export const parameterSchema = v.pipe(
  v.variant('key', [pidLoopSchema, contactSensorSchema, pumpSchema]),
  v.transform((entry): Parameter => ({
    ...entry,
    value: entry.value ?? null,
    output: entry.output ?? 0,
    mode: entry.mode ?? 'unknown',
    alarmState: entry.alarmState ?? 'none',
    unreadableFields: DEGRADABLE_FIELDS.filter((field) => entry[field] === undefined),
  })),
);

const parameterListSchema = v.pipe(createPerParameterSchema(parameterSchema), v.nonEmpty());

export function fetchParameters(client: ApiClient, signal: AbortSignal): Promise<Parameter[]> {
  return client.sendRequest({
    method: 'GET',
    path: '/parameters',
    responseSchema: parameterListSchema,
    signal,
  });
}

export async function putParameterChange(
  client: ApiClient,
  key: ParameterKey,
  { field, value }: ParameterChange,
): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: `/parameters/${key}`,
    body: { [field]: value },
    responseSchema: ignoredBodySchema,
  });
}
