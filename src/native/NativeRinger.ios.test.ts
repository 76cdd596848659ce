import { getPlayers, LOAD_DELAY_MS, volumeModule } from '../../test/fakes/fakeSoundModules';
import { standardTimers } from '../services/standardTimers';
import { NativeRinger } from './NativeRinger';

const ringer = new NativeRinger(standardTimers);

afterEach(() => ringer.stopRinging());

test('plays the bundled file in the category that ignores the mute switch', async () => {
  void ringer.startRinging();
  await jest.advanceTimersByTimeAsync(LOAD_DELAY_MS);

  expect(getPlayers()).toMatchObject([
    { fileName: '/Bioreactor.app/alarm_sound.wav', category: 'Playback', mixWithOthers: false },
  ]);
});

test('reports the media volume', async () => {
  volumeModule.getVolume.mockResolvedValueOnce({ volume: 0.5 });

  expect(await ringer.getVolume()).toBe(0.5);
});
