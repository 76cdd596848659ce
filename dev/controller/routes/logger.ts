import type { Hono } from 'hono';
import * as v from 'valibot';

import type { LoggerChange, LoggerConfig } from '../../../src/domain/settings/logger';
import { throwNotFound } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import { createIntegerSchema, parseBody } from '../http/validation';
import { describeChanges } from '../records/describeChanges';
import { recordChange } from '../records/events';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';
import { calculateFileSize, streamLogFile } from './logFile';

const loggerChangeSchema = v.union(
  [
    v.strictObject({ intervalSec: createIntegerSchema(1, 3600) }),
    v.strictObject({ running: v.boolean() }),
  ],
  'body must have exactly one of intervalSec and running',
);

export function addLoggerRoutes(router: Hono, state: ControllerState): void {
  router.get('/logger', requireRole(state, 'viewer'), (context) => {
    return context.json(readLoggerConfig(state));
  });

  router.put('/logger', requireRole(state, 'admin'), async (context) => {
    const text = changeLogger(state, await parseBody(context.req, loggerChangeSchema));
    recordChange(state, context.var.user.name, text);
    return context.json(readLoggerConfig(state));
  });

  router.get('/logger/files/:name', requireRole(state, 'viewer'), (context) => {
    const fileName = context.req.param('name');
    const file = state.logger.files.find(({ name }) => name === fileName);
    if (!file) {
      throwNotFound(`log file named ${fileName}`);
    }
    return context.body(streamLogFile(state, file), 200, { 'Content-Type': 'text/csv' });
  });
}

function readLoggerConfig(state: ControllerState): LoggerConfig {
  const { intervalSec, isRunning, files } = state.logger;
  return {
    intervalSec,
    running: isRunning,
    files: files.map((file) => ({
      name: file.name,
      sizeBytes: calculateFileSize(state, file),
      startedAt: formatTimestamp(file.startedAtMs),
    })),
  };
}

/** Returns the event's text; null if nothing changes. */
function changeLogger(state: ControllerState, change: LoggerChange): string | null {
  const { logger, currentTimeMs } = state;
  if ('intervalSec' in change) {
    const text = describeChanges('Data logger', logger, change, {
      intervalSec: { label: 'interval', unit: 's' },
    });
    logger.changeInterval(change.intervalSec, currentTimeMs);
    return text;
  }
  if (change.running === logger.isRunning) {
    return null;
  }
  if (change.running) {
    logger.startLogging(currentTimeMs);
    return 'Data logger started';
  }
  logger.stopLogging(currentTimeMs);
  return 'Data logger stopped';
}
