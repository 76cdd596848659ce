import { useWindowDimensions } from 'react-native';

/** Returns the window width divided by the font scale, so that a breakpoint also covers large text. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
