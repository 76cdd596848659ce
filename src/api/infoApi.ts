import { array, boolean, object, type Schema, string } from 'yup';

import type { ControllerInfo } from '../domain/controller';
import type { ApiClient } from './ApiClient';

const infoSchema: Schema<ControllerInfo> = object({
  id: string().required(),
  name: string().required(),
  firmwareVersion: string().required(),
  advancedLicensed: boolean().required(),
  userNames: array(string().required()).required(),
}).required();

export function fetchInfo(client: ApiClient, signal?: AbortSignal): Promise<ControllerInfo> {
  return client.sendRequest({ method: 'GET', path: '/info', responseSchema: infoSchema, signal });
}
