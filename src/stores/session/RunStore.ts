import type { ApiClient } from '../../api/ApiClient';
import { putRunState } from '../../api/runApi';
import type { Run } from '../../domain/run/status';
import type { Poller } from '../loading/Poller';

export class RunStore {
  constructor(
    private readonly client: ApiClient,
    private readonly poller: Poller,
  ) {}

  async setRunState(state: Run['state']): Promise<void> {
    await putRunState(this.client, state);
    await this.poller.pollNow();
  }
}
