import type { Hono } from 'hono';
import * as v from 'valibot';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import { createIntegerSchema, parseBody, parsePathKey } from '../http/validation';
import { PARAMETER_KEYS, SENSOR_KEYS, type SensorKey } from '../simulation/parameterModels';
import { CONNECTION_MODES, type ConnectionMode } from '../state';

const heldValueSchema = v.strictObject({ value: v.nullable(v.number()) });
const rawReadingSchema = v.strictObject({ raw: v.number() });
const writeDelaySchema = v.strictObject({ delayMs: createIntegerSchema(0) });
const connectionSchema = v.strictObject({ mode: v.picklist(CONNECTION_MODES) });

/** The test controls that are also routes. */
export interface TestControls {
  holdValue: (key: ParameterKey, value: number | null) => void;
  holdRawReading: (key: SensorKey, raw: number) => void;
  releaseValue: (key: ParameterKey) => void;
  setWriteDelayMs: (writeDelayMs: number) => void;
  setConnectionMode: (mode: ConnectionMode) => void;
  reboot: () => void;
  expireSessions: () => void;
}

export function isStandInRoute(url: string): boolean {
  return new URL(url).pathname.startsWith('/stand-in/');
}

export function addStandInRoutes(router: Hono, testControls: TestControls): void {
  router.put('/stand-in/values/:key', async (context) => {
    const key = parsePathKey(context.req, PARAMETER_KEYS);
    const { value } = await parseBody(context.req, heldValueSchema);
    testControls.holdValue(key, value);
    return context.body(null, 204);
  });

  router.put('/stand-in/raw-readings/:key', async (context) => {
    const key = parsePathKey(context.req, SENSOR_KEYS);
    const { raw } = await parseBody(context.req, rawReadingSchema);
    testControls.holdRawReading(key, raw);
    return context.body(null, 204);
  });

  router.delete('/stand-in/values/:key', (context) => {
    testControls.releaseValue(parsePathKey(context.req, PARAMETER_KEYS));
    return context.body(null, 204);
  });

  router.put('/stand-in/write-delay', async (context) => {
    const { delayMs } = await parseBody(context.req, writeDelaySchema);
    testControls.setWriteDelayMs(delayMs);
    return context.body(null, 204);
  });

  router.put('/stand-in/connection', async (context) => {
    const { mode } = await parseBody(context.req, connectionSchema);
    testControls.setConnectionMode(mode);
    return context.body(null, 204);
  });

  router.post('/stand-in/reboot', (context) => {
    testControls.reboot();
    return context.body(null, 204);
  });

  router.post('/stand-in/expire-sessions', (context) => {
    testControls.expireSessions();
    return context.body(null, 204);
  });
}
