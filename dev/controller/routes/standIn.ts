import type { Hono, HonoRequest } from 'hono';
import * as v from 'valibot';

import { createIntegerSchema, numberSchema, parseBody, parsePathKey } from '../http/validation';
import { PARAMETER_KEYS, SENSOR_KEYS } from '../parameters';
import { CONNECTION_MODES } from '../state';
import type { TestControls } from '../TestControls';

const heldValueSchema = v.strictObject({ value: v.nullable(numberSchema) });
const rawReadingSchema = v.strictObject({ raw: numberSchema });
const writeDelaySchema = v.strictObject({ delayMs: createIntegerSchema(0) });
const connectionSchema = v.strictObject({ mode: v.picklist(CONNECTION_MODES) });

type RequestHandler = (request: HonoRequest<'/:key'>) => void | Promise<void>;

export function isStandInRoute(url: string): boolean {
  return new URL(url).pathname.startsWith('/stand-in/');
}

export function addStandInRoutes(router: Hono, controls: TestControls): void {
  function addRoute(method: string, path: string, handleRequest: RequestHandler): void {
    router.on(method, `/stand-in/${path}`, async (context) => {
      await handleRequest(context.req);
      return context.body(null, 204);
    });
  }

  addRoute('PUT', 'values/:key', async (request) => {
    const key = parsePathKey(request, PARAMETER_KEYS);
    controls.holdValue(key, (await parseBody(request, heldValueSchema)).value);
  });
  addRoute('PUT', 'raw-readings/:key', async (request) => {
    const key = parsePathKey(request, SENSOR_KEYS);
    controls.holdRawReading(key, (await parseBody(request, rawReadingSchema)).raw);
  });
  addRoute('DELETE', 'values/:key', (request) => {
    controls.releaseValue(parsePathKey(request, PARAMETER_KEYS));
  });
  addRoute('PUT', 'write-delay', async (request) => {
    controls.setWriteDelayMs((await parseBody(request, writeDelaySchema)).delayMs);
  });
  addRoute('PUT', 'connection', async (request) => {
    controls.setConnectionMode((await parseBody(request, connectionSchema)).mode);
  });
  addRoute('POST', 'reboot', () => controls.reboot());
  addRoute('POST', 'expire-sessions', () => controls.expireSessions());
}
