import * as v from 'valibot';

import {
  ALARM_STATES,
  CONTROL_MODES,
  type Parameter,
  type ParameterKey,
  PUMP_KEYS,
} from '../domain/parameters/parameter';
import type { ParameterChange } from '../domain/parameters/parameterChange';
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
  value: v.nullable(finiteNumberSchema),
  setpoint: finiteNumberSchema,
  min: finiteNumberSchema,
  max: finiteNumberSchema,
  mode: v.picklist(CONTROL_MODES),
  output: finiteNumberSchema,
  outputLabel: v.string(),
  alarmState: v.picklist(ALARM_STATES),
  updatedAt: timestampSchema,
};

const pidLoopSchema = v.object({
  ...commonEntries,
  key: v.picklist(['temp', 'stirrer', 'pH', 'DO', 'gasFlow']),
});

const contactSensorSchema = v.object({
  ...commonEntries,
  key: v.picklist(['foam', 'level']),
  doseTimeSec: finiteNumberSchema,
});

const pumpSchema = v.object({
  ...commonEntries,
  key: v.picklist(PUMP_KEYS),
  totalVolumeMl: finiteNumberSchema,
  maxFlowMlPerHour: v.pipe(finiteNumberSchema, v.gtValue(0)),
  profileElapsedSec: finiteNumberSchema,
  lastDose: v.nullable(
    v.object({ startedAt: timestampSchema, endsAt: timestampSchema, volumeMl: finiteNumberSchema }),
  ),
});

const parameterListSchema = v.pipe(
  createPerParameterSchema<Parameter>(
    'key',
    v.variant('key', [pidLoopSchema, contactSensorSchema, pumpSchema]),
  ),
  v.nonEmpty(),
);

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
