import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDrawnY } from '../../domain/chart/tappedPoint';
import type { TimeRange } from '../../domain/trend/trend';
import { createThemedStyles } from '../theme';
import { type GestureLayout, OVERLAY_STYLE } from './chartModel';
import type { PlotProps } from './Plot';
import { TimeAnchor } from './TimeAnchor';

const DOT_SIZE = 9;

interface CrosshairProps {
  timeMs: number;
  range: TimeRange;
  plots: readonly PlotProps[];
  layout: GestureLayout;
}

export function Crosshair({ plots, ...anchorProps }: CrosshairProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.area}>
      <TimeAnchor {...anchorProps}>
        {plots.map(({ input: { id, height, markedValue = null }, geometry, top }) => (
          <View key={id} style={[styles.line, { top, height }]}>
            {markedValue !== null && (
              <View
                style={[styles.dot, { top: getDrawnY(markedValue, geometry) - DOT_SIZE / 2 }]}
              />
            )}
          </View>
        ))}
      </TimeAnchor>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  area: OVERLAY_STYLE,
  line: {
    position: 'absolute',
    alignItems: 'center',
    width: 1,
    backgroundColor: colors.secondaryText,
  },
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
