import { type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { SubplotGeometry, SubplotInput } from '../../domain/chart/subplotGeometry';
import { findTappedPoint } from '../../domain/chart/tappedPoint';
import { PressGuardContext } from '../PressGuard';
import { Text } from '../Text';
import { SPACING } from '../theme';
import type { ChartInteraction, Enlargement, SubplotModel } from './chartModel';
import { PlotArea } from './PlotArea';
import { SubplotTitle } from './SubplotTitle';

interface SubplotFrameProps {
  input: SubplotModel & SubplotInput;
  geometry: SubplotGeometry;
  enlargement: Enlargement | undefined;
  onSelectPoint: ChartInteraction['onSelectPoint'] | undefined;
  onLegendLayout: (subplotId: string, height: number) => void;
}

/** A subplot without its lines, which all subplots draw on one canvas. */
export function SubplotFrame({
  input,
  geometry,
  enlargement,
  onSelectPoint,
  onLegendLayout,
}: SubplotFrameProps): ReactNode {
  const { id, label, colorIndex, valueText, comparisonText, isOutdated, accessibleName, height } =
    input;
  const pressGuard = use(PressGuardContext);
  const selectPoint = useLatestCallback((x: number, y: number) => {
    if (!pressGuard.isBlocking(false)) {
      onSelectPoint?.(id, findTappedPoint(input, geometry, x, y));
    }
  });
  return (
    <>
      <View
        style={styles.legend}
        onLayout={({ nativeEvent }) => onLegendLayout(id, nativeEvent.layout.height)}
      >
        <SubplotTitle id={id} label={label} colorIndex={colorIndex} enlargement={enlargement} />
        <View style={styles.value}>
          <Text
            role="img"
            aria-label={accessibleName}
            variant="captionStrong"
            color={isOutdated ? 'secondaryText' : 'text'}
          >
            {' '}
            {comparisonText === undefined ? (
              valueText
            ) : (
              <>
                {valueText}
                <Text variant="caption" color="secondaryText">
                  {' '}
                  ({comparisonText})
                </Text>
              </>
            )}
          </Text>
        </View>
      </View>
      <PlotArea id={id} height={height} ticks={geometry.ticks} onTap={selectPoint} />
    </>
  );
}

const styles = StyleSheet.create({
  // Above the plots, whose tap targets extend into this row.
  legend: {
    zIndex: 1,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.tiny,
  },
  value: { marginLeft: 'auto', paddingVertical: SPACING.hairline, pointerEvents: 'none' },
});
