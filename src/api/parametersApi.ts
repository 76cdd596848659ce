import { array, lazy, object, type Schema, string } from 'yup';

import {
  ALARM_STATES,
  CONTROL_MODES,
  isParameterKey,
  isPumpKey,
  type Parameter,
  PARAMETER_KEYS,
  type ParameterKey,
} from '../domain/parameter';
import type { ParameterChange } from '../domain/parameterChange';
import { isContactSensor } from '../domain/parameterTraits';
import { finiteNumberSchema, ignoredBodySchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const baseParameterSchema = object({
  key: string().required().oneOf(PARAMETER_KEYS),
  label: string().required(),
  unit: string().defined(),
  value: finiteNumberSchema.nullable(),
  setpoint: finiteNumberSchema,
  min: finiteNumberSchema,
  max: finiteNumberSchema,
  mode: string().required().oneOf(CONTROL_MODES),
  output: finiteNumberSchema,
  outputLabel: string().defined(),
  alarmState: string().required().oneOf(ALARM_STATES),
  updatedAt: timestampSchema,
}).required();

const contactSensorSchema = baseParameterSchema.shape({ doseTimeSec: finiteNumberSchema });

const pumpSchema = baseParameterSchema.shape({
  totalVolumeMl: finiteNumberSchema,
  maxFlowMlPerHour: finiteNumberSchema.positive(),
  profileElapsedSec: finiteNumberSchema,
  lastDose: object({
    startedAt: timestampSchema,
    endsAt: timestampSchema,
    volumeMl: finiteNumberSchema,
  })
    .defined()
    .nullable(),
});

function selectParameterSchema(key: ParameterKey): Schema<Parameter> {
  if (isPumpKey(key)) {
    return pumpSchema;
  }
  return isContactSensor(key) ? contactSensorSchema : baseParameterSchema;
}

/** Newer firmware may report more parameters; only their `key` is checked. */
const unknownParameterSchema = object({ key: string().required() }).required();

const parameterListSchema = array(
  lazy((entry: { key?: unknown } | null) =>
    hasKnownKey(entry) ? selectParameterSchema(entry.key) : unknownParameterSchema,
  ),
)
  .required()
  .test({ name: 'hasKnownKey', skipAbsent: true, test: (entries) => entries.some(hasKnownKey) });

function hasKnownKey(entry: { key?: unknown } | null): entry is Parameter {
  return isParameterKey(entry?.key);
}

/** Returns the parameters that the app knows. */
export async function fetchParameters(
  client: ApiClient,
  signal: AbortSignal,
): Promise<Parameter[]> {
  const entries = await client.sendRequest({
    method: 'GET',
    path: '/parameters',
    responseSchema: parameterListSchema,
    signal,
  });
  return entries.filter(hasKnownKey);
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
