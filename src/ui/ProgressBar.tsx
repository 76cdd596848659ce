import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from './theme';

/** Illustrates a `percent` that is also shown as text, so screen readers skip it. */
export function ProgressBar({ percent }: { percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.max(0, percent)}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', backgroundColor: colors.secondaryText },
}));
