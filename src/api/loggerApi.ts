import * as v from 'valibot';

import { finiteNumberSchema, nonEmptyStringSchema, timestampSchema } from '../domain/schemas';
import type { LoggerChange, LoggerConfig } from '../domain/settings/logger';
import type { ApiClient } from './ApiClient';

const loggerSchema: v.GenericSchema<LoggerConfig> = v.object({
  intervalSec: finiteNumberSchema,
  running: v.boolean(),
  files: v.array(
    v.object({
      name: nonEmptyStringSchema,
      sizeBytes: finiteNumberSchema,
      startedAt: timestampSchema,
    }),
  ),
});

export function fetchLogger(client: ApiClient): Promise<LoggerConfig> {
  return client.sendRequest({ method: 'GET', path: '/logger', responseSchema: loggerSchema });
}

export function putLoggerChange(client: ApiClient, change: LoggerChange): Promise<LoggerConfig> {
  return client.sendRequest({
    method: 'PUT',
    path: '/logger',
    body: change,
    responseSchema: loggerSchema,
  });
}

export function getLogFilePath(fileName: string): string {
  return `/logger/files/${encodeURIComponent(fileName)}`;
}
