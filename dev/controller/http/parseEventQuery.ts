import type { HonoRequest } from 'hono';
import { object } from 'yup';

import type { EventQuery } from '../events/EventLog';
import { integerSchema } from './integerSchema';
import { timestampSchema } from './timestampSchema';
import { validateFields } from './validateFields';

const eventQuerySchema = object({
  from: timestampSchema,
  to: timestampSchema,
  beforeId: integerSchema,
});

export async function parseEventQuery(request: HonoRequest): Promise<EventQuery> {
  const { from, to, beforeId } = await validateFields('query', request.query(), eventQuerySchema);
  return {
    fromMs: from === undefined ? undefined : Date.parse(from),
    toMs: to === undefined ? undefined : Date.parse(to),
    beforeId: beforeId === undefined ? undefined : Number(beforeId),
  };
}
