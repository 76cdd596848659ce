import { Hono } from 'hono';

import { DHCP_LEASE } from '../dhcpLease';
import { recordChange } from '../events/recordEvent';
import { describeNetworkChange } from '../events/settingsTexts';
import { parseNetworkConfig } from '../http/parseNetworkConfig';
import { requireRole } from '../http/requireRole';
import type { ControllerState } from '../state';

export function createNetworkRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/network', requireRole(state, 'admin'), (context) => {
    return context.json(state.network);
  });

  routes.put('/network', requireRole(state, 'admin'), async (context) => {
    const config = await parseNetworkConfig(context.req);
    const newConfig = config.mode === 'dhcp' ? { ...config, ...DHCP_LEASE } : config;
    const eventText = describeNetworkChange(state.network, newConfig);
    state.network = newConfig;
    recordChange(state, context.var.session.user.name, eventText, { minimumRole: 'admin' });
    return context.json(state.network);
  });

  return routes;
}
