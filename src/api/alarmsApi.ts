import { array, boolean, object, type Schema, string } from 'yup';

import type { Alarm, AlarmChanges } from '../domain/alarm';
import type { AlarmFilter } from '../domain/alarmList';
import type { Page } from '../domain/page';
import type { ParameterKey } from '../domain/parameter';
import { finiteNumberSchema, timestampSchema } from '../domain/schemas';
import { toTimestamp } from '../domain/time';
import type { TimeRange } from '../domain/trend';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

const alarmSchema: Schema<Alarm> = object({
  id: string().required(),
  parameterKey: string().required(),
  type: string().required(),
  value: finiteNumberSchema.nullable(),
  limit: finiteNumberSchema.nullable(),
  raisedAt: timestampSchema,
  clearedAt: timestampSchema.nullable(),
  acknowledgedBy: string().defined().nullable(),
  acknowledgedAt: timestampSchema.nullable(),
}).required();

const alarmChangesSchema: Schema<AlarmChanges> = object({
  alarms: array(alarmSchema).required(),
  revision: finiteNumberSchema,
}).required();

const alarmPageSchema = object({
  alarms: array(alarmSchema).required(),
  hasMore: boolean().required(),
}).required();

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

/** Returns the newest page of alarms raised in `range`. */
export async function fetchAlarmsInRange(
  client: ApiClient,
  parameterKey: ParameterKey | undefined,
  range: TimeRange,
  signal: AbortSignal,
): Promise<Alarm[]> {
  const query = formatQuery({
    parameterKey,
    from: toTimestamp(range.fromMs),
    to: toTimestamp(range.toMs),
  });
  const { alarms } = await client.sendRequest({
    method: 'GET',
    path: `/alarms/history${query}`,
    responseSchema: alarmPageSchema,
    signal,
  });
  return alarms;
}

export async function postAcknowledgement(client: ApiClient, alarmId: string): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: `/alarms/${encodeURIComponent(alarmId)}/ack`,
    responseSchema: alarmSchema,
  });
}
