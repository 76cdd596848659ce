/** The Android raw resource that plugins/withAlarmSound.js generates. */
export const ALARM_SOUND_NAME = 'alarm_sound';
/** The same sound in the iOS app bundle and in assets/. */
export const ALARM_SOUND_FILE_NAME = `${ALARM_SOUND_NAME}.wav`;
