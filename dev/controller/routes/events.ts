import type { Hono } from 'hono';
import * as v from 'valibot';

import { requireRole } from '../http/requireRole';
import { createListSchema, pageQuerySchema, parseBody, parseInput } from '../http/validation';
import { EVENT_TYPES, serializeEvent } from '../records/EventLog';
import { recordNote } from '../records/recordEvent';
import type { ControllerState } from '../state';
import { recordSample, sampleWriteSchema } from './samples';

const eventQuerySchema = v.strictObject({
  ...pageQuerySchema.entries,
  types: v.optional(createListSchema(EVENT_TYPES)),
});

// With the `u` flag, a quantifier counts code points.
const noteSchema = v.strictObject({
  text: v.pipe(
    v.string(),
    v.regex(/\S/, 'A note cannot be blank.'),
    v.regex(/^.{0,500}$/su, 'A note can have at most 500 characters.'),
  ),
});

export function addEventRoutes(router: Hono, state: ControllerState): void {
  router.get('/events', requireRole(state, 'viewer'), (context) => {
    const query = parseInput(context.req.query(), eventQuerySchema);
    const { records, hasMore } = state.eventLog.getPage(query, context.var.user.role);
    return context.json({ events: records.map(serializeEvent), hasMore });
  });

  router.post('/events', requireRole(state, 'operator'), async (context) => {
    const userName = context.var.user.name;
    const body = await parseBody(context.req, v.looseObject({}));
    const event =
      'sample' in body
        ? recordSample(state, userName, parseInput(body, sampleWriteSchema))
        : recordNote(state, userName, parseInput(body, noteSchema).text);
    return context.json(serializeEvent(event), 201);
  });
}
