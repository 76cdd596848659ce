import alarmSoundUrl from '../../assets/alarm_sound.wav';
import type { RingerService } from '../../src/services/RingerService';

const audio = new Audio(alarmSoundUrl);
audio.loop = true;

/** Plays the alarm sound without vibration. A browser cannot read the system volume. */
export const previewRinger: RingerService = {
  startRinging: async () => {
    try {
      await audio.play();
    } catch (error) {
      const wasStopped = error instanceof DOMException && error.name === 'AbortError';
      if (!wasStopped) {
        throw error;
      }
    }
  },
  stopRinging: () => {
    audio.pause();
    audio.currentTime = 0;
  },
  getVolume: () => Promise.resolve(1),
};
