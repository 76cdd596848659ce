// Import this module before react-native-sound and react-native-volume-manager, which read their
// native modules on load.
import { NativeModules } from 'react-native';

export const LOAD_DELAY_MS = 50;

interface Player {
  fileName: string;
  /** The audio settings at the time of loading. */
  category: string;
  mixWithOthers: boolean;
  isLooping: boolean;
  isPlaying: boolean;
}

const playersByKey = new Map<number, Player>();
let audioSettings = { category: 'Ambient', mixWithOthers: true };

/** Returns the players that have not been released. */
export function getPlayers() {
  return [...playersByKey.values()];
}

const eventEmitterMethods = { addListener: jest.fn(), removeListeners: jest.fn() };

export const soundModule = {
  ...eventEmitterMethods,
  getDirectories: () => ({ MainBundlePath: '/Bioreactor.app' }),
  setCategory: (category: string, mixWithOthers: boolean) => {
    audioSettings = { category, mixWithOthers };
  },
  prepare: jest.fn(
    (fileName: string, key: number, _options: object, callback: (error: object | null) => void) => {
      playersByKey.set(key, { fileName, ...audioSettings, isLooping: false, isPlaying: false });
      setTimeout(() => callback(null), LOAD_DELAY_MS);
    },
  ),
  setLooping: (key: number, isLooping: boolean) => {
    playersByKey.get(key)!.isLooping = isLooping;
  },
  setNumberOfLoops: (key: number, loopCount: number) => {
    playersByKey.get(key)!.isLooping = loopCount < 0;
  },
  play: jest.fn((key: number) => {
    playersByKey.get(key)!.isPlaying = true;
  }),
  getCurrentTime: (key: number, callback: (seconds: number, isPlaying: boolean) => void) =>
    callback(0, playersByKey.get(key)!.isPlaying),
  release: (key: number) => playersByKey.delete(key),
};
NativeModules.RNSound = soundModule;

export const volumeModule = { ...eventEmitterMethods, getVolume: jest.fn() };
NativeModules.VolumeManager = volumeModule;
NativeModules.VolumeManagerSilentListener = eventEmitterMethods;
