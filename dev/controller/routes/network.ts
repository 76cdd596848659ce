import { Hono } from 'hono';

import { DHCP_LEASE } from '../dhcpLease';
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
    state.network = config.mode === 'dhcp' ? { ...config, ...DHCP_LEASE } : config;
    return context.json(state.network);
  });

  return routes;
}
