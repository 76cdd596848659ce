import { makeAutoObservable, runInAction } from 'mobx';

import type { RingerService } from '../../services/RingerService';

/** The phone's looping alarm sound. No method rejects. */
export class RingerStore {
  /** From 0 to 1; null while it is unknown. */
  volume: number | null = null;
  /** Whether the sound could not be played at the last attempt. */
  hasFailure = false;
  private isRinging = false;

  constructor(private readonly ringer: RingerService) {
    makeAutoObservable<this, 'ringer'>(this, { ringer: false });
  }

  /** A repeated call resumes a sound that the system has interrupted. */
  async startRinging(): Promise<void> {
    this.isRinging = true;
    const [result] = await Promise.allSettled([this.ringer.startRinging()]);
    runInAction(() => {
      this.hasFailure = result.status === 'rejected';
    });
  }

  stopRinging(): void {
    if (this.isRinging) {
      this.isRinging = false;
      this.ringer.stopRinging();
    }
  }

  async refreshVolume(): Promise<void> {
    const volume = await this.ringer.getVolume().catch(() => null);
    runInAction(() => {
      this.volume = volume;
    });
  }
}
