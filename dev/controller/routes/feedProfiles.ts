import { Hono } from 'hono';

import { describeFeedProfileChange } from '../events/pumpTexts';
import { recordChange } from '../events/recordEvent';
import { assertFeedProfileAllowed } from '../http/interlocks';
import { parseFeedProfile } from '../http/parseFeedProfile';
import { parsePumpKey } from '../http/parsePathKey';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

export function createFeedProfileRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/feed-profiles/:key', requireRole(state, 'viewer'), (context) => {
    const key = parsePumpKey(context.req.param('key'));
    return context.json({ pumpKey: key, steps: state.controlLoops[key].pump.feedSteps });
  });

  routes.put('/feed-profiles/:key', requireRole(state, 'operator'), async (context) => {
    const key = parsePumpKey(context.req.param('key'));
    const feedProfile = await parseFeedProfile(context.req, key);
    assertFeedProfileAllowed(state, feedProfile);
    const eventText = describeFeedProfileChange(state.controlLoops[key], feedProfile.steps);
    state.controlLoops[key].pump.feedSteps = feedProfile.steps;
    recordChange(state, context.var.session.user.name, eventText, { parameterKey: key });
    return context.json(feedProfile);
  });

  return routes;
}
