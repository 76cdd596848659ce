import * as v from 'valibot';

import { IP_MODES, type NetworkConfig } from '../domain/settings/network';
import type { ApiClient } from './ApiClient';

const networkSchema: v.GenericSchema<NetworkConfig> = v.object({
  mode: v.picklist(IP_MODES),
  ip: v.string(),
  mask: v.string(),
  gateway: v.string(),
  remoteEnabled: v.boolean(),
});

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
