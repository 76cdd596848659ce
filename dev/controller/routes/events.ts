import type { Hono } from 'hono';
import * as v from 'valibot';

import { matchesPageQuery, pageQuerySchema, selectPage } from '../http/paging';
import { requireRole } from '../http/requireRole';
import { createListSchema, createTextSchema, parseBody, parseInput } from '../http/validation';
import { EVENT_TYPES, recordEvent } from '../records/events';
import type { ControllerState } from '../state';
import { hasMinimumRole } from '../users';
import { writeSample } from './samples';

const eventQuerySchema = v.strictObject({
  ...pageQuerySchema.entries,
  types: v.optional(createListSchema<string>(EVENT_TYPES)),
});

const noteSchema = v.strictObject({ text: createTextSchema('A note', 500) });

export function addEventRoutes(router: Hono, state: ControllerState): void {
  router.get('/events', requireRole(state, 'viewer'), (context) => {
    const query = parseInput(context.req.query(), eventQuerySchema);
    const events = state.eventLog
      .filter(({ minimumRole }) => hasMinimumRole(context.var.user.role, minimumRole))
      .map(({ event }) => event)
      .filter(({ id, createdAt }) => matchesPageQuery(id, createdAt, query))
      .filter(({ type }) => !query.types || query.types.includes(type));
    const { items, hasMore } = selectPage(events);
    return context.json({ events: items, hasMore });
  });

  router.post('/events', requireRole(state, 'operator'), async (context) => {
    const userName = context.var.user.name;
    const body = await parseBody(context.req, v.looseObject({}));
    const event =
      'sample' in body
        ? writeSample(state, userName, body)
        : recordEvent(state, userName, parseInput(body, noteSchema).text, { type: 'note' });
    return context.json(event, 201);
  });
}
