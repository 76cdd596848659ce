import type { Hono } from 'hono';
import * as v from 'valibot';

import { requireRole } from '../http/requireRole';
import { pageQuerySchema, parseBody, parseInput } from '../http/validation';
import { serializeEvent } from '../records/EventLog';
import { recordNote } from '../records/recordEvent';
import type { ControllerState } from '../state';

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
    const query = parseInput(context.req.query(), pageQuerySchema);
    const { records, hasMore } = state.eventLog.getPage(query, context.var.user.role);
    return context.json({ events: records.map(serializeEvent), hasMore });
  });

  router.post('/events', requireRole(state, 'operator'), async (context) => {
    const { text } = await parseBody(context.req, noteSchema);
    const event = recordNote(state, context.var.user.name, text);
    return context.json(serializeEvent(event), 201);
  });
}
