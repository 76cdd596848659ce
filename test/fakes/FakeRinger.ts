import type { RingerService } from '../../src/services/RingerService';

export class FakeRinger implements RingerService {
  isRinging = false;
  volume = 1;
  /** While false, `startRinging` rejects. */
  canPlaySound = true;

  async startRinging() {
    this.isRinging = this.canPlaySound;
    if (!this.canPlaySound) {
      throw new Error('The alarm sound failed to load');
    }
  }

  stopRinging() {
    this.isRinging = false;
  }

  async getVolume() {
    return this.volume;
  }
}
