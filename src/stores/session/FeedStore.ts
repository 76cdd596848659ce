import type { ApiClient } from '../../api/ApiClient';
import { deleteDose, postDose } from '../../api/dosesApi';
import { fetchFeedProfile, putFeedProfile } from '../../api/feedProfilesApi';
import type { FeedProfile } from '../../domain/feed/feedProfile';
import type { PumpKey } from '../../domain/parameters/parameter';
import { ResourceMap } from '../loading/ResourceMap';
import type { ControllerPoller } from '../monitoring/ControllerPoller';

/** The substrate pumps' profiles and doses. A dose's state comes from polls, so its methods await one. */
export class FeedStore {
  readonly profiles = new ResourceMap((key: PumpKey) => fetchFeedProfile(this.client, key));

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
  ) {}

  async saveProfile(profile: FeedProfile): Promise<void> {
    this.profiles.getResource(profile.pumpKey).setValue(await putFeedProfile(this.client, profile));
  }

  async startDose(key: PumpKey, durationSec: number): Promise<void> {
    await postDose(this.client, key, durationSec);
    await this.poller.pollRoute('parameters');
  }

  async stopDose(key: PumpKey): Promise<void> {
    await deleteDose(this.client, key);
    await this.poller.pollRoute('parameters');
  }
}
