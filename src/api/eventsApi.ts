import { array, boolean, object, type Schema, string } from 'yup';

import type { ControllerEvent } from '../domain/event';
import type { Page } from '../domain/page';
import { timestampSchema } from '../domain/schemas';
import type { Timestamp } from '../domain/time';
import type { ApiClient } from './ApiClient';
import { formatQuery } from './formatQuery';

const eventSchema: Schema<ControllerEvent> = object({
  id: string().required(),
  createdAt: timestampSchema,
  userName: string().defined().nullable(),
  type: string().required(),
  parameterKey: string().defined().nullable(),
  text: string().defined(),
}).required();

const eventPageSchema = object({
  events: array(eventSchema).required(),
  hasMore: boolean().required(),
}).required();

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
