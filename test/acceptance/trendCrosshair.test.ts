import { screen } from '@testing-library/react-native';

import { parseLoggerCsv } from '../../dev/controller/scenario/parseLoggerCsv';
import { StandInController } from '../../dev/controller/StandInController';
import { MINUTE_MS, toTimestamp } from '../../src/domain/time';
import { getPlot, getSubplot, pinchChart, tapChart } from '../chartQueries';
import { createTestEnvironment } from '../createTestEnvironment';
import { renderTrend } from '../renderTrend';

/** Replays one hour, in which temperature rises from 30 to 36 °C and pH has `phByMinute`. */
async function renderReplay(phByMinute: Record<number, number | null>) {
  const formatRow = (minute: number, key: string, value: number | null) =>
    `${toTimestamp(minute * MINUTE_MS)},${key},${value ?? ''}`;
  const rows = [
    formatRow(0, 'temp', 30),
    formatRow(59, 'temp', 35.9),
    ...Object.entries(phByMinute).map(([minute, value]) => formatRow(Number(minute), 'pH', value)),
  ];
  const replayRows = parseLoggerCsv(['time,parameter,value', ...rows].join('\n'));
  await renderTrend(createTestEnvironment(new StandInController({ replayRows })));
}

const SPIKE = { 0: 7, 29: 7, 30: 10.74, 31: 7, 60: 7 };

test('reads a spike from a tap beside its tip', async () => {
  await renderReplay(SPIKE);

  await tapChart('pH', 0.49);

  expect(getSubplot('pH')).toHaveAccessibleName(/^pH, selected 10.74,/);
});

test('displays the time of the point, not of the tap', async () => {
  await renderReplay(SPIKE);

  await tapChart('pH', 0.48);

  expect(screen.getByText('17:30 · 30 min into the run')).toBeVisible();
});

test('displays seconds when zoomed in', async () => {
  await renderReplay(SPIKE);
  await pinchChart(12, 0.5);

  await tapChart('pH', 0.5);

  expect(screen.getByText(/^17:30:00 /)).toBeVisible();
});

test('reads a spike from a tap in the gap beside it', async () => {
  await renderReplay({ ...SPIKE, 31: null });

  await tapChart('pH', 0.53);

  expect(getSubplot('pH')).toHaveAccessibleName(/^pH, selected 10.74,/);
});

test('reads another subplot on its line between two samples', async () => {
  await renderReplay(SPIKE);

  await tapChart('pH', 0.5);

  expect(screen.getByText('about 33.0 °C')).toBeVisible();
});

test.each([
  [-2, '10.74'],
  [2, '7.00'],
])(
  'reads the nearer value for a tap %d points from midway between two',
  async (offsetY, expectedText) => {
    await renderReplay({ ...SPIKE, 30.1: 7 });

    await tapChart('pH', 0.5, getPlot('pH').props.geometry.getY(8.87) + offsetY);

    expect(getSubplot('pH')).toHaveTextContent(expectedText);
  },
);
