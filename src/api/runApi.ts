import * as v from 'valibot';

import type { Page } from '../domain/page';
import { CONTROL_MODES, PARAMETER_KEYS } from '../domain/parameters/parameter';
import type { RunStart } from '../domain/run/runForm';
import type { RunDetail, RunRecord } from '../domain/run/runRecord';
import {
  finiteNumberSchema,
  ignoredBodySchema,
  nonEmptyStringSchema,
  timestampSchema,
} from '../domain/schemas';
import { alarmLimitListSchema } from './alarmLimitsApi';
import type { ApiClient } from './ApiClient';
import { calibrationSchema } from './calibrationApi';
import { eventSchema } from './eventsApi';
import { feedProfileSchema } from './feedProfilesApi';
import { formatQuery } from './formatQuery';
import { createPerParameterSchema } from './perParameterSchema';

const setupSchema = v.object({
  parameters: createPerParameterSchema(
    v.object({
      key: v.picklist(PARAMETER_KEYS),
      setpoint: finiteNumberSchema,
      mode: v.fallback(v.picklist([...CONTROL_MODES, 'unknown']), 'unknown'),
    }),
  ),
  alarmLimits: alarmLimitListSchema,
  feedProfiles: createPerParameterSchema(feedProfileSchema),
});

const runRecordSchema = v.object({
  id: nonEmptyStringSchema,
  name: v.string(),
  userName: v.string(),
  startedAt: timestampSchema,
  endedAt: v.nullable(timestampSchema),
  vesselId: v.string(),
  startVolumeMl: finiteNumberSchema,
  fedVolumesMl: v.record(v.string(), finiteNumberSchema),
  setup: setupSchema,
});

const runPageSchema = v.object({ runs: v.array(runRecordSchema), hasMore: v.boolean() });

const runDetailSchema = v.object({
  ...runRecordSchema.entries,
  alarmCount: finiteNumberSchema,
  alarmDurationSec: finiteNumberSchema,
  calibrations: createPerParameterSchema(calibrationSchema),
  sampleEvents: v.array(eventSchema),
});

export type RunChange = ({ state: 'running' } & RunStart) | { state: 'idle' };

export async function putRunChange(client: ApiClient, change: RunChange): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: '/run',
    body: change,
    responseSchema: ignoredBodySchema,
  });
}

export async function fetchRuns(client: ApiClient, beforeId?: string): Promise<Page<RunRecord>> {
  const { runs, hasMore } = await client.sendRequest({
    method: 'GET',
    path: `/runs${formatQuery({ beforeId })}`,
    responseSchema: runPageSchema,
  });
  return { items: runs, hasMore };
}

export function fetchRunDetail(client: ApiClient, runId: string): Promise<RunDetail> {
  return client.sendRequest({
    method: 'GET',
    path: `/runs/${encodeURIComponent(runId)}`,
    responseSchema: runDetailSchema,
  });
}
