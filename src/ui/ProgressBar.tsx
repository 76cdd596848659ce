import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, createThemedStyles, RADII, useColors } from './theme';

/** Illustrates a `percent` that is also shown as text, so screen readers skip it. */
export function ProgressBar({ percent, color }: { percent: number; color: ColorName }): ReactNode {
  const backgroundColor = useColors()[color];
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { backgroundColor, width: `${Math.max(0, percent)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: RADII.bar, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%' },
}));
