import { Platform } from 'react-native';
import Sound from 'react-native-sound';

import type { TimerService } from '../services/TimerService';
import { ALARM_SOUND_FILE_NAME } from './alarmSound';

/** On Android the library never calls back if `MediaPlayer.prepareAsync` throws. */
const LOAD_TIMEOUT_MS = 5000;

function setAudioCategory(): void {
  if (Platform.OS === 'android') {
    // With `mixWithOthers` the player ignores the audio focus, so no other app can pause it.
    Sound.setCategory('Alarm', true);
  } else {
    // Ignores the mute switch. `mixWithOthers` would add an option that only recording allows.
    Sound.setCategory('Playback', false);
  }
}

/** Resolves with a new player, which the caller must release. */
export function loadAlarmSound(timers: TimerService): Promise<Sound> {
  // Android selects a player's stream while loading.
  setAudioCategory();

  return new Promise((resolve, reject) => {
    const cancelTimeout = timers.startTimer(
      () => reject(new Error(`${ALARM_SOUND_FILE_NAME} did not load in ${LOAD_TIMEOUT_MS} ms`)),
      LOAD_TIMEOUT_MS,
    );
    const sound: Sound = new Sound(ALARM_SOUND_FILE_NAME, Sound.MAIN_BUNDLE, (error: unknown) => {
      cancelTimeout();
      if (error) {
        reject(new Error(`${ALARM_SOUND_FILE_NAME} failed to load`, { cause: error }));
      } else {
        resolve(sound);
      }
    });
  });
}
