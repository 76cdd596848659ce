import { Dimensions } from 'react-native';

/** Lasts for the rest of the test file. Call it before rendering. */
export function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}
