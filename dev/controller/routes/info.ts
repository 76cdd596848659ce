import { Hono } from 'hono';

import type { ControllerInfo } from '../../../src/domain/connection/controller';
import type { ControllerState } from '../state';

export function createInfoRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/info', (context) => {
    const info: ControllerInfo = {
      id: state.id,
      name: state.name,
      firmwareVersion: state.firmwareVersion,
      advancedLicensed: state.isLicensed,
      userNames: state.users.map((user) => user.name),
    };
    return context.json(info);
  });

  return routes;
}
