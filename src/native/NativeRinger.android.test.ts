import { getPlayers, LOAD_DELAY_MS, volumeModule } from '../../test/fakes/fakeSoundModules';
import { standardTimers } from '../services/standardTimers';
import { NativeRinger } from './NativeRinger';

const ringer = new NativeRinger(standardTimers);

afterEach(() => ringer.stopRinging());

test('plays the raw resource on the alarm stream without audio focus', async () => {
  void ringer.startRinging();
  await jest.advanceTimersByTimeAsync(LOAD_DELAY_MS);

  expect(getPlayers()).toMatchObject([
    { fileName: 'alarm_sound', category: 'Alarm', mixWithOthers: true },
  ]);
});

test('reports the volume of the alarm stream', async () => {
  volumeModule.getVolume.mockResolvedValueOnce({ volume: 0.5, alarm: 0.25 });

  expect(await ringer.getVolume()).toBe(0.25);
});
