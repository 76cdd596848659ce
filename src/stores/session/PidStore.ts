import type { ApiClient } from '../../api/ApiClient';
import { fetchPid, putPid } from '../../api/pidApi';
import type { ParameterKey } from '../../domain/parameters/parameter';
import type { PidSettings } from '../../domain/parameters/pid';
import { ResourceMap } from '../loading/ResourceMap';

export class PidStore {
  readonly settings = new ResourceMap((key: ParameterKey) => fetchPid(this.client, key));

  constructor(private readonly client: ApiClient) {}

  async saveSettings(settings: PidSettings): Promise<void> {
    this.settings.getResource(settings.parameterKey).setValue(await putPid(this.client, settings));
  }
}
