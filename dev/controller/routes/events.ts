import { Hono } from 'hono';
import { object, string } from 'yup';

import { serializeEvent } from '../events/eventRecord';
import { recordNote } from '../events/recordEvent';
import { parseBody } from '../http/parseBody';
import { parsePageQuery } from '../http/parsePageQuery';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

// With the `u` flag, a quantifier counts code points.
const noteSchema = object({
  text: string()
    .matches(/\S/, 'A note cannot be blank.')
    .matches(/^.{0,500}$/su, 'A note can have at most 500 characters.')
    .defined(),
});

export function createEventRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/events', requireRole(state, 'viewer'), async (context) => {
    const query = await parsePageQuery(context.req.query());
    const { records, hasMore } = state.eventLog.getPage(query, context.var.session.user.role);
    return context.json({ events: records.map(serializeEvent), hasMore });
  });

  routes.post('/events', requireRole(state, 'operator'), async (context) => {
    const { text } = await parseBody(context.req, noteSchema);
    const event = recordNote(state, context.var.session.user.name, text);
    return context.json(serializeEvent(event), 201);
  });

  return routes;
}
