import type { ReactNode } from 'react';

import { calculateHourTicks } from '../../domain/chart/timeTicks';
import {
  calculateFlowMlPerHour,
  type FeedStep,
  getProfileMinute,
} from '../../domain/feed/feedProfile';
import { formatProfileForecast, formatProfileProgress } from '../../domain/feed/feedProfileFormat';
import type { Pump } from '../../domain/parameters/parameter';
import { MINUTE_MS } from '../../domain/time';
import type { TrendSeries } from '../../domain/trend/trend';
import { createSeries } from '../../domain/trend/trendSeries';
import { Card } from '../../ui/Card';
import { Chart } from '../../ui/chart/Chart';
import { Text } from '../../ui/Text';

const MIN_CHART_MINUTES = 60;
/** Extends the chart past the last step, to show that it holds. */
const CHART_EXTENSION_FACTOR = 1.1;

interface ProfilePreviewProps {
  pump: Pump;
  /** Null while a step is incomplete. */
  steps: FeedStep[] | null;
  savedSteps: FeedStep[];
}

export function ProfilePreview({ pump, steps, savedSteps }: ProfilePreviewProps): ReactNode {
  const minute = getProfileMinute(pump);
  const endMinute =
    CHART_EXTENSION_FACTOR * Math.max(MIN_CHART_MINUTES, minute, steps?.at(-1)?.atMinute ?? 0);
  const valueText =
    pump.mode === 'profile' ? `Running, at minute ${Math.floor(minute)}` : 'Not running';
  const subplot = {
    id: 'profile',
    label: 'mL/h',
    valueText,
    accessibleName: `Feed profile. ${valueText}`,
    colorIndex: 0,
    series: createStepSeries(steps ?? [], pump, endMinute),
    bucketMs: 1,
    minSpan: 1,
  };
  return (
    <Card>
      <Chart
        subplots={[subplot]}
        range={{ fromMs: 0, toMs: endMinute * MINUTE_MS }}
        plotHeight={100}
        crosshairMs={minute * MINUTE_MS}
        calculateTicks={calculateHourTicks}
      />
      {pump.mode === 'profile' && (
        <Text variant="label">{formatProfileProgress(savedSteps, pump)}</Text>
      )}
      <Text variant="detail">
        {steps
          ? formatProfileForecast(steps, pump)
          : 'The preview returns when every step has its own minute and a rate from 0 to 100 %.'}
      </Text>
    </Card>
  );
}

function createStepSeries(
  steps: readonly FeedStep[],
  { maxFlowMlPerHour }: Pump,
  endMinute: number,
): TrendSeries {
  const stepsFromZero = steps.length === 0 ? [] : [{ atMinute: 0, ratePercent: 0 }, ...steps];
  return createSeries(
    stepsFromZero.flatMap(({ atMinute, ratePercent }, index) => {
      const value = calculateFlowMlPerHour(ratePercent, maxFlowMlPerHour);
      return [atMinute, stepsFromZero[index + 1]?.atMinute ?? endMinute].map((minute) => ({
        timeMs: minute * MINUTE_MS,
        value,
      }));
    }),
  );
}
