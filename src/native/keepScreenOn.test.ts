import { AppState, type AppStateStatus } from 'react-native';

/** Null after the app was swiped away. */
let activity: { isScreenKeptOn: boolean } | null;
const nativeTags = new Set<string>();
const releaseFunctions: (() => void)[] = [];

// As on Android, only the first and the last tag change the flag, and both calls need an activity.
globalThis.expo.modules.ExpoKeepAwake = {
  activate: async (tag: string) => {
    if (nativeTags.size === 0) {
      activity!.isScreenKeptOn = true;
    }
    nativeTags.add(tag);
  },
  deactivate: async (tag: string) => {
    nativeTags.delete(tag);
    if (nativeTags.size === 0) {
      activity!.isScreenKeptOn = false;
    }
  },
};

// expo-keep-awake reads its native module on load, so the adapter must load after the fake.
const { keepScreenOn } = jest.requireActual<typeof import('./keepScreenOn')>('./keepScreenOn');

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener(appState);
  }
}

function createActivity() {
  activity = { isScreenKeptOn: false };
  setAppState('active');
}

function destroyActivity() {
  setAppState('background');
  activity = null;
}

function addRequest() {
  const releaseRequest = keepScreenOn();
  releaseFunctions.push(releaseRequest);
  return releaseRequest;
}

beforeEach(createActivity);

afterEach(() => {
  releaseFunctions.splice(0).forEach((releaseRequest) => releaseRequest());
});

test('keeps the screen on', () => {
  addRequest();

  expect(activity).toEqual({ isScreenKeptOn: true });
});

test('lets the screen turn off after the release', () => {
  const releaseRequest = addRequest();

  releaseRequest();

  expect(activity).toEqual({ isScreenKeptOn: false });
});

test('keeps the screen on while an overlapping request remains', () => {
  const releaseFirstRequest = addRequest();
  addRequest();

  releaseFirstRequest();

  expect(activity).toEqual({ isScreenKeptOn: true });
});

test('keeps the screen on in a new activity', () => {
  addRequest();
  destroyActivity();

  createActivity();

  expect(activity).toEqual({ isScreenKeptOn: true });
});

test('defers a request until an activity exists', () => {
  destroyActivity();
  addRequest();

  createActivity();

  expect(activity).toEqual({ isScreenKeptOn: true });
});
