import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const KEEP_AWAKE_TAG = 'keepScreenOn';

const activeRequests = new Set<symbol>();

function applyRequests(): void {
  // On Android both calls reject without an activity, and only an active app is sure to have one.
  if (AppState.currentState !== 'active') {
    return;
  }
  // The library sets the window flag only while it holds no tag.
  void deactivateKeepAwake(KEEP_AWAKE_TAG);
  if (activeRequests.size > 0) {
    void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  }
}

// An Android app that was swiped away reopens in a new activity, whose window lacks the flag.
AppState.addEventListener('change', applyRequests);

export function keepScreenOn(): () => void {
  const request = Symbol();
  activeRequests.add(request);
  applyRequests();
  return () => {
    activeRequests.delete(request);
    applyRequests();
  };
}
