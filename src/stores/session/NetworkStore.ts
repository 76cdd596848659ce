import { compareStructural } from 'mobx';

import type { ApiClient } from '../../api/ApiClient';
import { fetchNetwork, putNetwork } from '../../api/networkApi';
import type { NetworkConfig } from '../../domain/settings/network';
import { describeNetwork } from '../../domain/settings/networkForm';
import { summarizeChanges } from '../../domain/settings/settingChange';
import { Resource } from '../loading/Resource';
import { readBackFromResource, type WriteOperation } from '../writes/WriteOperation';

export const NETWORK_SETTING = 'Network settings';

export class NetworkStore {
  readonly config = new Resource(() => fetchNetwork(this.client));

  constructor(private readonly client: ApiClient) {}

  createSaveOperation(savedConfig: NetworkConfig, config: NetworkConfig): WriteOperation {
    return {
      action: 'changeNetwork',
      setting: NETWORK_SETTING,
      ...summarizeChanges(describeNetwork(savedConfig), describeNetwork(config)),
      value: config,
      sendRequests: (client) => putNetwork(client, config),
      ...readBackFromResource(this.config, config),
      // In DHCP mode the controller reports its lease instead of the written addresses.
      isApplied: () =>
        compareStructural(
          describeNetwork(this.config.value ?? savedConfig),
          describeNetwork(config),
        ),
    };
  }
}
