import { Hono } from 'hono';
import { number, object, string } from 'yup';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { parseBody } from '../http/parseBody';
import { parseParameterKey } from '../http/parsePathKey';
import { CONNECTION_MODES, type ConnectionMode } from '../state';

const heldValueSchema = object({ value: number().nullable().defined() });
const connectionSchema = object({ mode: string().oneOf(CONNECTION_MODES).required() });

/** The test controls that are also routes. */
export interface TestControls {
  holdValue: (key: ParameterKey, value: number | null) => void;
  releaseValue: (key: ParameterKey) => void;
  setConnectionMode: (mode: ConnectionMode) => void;
  reboot: () => void;
  expireSessions: () => void;
}

export function isStandInRoute(url: string): boolean {
  return new URL(url).pathname.startsWith('/stand-in/');
}

export function createStandInRoutes(testControls: TestControls): Hono {
  const routes = new Hono();

  routes.put('/stand-in/values/:key', async (context) => {
    const key = parseParameterKey(context.req.param('key'));
    const { value } = await parseBody(context.req, heldValueSchema);
    testControls.holdValue(key, value);
    return context.body(null, 204);
  });

  routes.delete('/stand-in/values/:key', (context) => {
    testControls.releaseValue(parseParameterKey(context.req.param('key')));
    return context.body(null, 204);
  });

  routes.put('/stand-in/connection', async (context) => {
    const { mode } = await parseBody(context.req, connectionSchema);
    testControls.setConnectionMode(mode);
    return context.body(null, 204);
  });

  routes.post('/stand-in/reboot', (context) => {
    testControls.reboot();
    return context.body(null, 204);
  });

  routes.post('/stand-in/expire-sessions', (context) => {
    testControls.expireSessions();
    return context.body(null, 204);
  });

  return routes;
}
