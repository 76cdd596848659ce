import { shareAsync } from 'expo-sharing';
import { AppState } from 'react-native';

function waitUntilAppIsActive(): Promise<void> {
  if (AppState.currentState === 'active') {
    return Promise.resolve();
  }
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') {
        subscription.remove();
        resolve();
      }
    });
  });
}

export async function shareFile(
  fileUri: string,
  mimeType: string,
  signal: AbortSignal,
): Promise<void> {
  // A download can finish after the user swiped the Android app away. If `shareAsync` then runs
  // without an activity, it rejects every later call until the process restarts.
  await waitUntilAppIsActive();
  if (signal.aborted) {
    throw new Error(`Sharing ${fileUri} was aborted`);
  }
  // iOS derives the type from the file extension. On iPad, `anchor` defaults to the bottom centre.
  await shareAsync(fileUri, { mimeType });
}
