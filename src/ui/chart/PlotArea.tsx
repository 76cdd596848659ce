import { memo, use } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { ValueTick } from '../../domain/chart/valueScale';
import { PressGuardContext } from '../PressGuard';
import { createThemedStyles, SPACING, TEXT_STYLES } from '../theme';
import { AxisLabel } from './AxisLabel';
import { PLOT_AREA_STYLE, VALUE_AXIS_WIDTH } from './chartModel';
import { TOUCH_SLOP } from './useChartGestures';

/** A spike's tip is at the plot's edge, and a finger lands on either side of it. */
export const TAP_MARGIN = 12;

interface PlotAreaProps {
  id: string;
  height: number;
  ticks: readonly ValueTick[];
  /** Must keep its identity between renders. */
  onTap: (x: number, y: number) => void;
}

/** A plot's value labels, grid lines and tap target. Most redraws leave them unchanged. */
export const PlotArea = memo(function PlotArea({ id, height, ticks, onTap }: PlotAreaProps) {
  const styles = useStyles();
  const pressGuard = use(PressGuardContext);
  const tap = Gesture.Tap()
    .withTestId(`chartTap/${id}`)
    .maxDistance(TOUCH_SLOP)
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (!pressGuard.isBlocking(false)) {
        onTap(x, y - TAP_MARGIN);
      }
    });
  return (
    <View aria-hidden style={{ height }}>
      {ticks.map(({ y, label }) => (
        <View key={label} style={[styles.tick, { top: y - TEXT_STYLES.axis.lineHeight / 2 }]}>
          <View style={styles.label}>
            <AxisLabel label={label} />
          </View>
          <View style={styles.gridLine} />
        </View>
      ))}
      <GestureDetector gesture={tap}>
        <View style={styles.tapTarget} />
      </GestureDetector>
    </View>
  );
}, arePropsEqual);

function arePropsEqual(previous: PlotAreaProps, { height, ticks }: PlotAreaProps): boolean {
  return (
    previous.height === height &&
    previous.ticks.length === ticks.length &&
    previous.ticks.every(
      ({ y, label }, index) => y === ticks[index]?.y && label === ticks[index].label,
    )
  );
}

const useStyles = createThemedStyles((colors) => ({
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  label: { minWidth: VALUE_AXIS_WIDTH, paddingRight: SPACING.tiny, alignItems: 'flex-end' },
  tapTarget: { ...PLOT_AREA_STYLE, top: -TAP_MARGIN, bottom: -TAP_MARGIN },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
