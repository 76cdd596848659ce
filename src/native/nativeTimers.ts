import { Platform } from 'react-native';

// This import throws on iOS unless the library is linked there too, although only Android uses it.
import BackgroundTimer from 'react-native-background-timer';

import { standardTimers } from '../services/standardTimers';
import type { TimerService } from '../services/TimerService';

/**
 * React Native fires its timers on Choreographer frames, which Samsung phones stop in the
 * background. These use `Handler.postDelayed`, which needs only the foreground service's wake lock.
 */
const androidTimers: TimerService = {
  startTimer: (callback, delayMs) => {
    const timerId = BackgroundTimer.setTimeout(callback, delayMs);
    return () => BackgroundTimer.clearTimeout(timerId);
  },
};

export const nativeTimers = Platform.OS === 'android' ? androidTimers : standardTimers;
