import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SplitLayout } from '../../../ui/SplitLayout';
import { TextScaleContext } from '../../../ui/Text';
import { useTabContentSize } from '../../shared/layout/useTabContentSize';
import { BenchTrends } from './BenchTrends';
import { Forecasts } from './Forecasts';
import { LatestEvents } from './LatestEvents';
import { OpenAlarms } from './OpenAlarms';

/** Makes the panel's text readable from across the bench. */
const TEXT_SCALE = 1.3;

/** Fills a tablet's MAIN below the tiles. */
export function BenchPanel(): ReactNode {
  const { width, height } = useTabContentSize();
  const [top, setTop] = useState(0);
  return (
    <View onLayout={({ nativeEvent }) => setTop(nativeEvent.layout.y)}>
      <TextScaleContext value={TEXT_SCALE}>
        <SplitLayout
          isSideBySide
          first={<BenchTrends size={{ width: width / 2, height: height - top }} />}
          second={
            <>
              <OpenAlarms />
              <Forecasts />
              <LatestEvents />
            </>
          }
        />
      </TextScaleContext>
    </View>
  );
}
