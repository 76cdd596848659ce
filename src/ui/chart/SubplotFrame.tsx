import type { ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

import { findTappedPoint } from '../../domain/chart/tappedPoint';
import { Text } from '../Text';
import { createThemedStyles, SPACING } from '../theme';
import type { ChartInteraction, Enlargement } from './chartModel';
import type { PlotProps } from './Plot';
import { PlotArea } from './PlotArea';
import { SubplotTitle } from './SubplotTitle';
import type { LegendLayout } from './useLegendLayout';

interface SubplotFrameProps extends PlotProps {
  legendLayout: LegendLayout;
  enlargement: Enlargement | undefined;
  onSelectPoint: ChartInteraction['onSelectPoint'] | undefined;
}

/** A subplot without its lines, which all subplots draw on one canvas. */
export function SubplotFrame({
  input,
  geometry,
  enlargement,
  onSelectPoint,
  top,
  legendLayout,
}: SubplotFrameProps): ReactNode {
  const { id, label, colorIndex, valueText, comparisonText, isStale, accessibleName, height } =
    input;
  const styles = useStyles();
  const selectPoint = useLatestCallback((x: number, y: number) =>
    onSelectPoint?.(id, findTappedPoint(input, geometry, x, y)),
  );
  const { height: legendHeight, titleHeight, valueTop } = legendLayout;
  return (
    <>
      <SubplotTitle
        id={id}
        label={label}
        colorIndex={colorIndex}
        height={titleHeight}
        marginBottom={legendHeight - titleHeight}
        enlargement={enlargement}
      />
      <Text
        role="img"
        aria-label={accessibleName}
        variant="captionStrong"
        color={isStale ? 'secondaryText' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={[styles.value, { top: top - legendHeight + valueTop }]}
      >
        {comparisonText === undefined ? (
          valueText
        ) : (
          <>
            {valueText}{' '}
            <Text variant="caption" color="secondaryText">
              ({comparisonText})
            </Text>
          </>
        )}
      </Text>
      <PlotArea id={id} height={height} ticks={geometry.ticks} onTap={selectPoint} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A long value covers the end of the title.
  value: {
    position: 'absolute',
    right: 0,
    zIndex: 1,
    maxWidth: '100%',
    paddingLeft: SPACING.tiny,
    backgroundColor: colors.surface,
  },
}));
