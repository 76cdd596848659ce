import { boolean, object, type Schema, string } from 'yup';

import { IP_MODES, type NetworkConfig } from '../domain/network';
import type { ApiClient } from './ApiClient';

const networkSchema: Schema<NetworkConfig> = object({
  mode: string().required().oneOf(IP_MODES),
  ip: string().defined(),
  mask: string().defined(),
  gateway: string().defined(),
  remoteEnabled: boolean().required(),
}).required();

export function fetchNetwork(client: ApiClient): Promise<NetworkConfig> {
  return client.sendRequest({ method: 'GET', path: '/network', responseSchema: networkSchema });
}

export function putNetwork(client: ApiClient, config: NetworkConfig): Promise<NetworkConfig> {
  return client.sendRequest({
    method: 'PUT',
    path: '/network',
    body: config,
    responseSchema: networkSchema,
  });
}
