import { when } from 'mobx';
import type { ApiClient } from '../api/ApiClient';
import { deleteDose, postDose } from '../api/dosesApi';
import { fetchFeedProfile, putFeedProfile } from '../api/feedProfilesApi';
import type { FeedProfile } from '../domain/feedProfile';
import type { PumpKey } from '../domain/parameter';
import type { ConnectionStore } from './ConnectionStore';
import type { Poller } from './Poller';
import { ResourceMap } from './ResourceMap';

/** The substrate pumps' profiles and doses. A dose's state comes from polls. */
export class FeedStore {
  readonly profiles = new ResourceMap((key: PumpKey) => fetchFeedProfile(this.client, key));

  constructor(
    private readonly client: ApiClient,
    private readonly poller: Poller,
    private readonly connectionStore: ConnectionStore,
  ) {}

  async saveProfile(profile: FeedProfile): Promise<void> {
    this.profiles.getResource(profile.pumpKey).setValue(await putFeedProfile(this.client, profile));
  }

  async startDose(key: PumpKey, durationSec: number): Promise<void> {
    await postDose(this.client, key, durationSec);
    await this.waitForPoll();
  }

  async stopDose(key: PumpKey): Promise<void> {
    await deleteDose(this.client, key);
    await this.waitForPoll();
  }

  /** Until a poll has answered or failed, the screen would still show the pump's previous state. */
  private async waitForPoll(): Promise<void> {
    const { connectionStore } = this;
    const previousStatus = connectionStore.controllerStatus;
    this.poller.pollNow();
    await when(
      () => connectionStore.controllerStatus !== previousStatus || !connectionStore.isLive,
    );
  }
}
