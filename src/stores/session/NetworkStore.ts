import type { ApiClient } from '../../api/ApiClient';
import { fetchNetwork, putNetwork } from '../../api/networkApi';
import type { NetworkConfig } from '../../domain/settings/network';
import { Resource } from '../loading/Resource';

export class NetworkStore {
  readonly config = new Resource(() => fetchNetwork(this.client));

  constructor(private readonly client: ApiClient) {}

  async saveConfig(config: NetworkConfig): Promise<void> {
    this.config.setValue(await putNetwork(this.client, config));
  }
}
