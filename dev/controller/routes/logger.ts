import { Hono } from 'hono';
import { boolean, number, object } from 'yup';

import type { LoggerChange, LoggerConfig } from '../../../src/domain/settings/logger';
import { recordChange } from '../events/recordEvent';
import { describeLoggerChange } from '../events/settingsTexts';
import { parseSingleFieldBody } from '../http/parseBody';
import { RefusalError } from '../http/RefusalError';
import { requireRole } from '../http/requireRole';
import type { LogFileRecord } from '../logger/DataLogger';
import { calculateFileSize, streamLogFile } from '../logger/logContent';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';

const loggerChangeSchema = object({
  intervalSec: number().integer().min(1).max(3600),
  running: boolean(),
});

export function createLoggerRoutes(state: ControllerState): Hono {
  const routes = new Hono();

  routes.get('/logger', requireRole(state, 'viewer'), (context) => {
    return context.json(readLoggerConfig(state));
  });

  routes.put('/logger', requireRole(state, 'admin'), async (context) => {
    const change = (await parseSingleFieldBody(context.req, loggerChangeSchema)) as LoggerChange;
    const { logger, currentTimeMs } = state;
    const eventText = describeLoggerChange(logger, change);
    if ('intervalSec' in change) {
      logger.changeInterval(change.intervalSec, currentTimeMs);
    } else if (change.running) {
      logger.startLogging(currentTimeMs);
    } else {
      logger.stopLogging(currentTimeMs);
    }
    recordChange(state, context.var.session.user.name, eventText);
    return context.json(readLoggerConfig(state));
  });

  routes.get('/logger/files/:name', requireRole(state, 'viewer'), (context) => {
    const file = getLogFile(state, context.req.param('name'));
    return context.body(streamLogFile(state, file), 200, { 'Content-Type': 'text/csv' });
  });

  return routes;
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

function getLogFile({ logger }: ControllerState, fileName: string): LogFileRecord {
  const file = logger.files.find(({ name }) => name === fileName);
  if (!file) {
    throw new RefusalError('NOT_FOUND', `This controller has no log file named ${fileName}.`);
  }
  return file;
}
