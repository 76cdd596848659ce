/** Rings on Android's alarm stream, and on iOS through the mute switch while the app is on screen. */
export interface RingerService {
  /**
   * Loops the alarm sound and vibrates until `stopRinging`. Repeat the call every few seconds: it
   * resumes what the system has interrupted. Rejects if the sound cannot be played; the phone then
   * only vibrates.
   */
  startRinging: () => Promise<void>;
  /** Also cancels a pending `startRinging`. */
  stopRinging: () => void;
  /** The volume at which the phone rings, from 0 to 1: alarm volume on Android, media volume on iOS. */
  getVolume: () => Promise<number>;
}
