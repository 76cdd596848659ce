import * as v from 'valibot';

import type { Alarm, AlarmChanges } from '../domain/alarms/alarm';
import type { AlarmFilter } from '../domain/alarms/alarmList';
import type { Page } from '../domain/page';
import { finiteNumberSchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

/** `/alarms` is not paged. This allows about 60,000 open alarms. */
const MAX_ALARM_LIST_BYTES = 15_000_000;

// An unreadable detail must not hide the alarm.
const alarmNumberSchema = v.fallback(v.nullable(finiteNumberSchema), null);
const alarmTextSchema = v.fallback(nonEmptyStringSchema, 'unknown');

const alarmSchema: v.GenericSchema<unknown, Alarm> = v.object({
  id: nonEmptyStringSchema,
  parameterKey: alarmTextSchema,
  type: alarmTextSchema,
  value: alarmNumberSchema,
  limit: alarmNumberSchema,
  setpoint: v.optional(alarmNumberSchema),
  isApproaching: v.optional(v.boolean()),
  raisedAt: timestampSchema,
  clearedAt: v.nullable(timestampSchema),
  acknowledgedBy: v.nullable(v.string()),
  acknowledgedAt: v.nullable(timestampSchema),
});

const alarmChangesSchema: v.GenericSchema<unknown, AlarmChanges> = v.object({
  alarms: v.array(alarmSchema),
  revision: finiteNumberSchema,
});

const alarmPageSchema = v.object({
  alarms: v.array(alarmSchema),
  hasMore: v.boolean(),
});

/** Without `sinceRevision`, returns every open alarm. */
export function fetchAlarmChanges(
  client: ApiClient,
  sinceRevision: number | undefined,
  signal: AbortSignal,
): Promise<AlarmChanges> {
  return client.sendRequest({
    method: 'GET',
    path: `/alarms${formatQuery({ since: sinceRevision })}`,
    responseSchema: alarmChangesSchema,
    maxResponseBytes: MAX_ALARM_LIST_BYTES,
    signal,
  });
}

export async function fetchAlarmHistory(
  client: ApiClient,
  filter: AlarmFilter,
  beforeId?: string,
): Promise<Page<Alarm>> {
  const { alarms, hasMore } = await client.sendRequest({
    method: 'GET',
    path: `/alarms/history${formatQuery({ ...filter, beforeId })}`,
    responseSchema: alarmPageSchema,
  });
  return { items: alarms, hasMore };
}

/** `includeEarlier` extends the acknowledgement to earlier alarms of the same parameter and type. */
export async function postAcknowledgement(
  client: ApiClient,
  alarmId: string,
  includeEarlier: boolean,
): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: `/alarms/${encodeURIComponent(alarmId)}/ack`,
    body: includeEarlier ? { includeEarlier } : undefined,
    responseSchema: alarmSchema,
  });
}
