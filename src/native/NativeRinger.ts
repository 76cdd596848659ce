import { Platform, Vibration } from 'react-native';
import type Sound from 'react-native-sound';
import { VolumeManager, type VolumeResult } from 'react-native-volume-manager';

import type { RingerService } from '../services/RingerService';
import type { TimerService } from '../services/TimerService';
import { ALARM_SOUND_FILE_NAME } from './alarmSound';
import { loadAlarmSound } from './loadAlarmSound';
import { SerialQueue } from './SerialQueue';

const INFINITE_LOOP_COUNT = -1;
/** Android reads delay, vibration and pause; iOS reads the intervals between fixed vibrations. */
const VIBRATION_PATTERN_MS = [0, 700, 700];

/** The library's type omits the per-stream volumes that its Android module returns. */
type AndroidVolumes = VolumeResult & { alarm: number };

/** Queries the native player: on iOS `sound.isPlaying()` is also true after a refused `play`. */
function isSoundPlaying(sound: Sound): Promise<boolean> {
  return new Promise((resolve) =>
    sound.getCurrentTime((_seconds, isPlaying) => resolve(isPlaying)),
  );
}

export class NativeRinger implements RingerService {
  /** Prevents overlapping starts from loading one player each. */
  private readonly queue = new SerialQueue();
  private shouldRing = false;
  private sound: Sound | null = null;

  constructor(private readonly timers: TimerService) {}

  startRinging(): Promise<void> {
    this.shouldRing = true;
    // On every call, because Android cancels a vibration when the screen turns off.
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    return this.queue.enqueueOperation(() => this.ensurePlayback());
  }

  stopRinging(): void {
    this.shouldRing = false;
    Vibration.cancel();
    // On iOS the library would resume a player that is only stopped when the audio route changes.
    this.releaseSound();
  }

  async getVolume(): Promise<number> {
    const volumes = await VolumeManager.getVolume();
    return Platform.OS === 'android' ? (volumes as AndroidVolumes).alarm : volumes.volume;
  }

  private async ensurePlayback(): Promise<void> {
    if (this.sound && (await isSoundPlaying(this.sound))) {
      return;
    }
    // An Android player cannot resume after an error, so a new one replaces it.
    this.releaseSound();
    this.sound = await loadAlarmSound(this.timers);
    if (!this.shouldRing) {
      this.releaseSound();
      return;
    }
    this.sound.setNumberOfLoops(INFINITE_LOOP_COUNT).play();
    if (!(await isSoundPlaying(this.sound))) {
      throw new Error(`The system refused to play ${ALARM_SOUND_FILE_NAME}`);
    }
  }

  private releaseSound(): void {
    this.sound?.release();
    this.sound = null;
  }
}
