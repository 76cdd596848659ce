import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import type { TimeLayout } from './chartModel';
import { TimeAnchor } from './TimeAnchor';

const DOT_SIZE = 9;

interface CrosshairProps {
  timeMs: number;
  dotY: number | null;
  layout: TimeLayout;
}

export function Crosshair({ timeMs, dotY, layout }: CrosshairProps): ReactNode {
  const styles = useStyles();
  return (
    <TimeAnchor timeMs={timeMs} layout={layout}>
      <View style={styles.line} />
      {dotY !== null && <View style={[styles.dot, { top: dotY - DOT_SIZE / 2 }]} />}
    </TimeAnchor>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: { flex: 1, width: 1, backgroundColor: colors.secondaryText },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.surface,
  },
}));
