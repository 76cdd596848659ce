import { Vibration } from 'react-native';

import { getPlayers, LOAD_DELAY_MS, soundModule } from '../../test/fakes/fakeSoundModules';
import { standardTimers } from '../services/standardTimers';
import { NativeRinger } from './NativeRinger';

const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancelVibration = jest.spyOn(Vibration, 'cancel');
let ringer: NativeRinger;

async function startRinging() {
  await Promise.all([ringer.startRinging(), jest.advanceTimersByTimeAsync(LOAD_DELAY_MS)]);
}

beforeEach(() => {
  jest.clearAllMocks();
  ringer = new NativeRinger(standardTimers);
});

afterEach(() => ringer.stopRinging());

describe('startRinging', () => {
  test('loops the sound', async () => {
    await startRinging();

    expect(getPlayers()).toMatchObject([{ isPlaying: true, isLooping: true }]);
  });

  test('starts a repeating vibration on every call', async () => {
    await startRinging();

    await startRinging();

    expect(vibrate.mock.calls).toEqual([
      [[0, 700, 700], true],
      [[0, 700, 700], true],
    ]);
  });

  test('does not restart a sound that is playing', async () => {
    await startRinging();

    await startRinging();

    expect(soundModule.play).toHaveBeenCalledTimes(1);
  });

  test('loads one player for overlapping calls', async () => {
    await Promise.all([ringer.startRinging(), startRinging()]);

    expect(getPlayers()).toHaveLength(1);
  });

  test('resumes playback after an interruption', async () => {
    await startRinging();
    getPlayers()[0].isPlaying = false;

    await startRinging();

    expect(getPlayers()).toMatchObject([{ isPlaying: true, isLooping: true }]);
  });
});

describe('stopRinging', () => {
  test('releases the player', async () => {
    await startRinging();

    ringer.stopRinging();

    expect(getPlayers()).toEqual([]);
  });

  test('cancels the vibration', async () => {
    await startRinging();

    ringer.stopRinging();

    expect(cancelVibration).toHaveBeenCalledTimes(1);
  });

  test('releases a loading sound without playing it', async () => {
    void ringer.startRinging();
    await jest.advanceTimersByTimeAsync(LOAD_DELAY_MS / 2);

    ringer.stopRinging();
    await jest.advanceTimersByTimeAsync(LOAD_DELAY_MS);

    expect(soundModule.play).not.toHaveBeenCalled();
    expect(getPlayers()).toEqual([]);
  });

  test('does not cancel a later start while the sound is loading', async () => {
    void ringer.startRinging();
    await jest.advanceTimersByTimeAsync(LOAD_DELAY_MS / 2);

    ringer.stopRinging();
    await startRinging();

    expect(getPlayers()).toMatchObject([{ isPlaying: true }]);
  });
});

describe('failure', () => {
  test('rejects when the sound fails to load', async () => {
    soundModule.prepare.mockImplementationOnce((_fileName, _key, _options, callback) =>
      callback({ code: -1, message: 'resource not found' }),
    );

    await expect(ringer.startRinging()).rejects.toThrow('alarm_sound.wav failed to load');
  });

  test('rejects when the sound does not load in 5 s', async () => {
    soundModule.prepare.mockImplementationOnce(() => undefined);
    const onError = jest.fn();

    ringer.startRinging().catch(onError);
    await jest.advanceTimersByTimeAsync(5000);

    expect(onError).toHaveBeenCalledWith(new Error('alarm_sound.wav did not load in 5000 ms'));
  });

  test('rejects when the system refuses playback', async () => {
    soundModule.play.mockImplementationOnce(() => undefined);

    await expect(startRinging()).rejects.toThrow('The system refused to play alarm_sound.wav');
  });

  test('plays the sound on the call after a failure', async () => {
    soundModule.play.mockImplementationOnce(() => undefined);
    await expect(startRinging()).rejects.toThrow();

    await startRinging();

    expect(getPlayers()).toMatchObject([{ isPlaying: true }]);
  });
});
