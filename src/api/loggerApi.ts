import { array, boolean, object, type Schema, string } from 'yup';

import type { LoggerChange, LoggerConfig } from '../domain/logger';
import { finiteNumberSchema, timestampSchema } from '../domain/schemas';
import type { ApiClient } from './ApiClient';

const loggerSchema: Schema<LoggerConfig> = object({
  intervalSec: finiteNumberSchema,
  running: boolean().required(),
  files: array(
    object({
      name: string().required(),
      sizeBytes: finiteNumberSchema,
      startedAt: timestampSchema,
    }).required(),
  ).required(),
}).required();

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
