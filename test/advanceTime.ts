import { act } from '@testing-library/react-native';

interface Duration {
  hours?: number;
  minutes?: number;
  seconds?: number;
}

function toMilliseconds({ hours = 0, minutes = 0, seconds = 0 }: Duration) {
  return ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

/** Moves the clock and runs every timer that falls due. */
export async function advanceTime(duration: Duration) {
  await act(() => jest.advanceTimersByTimeAsync(toMilliseconds(duration)));
  // React runs effects when `act` ends, and they can start further requests.
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Completes the requests that need no time. */
export async function flushPromises() {
  await advanceTime({ seconds: 0 });
}

/** Moves the clock without running timers, as happens while the app is suspended. */
export function skipTime(duration: Duration) {
  jest.setSystemTime(Date.now() + toMilliseconds(duration));
}
