import * as v from 'valibot';

import type { Page } from '../domain/page';
import type { ControllerEvent } from '../domain/run/event';
import { nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { Timestamp } from '../domain/time';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

const eventSchema: v.GenericSchema<ControllerEvent> = v.object({
  id: nonEmptyStringSchema,
  createdAt: timestampSchema,
  userName: v.nullable(v.string()),
  type: nonEmptyStringSchema,
  parameterKey: v.nullable(v.string()),
  text: v.string(),
});

const eventPageSchema = v.object({
  events: v.array(eventSchema),
  hasMore: v.boolean(),
});

interface EventQuery {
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

export async function postNote(client: ApiClient, text: string): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: '/events',
    body: { text },
    responseSchema: eventSchema,
  });
}
