import { array, object, type Schema, string } from 'yup';

import {
  CALIBRATION_TYPES,
  type CalibrationWrite,
  PROBE_KEYS,
  type ProbeKey,
  type ProbeState,
} from '../domain/calibration';
import { finiteNumberSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const calibrationSchema = object({
  probeKey: string().required().oneOf(PROBE_KEYS),
  type: string().required().oneOf(CALIBRATION_TYPES),
  points: array(object({ ref: finiteNumberSchema, raw: finiteNumberSchema }).required()).required(),
  slope: finiteNumberSchema,
  zero: finiteNumberSchema,
  performedBy: string().required(),
  performedAt: timestampSchema,
  status: string()
    .required()
    .oneOf(['saved'] as const),
});

const readingSchema = object({
  raw: finiteNumberSchema,
  unit: string().defined(),
  measuredAt: timestampSchema,
});

const probeStateSchema: Schema<ProbeState> = object({
  saved: calibrationSchema.defined().nullable(),
  calibratingUserName: string().defined().nullable(),
  reading: readingSchema.defined().nullable(),
}).required();

export function fetchProbeState(client: ApiClient, probeKey: ProbeKey): Promise<ProbeState> {
  return client.sendRequest({
    method: 'GET',
    path: `/calibration/${probeKey}`,
    responseSchema: probeStateSchema,
  });
}

export function putCalibration(
  client: ApiClient,
  probeKey: ProbeKey,
  write: CalibrationWrite,
): Promise<ProbeState> {
  return client.sendRequest({
    method: 'PUT',
    path: `/calibration/${probeKey}`,
    body: write,
    responseSchema: probeStateSchema,
  });
}
