import type { ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { calculateSubplotGeometry } from '../../domain/chart/subplotGeometry';
import { clampY, findTappedPoint } from '../../domain/chart/tappedPoint';
import { Row } from '../Row';
import { useSeriesColor } from '../theme';
import {
  type ChartInteraction,
  type Enlargement,
  type SubplotModel,
  type TimeLayout,
  VALUE_AXIS_WIDTH,
} from './chartModel';
import { Crosshair } from './Crosshair';
import { GestureLayer } from './GestureLayer';
import { Plot } from './Plot';
import { SubplotTitle } from './SubplotTitle';
import { SubplotValue } from './SubplotValue';
import { TapArea } from './TapArea';
import { ValueAxis } from './ValueAxis';

interface SubplotProps {
  model: SubplotModel;
  layout: TimeLayout;
  height: number;
  crosshairMs: number | null;
  enlargement: Enlargement | undefined;
  onSelectPoint: ChartInteraction['onSelectPoint'] | undefined;
}

export function Subplot({
  model,
  layout,
  height,
  crosshairMs,
  enlargement,
  onSelectPoint,
}: SubplotProps): ReactNode {
  const {
    id,
    label,
    valueText,
    comparisonText,
    isOutdated,
    markedValue = null,
    referenceLines = [],
  } = model;
  const color = useSeriesColor(model.colorIndex);
  const input = {
    ...model,
    range: layout.range,
    referenceValues: referenceLines.map(({ value }) => value),
    width: layout.width,
    height,
    pixelRatio: PixelRatio.get(),
  };
  const geometry = calculateSubplotGeometry(input);
  const selectPoint = useLatestCallback((x: number, y: number) =>
    onSelectPoint?.(id, findTappedPoint(input, geometry.getY, x, y)),
  );
  return (
    <>
      <Row>
        <SubplotTitle id={id} label={label} color={color} enlargement={enlargement} />
        <SubplotValue
          valueText={valueText}
          comparisonText={comparisonText}
          isOutdated={isOutdated}
        />
      </Row>
      <View accessible role="img" aria-label={model.accessibleName} style={{ height }}>
        <ValueAxis ticks={geometry.ticks} />
        <View style={styles.plot}>
          <GestureLayer layout={layout}>
            <Plot input={input} geometry={geometry} color={color} />
          </GestureLayer>
          {crosshairMs !== null && (
            <Crosshair
              timeMs={crosshairMs}
              dotY={markedValue === null ? null : clampY(geometry.getY(markedValue), height)}
              layout={layout}
            />
          )}
          {onSelectPoint && <TapArea id={id} onTap={selectPoint} />}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { flex: 1, marginLeft: VALUE_AXIS_WIDTH, overflow: 'hidden' },
});
