import escapeHtml from 'escape-html';

import { calculateSubplotGeometry } from '../chart/subplotGeometry';
import { getTimeX } from '../chart/timeScale';
import { calculateHourTicks } from '../chart/timeTicks';
import type { Sample, TimeRange, TrendSeries } from '../trend/trend';

const LEFT_MARGIN = 42;
const TOP_MARGIN = 20;
const PLOT_WIDTH = 270;
const PLOT_HEIGHT = 120;
const PRINTED_LINE_WIDTH = 1;
/** Resolves the line finely enough for print. */
const PIXEL_RATIO = 4;

export interface ReportChart {
  /** The quantity with its unit. */
  title: string;
  series: TrendSeries;
  bucketMs: number;
  minSpan: number;
  /** Drawn instead of the line. */
  points?: readonly Sample[];
}

/** Returns an SVG element with a value axis and an axis of run hours. */
export function renderReportChart(
  { title, points, ...input }: ReportChart,
  range: TimeRange,
): string {
  const { path, ticks, getY } = calculateSubplotGeometry({
    ...input,
    range,
    referenceValues: [],
    width: PLOT_WIDTH,
    height: PLOT_HEIGHT,
    lineWidth: PRINTED_LINE_WIDTH,
    pixelRatio: PIXEL_RATIO,
  });
  const getX = (timeMs: number): number => getTimeX(timeMs, range, PLOT_WIDTH);
  const valueTicks = ticks.map(
    ({ y, label }) =>
      `<path class="grid" d="M0 ${y}H${PLOT_WIDTH}"/><path class="axis" d="M-3 ${y}H0"/><text x="-6" y="${y + 3}" text-anchor="end">${label}</text>`,
  );
  const timeTicks = calculateHourTicks(range, 2 * PLOT_WIDTH, range.fromMs).map(
    ({ timeMs, label }) =>
      `<path class="axis" d="M${getX(timeMs)} ${PLOT_HEIGHT}v3"/><text x="${getX(timeMs)}" y="${PLOT_HEIGHT + 14}" text-anchor="middle">${parseFloat(label)}</text>`,
  );
  const marks = points?.map(
    ({ timeMs, value }) => `<circle cx="${getX(timeMs)}" cy="${getY(value)}" r="2.5"/>`,
  ) ?? [
    `<path class="line" d="${path}" transform="scale(${1 / PIXEL_RATIO})" stroke-width="${PRINTED_LINE_WIDTH * PIXEL_RATIO}"/>`,
  ];

  return `<svg viewBox="${-LEFT_MARGIN} ${-TOP_MARGIN} ${LEFT_MARGIN + PLOT_WIDTH + 12} ${TOP_MARGIN + PLOT_HEIGHT + 36}">
    <text class="title" y="-8">${escapeHtml(title)}</text>
    ${[...valueTicks, ...timeTicks, ...marks].join('')}
    <path class="axis" d="M0 0V${PLOT_HEIGHT}H${PLOT_WIDTH}"/>
    <text x="${PLOT_WIDTH / 2}" y="${PLOT_HEIGHT + 27}" text-anchor="middle">Run time (h)</text>
  </svg>`;
}
