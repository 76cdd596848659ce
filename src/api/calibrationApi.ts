import * as v from 'valibot';

import {
  CALIBRATION_TYPES,
  type CalibrationWrite,
  PROBE_KEYS,
  type ProbeKey,
  type ProbeState,
} from '../domain/calibration/calibration';
import { finiteNumberSchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

export const calibrationSchema = v.object({
  probeKey: v.picklist(PROBE_KEYS),
  type: v.picklist(CALIBRATION_TYPES),
  points: v.array(v.object({ ref: finiteNumberSchema, raw: finiteNumberSchema })),
  slope: finiteNumberSchema,
  zero: finiteNumberSchema,
  performedBy: nonEmptyStringSchema,
  performedAt: timestampSchema,
  status: v.picklist(['saved']),
});

const readingSchema = v.object({
  raw: finiteNumberSchema,
  unit: v.string(),
  measuredAt: timestampSchema,
});

const probeStateSchema: v.GenericSchema<unknown, ProbeState> = v.pipe(
  v.object({
    calibratedAt: v.nullish(timestampSchema),
    saved: v.nullable(calibrationSchema),
    calibratingUserName: v.nullable(v.string()),
    reading: v.nullable(readingSchema),
  }),
  v.transform(({ saved, calibratedAt, ...probe }) => ({
    ...probe,
    saved,
    calibratedAt: calibratedAt ?? (saved && saved.type !== 'pH1pt' ? saved.performedAt : null),
  })),
);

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
    isAlwaysSafe: write.status === 'cancelled',
    responseSchema: probeStateSchema,
  });
}
