import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { calculateSubplotGeometry } from '../../domain/chart/subplotGeometry';
import { Row } from '../Row';
import { Text } from '../Text';
import { createThemedStyles, RADII, SPACING, TEXT_STYLES, useSeriesColor } from '../theme';
import { type SubplotModel, type TimeLayout, VALUE_AXIS_WIDTH } from './chartModel';
import { GestureLayer } from './GestureLayer';
import { Plot } from './Plot';
import { TimeAnchor } from './TimeAnchor';

interface SubplotProps {
  model: SubplotModel;
  layout: TimeLayout;
  height: number;
  crosshairMs: number | null;
}

export function Subplot({ model, layout, height, crosshairMs }: SubplotProps): ReactNode {
  const styles = useStyles();
  const color = useSeriesColor(model.colorIndex);
  const { scale: pixelRatio } = useWindowDimensions();
  const { series, bucketMs, minSpan, referenceLines = [], markers = [] } = model;
  const { range, width } = layout;
  const referenceValues = referenceLines.map(({ value }) => value);
  const geometry = calculateSubplotGeometry({
    series,
    bucketMs,
    range,
    minSpan,
    referenceValues,
    width,
    height,
    pixelRatio,
  });

  return (
    <View accessible role="img" aria-label={model.accessibleName} style={styles.subplot}>
      <Row>
        <View style={styles.legend}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption">{model.label}</Text>
        </View>
        <Text variant="captionStrong" style={styles.value}>
          {model.valueText}
        </Text>
      </Row>
      <View style={{ height }}>
        {geometry.ticks.map(({ y, label }) => (
          <View key={label} style={[styles.tick, { top: y - TEXT_STYLES.axis.lineHeight / 2 }]}>
            <Text
              variant="axis"
              color="secondaryText"
              allowFontScaling={false}
              style={styles.tickLabel}
            >
              {label}
            </Text>
            <View style={styles.gridLine} />
          </View>
        ))}
        <View style={styles.plot}>
          <GestureLayer layout={layout}>
            <Plot
              geometry={geometry}
              color={color}
              referenceLines={referenceLines}
              markers={markers}
              layout={layout}
              height={height}
              pixelRatio={pixelRatio}
            />
          </GestureLayer>
          {crosshairMs !== null && (
            <TimeAnchor timeMs={crosshairMs} layout={layout}>
              <View style={styles.crosshair} />
            </TimeAnchor>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  subplot: { gap: SPACING.hairline, paddingBottom: SPACING.tiny },
  legend: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
    marginLeft: VALUE_AXIS_WIDTH,
  },
  value: { marginLeft: 'auto' },
  swatch: { width: 12, height: 4, borderRadius: RADII.bar },
  tick: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  tickLabel: { minWidth: VALUE_AXIS_WIDTH, paddingRight: SPACING.tiny, textAlign: 'right' },
  gridLine: { flex: 1, height: 1, backgroundColor: colors.border },
  plot: { flex: 1, marginLeft: VALUE_AXIS_WIDTH, overflow: 'hidden' },
  crosshair: { flex: 1, width: 1, backgroundColor: colors.text },
}));
