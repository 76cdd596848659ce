import * as v from 'valibot';

import type { Page } from '../domain/page';
import type { ControllerEvent } from '../domain/run/event';
import type { CultureSample } from '../domain/samples/cultureSample';
import { finiteNumberSchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { Timestamp } from '../domain/time';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

const measurementSchema = v.nullable(finiteNumberSchema);

const sampleSchema = v.object({
  drawnAt: timestampSchema,
  od600: measurementSchema,
  dilutionFactor: finiteNumberSchema,
  cellDensity: measurementSchema,
  glucose: measurementSchema,
  volumeMl: measurementSchema,
});

export const eventSchema: v.GenericSchema<ControllerEvent> = v.object({
  id: nonEmptyStringSchema,
  createdAt: timestampSchema,
  userName: v.nullable(v.string()),
  type: nonEmptyStringSchema,
  parameterKey: v.nullable(v.string()),
  text: v.string(),
  sample: v.nullish(sampleSchema),
  replacesId: v.nullish(v.string()),
});

const eventPageSchema = v.object({
  events: v.array(eventSchema),
  hasMore: v.boolean(),
});

export type NewEvent = { text: string } | { sample: CultureSample | null; replacesId?: string };

export interface EventQuery {
  /** Comma-separated. */
  types?: string;
  from?: Timestamp;
  to?: Timestamp;
  beforeId?: string;
}

export async function fetchEvents(
  client: ApiClient,
  query: EventQuery,
  signal?: AbortSignal,
): Promise<Page<ControllerEvent>> {
  const { events, hasMore } = await client.sendRequest({
    method: 'GET',
    path: `/events${formatQuery({ ...query })}`,
    responseSchema: eventPageSchema,
    signal,
  });
  return { items: events, hasMore };
}

export async function postEvent(client: ApiClient, event: NewEvent): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/events',
    body: event,
    responseSchema: eventSchema,
  });
}
