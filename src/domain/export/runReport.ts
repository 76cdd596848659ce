import escapeHtml from 'escape-html';

import { findAlarmLimit } from '../alarms/alarmLimit';
import { summarizeAlarmLimit } from '../alarms/alarmLimitForm';
import type { Controller } from '../connection/controller';
import { type FeedStep, getProfileSteps } from '../feed/feedProfile';
import { formatStepCount, formatStepRate } from '../feed/feedProfileFormat';
import type { ParameterDescriptor } from '../parameters/parameter';
import { formatFlow, MODE_LABELS } from '../parameters/parameterFormat';
import { getMinChartSpan, getValueFormat, isContactSensor } from '../parameters/parameterTraits';
import { appendUnit, formatColumnTitle, formatNumber, formatQuantity } from '../quantity';
import { getRunHours, type RunDetail } from '../run/runRecord';
import { describeCalibrations, describeExtents, describeRun } from '../run/runSummary';
import type { TimelineEntry } from '../run/timeline';
import { listSamplePoints, SAMPLE_KEYS, SAMPLE_QUANTITIES } from '../samples/cultureSample';
import { createSampleTable } from '../samples/sampleTable';
import { MINUTE_MS } from '../time';
import { formatFullDateTime, formatUtcOffset } from '../timeFormat';
import { calculateExtents } from '../trend/extent';
import { EMPTY_SERIES, type TimeRange } from '../trend/trend';
import type { TrendData } from '../trend/trendData';
import { createSeries } from '../trend/trendSeries';
import { renderReportChart, type ReportChart } from './reportChart';
import { REPORT_STYLE } from './reportStyle';

const MAX_LISTED_STEP_COUNT = 12;

export interface ReportContent {
  run: RunDetail;
  range: TimeRange;
  controller: Controller;
  parameters: readonly ParameterDescriptor[];
  trend: Pick<TrendData, 'seriesByKey' | 'bucketMs'>;
  /** Oldest first. */
  timeline: readonly TimelineEntry[];
  /** Whether `timeline` lacks older entries. */
  isTimelineTruncated: boolean;
}

/** Returns an HTML document for printing. Every text from a user or the controller is escaped. */
export function renderRunReport(content: ReportContent): string {
  const { run, range, controller, parameters } = content;
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>${escapeHtml(run.name)}</title><style>${REPORT_STYLE}</style></head><body>
    <h1>${escapeHtml(run.name)}</h1>
    <p>${escapeHtml(`${controller.name}, firmware ${controller.firmwareVersion}`)}. Times are local (UTC${formatUtcOffset(range.fromMs)} at the start).</p>
    <h2>Summary</h2>${renderTable([], Object.entries(describeRun(run, parameters, range.toMs)))}
    <h2>Setup and measured ranges</h2>${renderSetup(content)}
    <h2>Feed profiles</h2>${renderFeedProfiles(content)}
    <h2>Calibrations</h2>${renderTable([], describeCalibrations(run, parameters))}
    <h2>Charts</h2><div>${listCharts(content)
      .map((chart) =>
        renderReportChart(chart, {
          ...range,
          toMs: Math.max(range.toMs, range.fromMs + MINUTE_MS),
        }),
      )
      .join('')}</div>
    <h2>Samples</h2><div class="samples">${renderSamples(run)}</div>
    <h2>Timeline</h2><div class="timeline">${renderTimeline(content)}</div>
  </body></html>`;
}

function renderSetup({ run: { setup }, parameters, trend }: ReportContent): string {
  const extentsByLabel = describeExtents(calculateExtents(trend.seriesByKey), parameters);
  const rows = parameters.map((parameter) => {
    const start = setup.parameters.find(({ key }) => key === parameter.key);
    const limit = findAlarmLimit(setup.alarmLimits, parameter.key);
    return [
      parameter.label,
      start ? MODE_LABELS[start.mode] : '',
      start && !isContactSensor(parameter.key)
        ? formatQuantity(start.setpoint, getValueFormat(parameter))
        : '',
      limit ? summarizeAlarmLimit(limit, parameter) : '',
      extentsByLabel[parameter.label] ?? '',
    ];
  });
  return renderTable(
    ['Parameter', 'Mode at start', 'Setpoint at start', 'Alarm limits', 'Measured'],
    rows,
  );
}

function renderFeedProfiles({ run, parameters }: ReportContent): string {
  return renderTable(
    [],
    parameters.flatMap(({ key, label }) => {
      const steps = getProfileSteps(run.setup.feedProfiles, key);
      const maxFlow = run.calibrations.find(({ probeKey }) => probeKey === key)?.slope;
      const scaleText = maxFlow === undefined ? '' : ` 100 % is ${formatFlow(maxFlow)}.`;
      return steps.length === 0 ? [] : [[label, `${formatSteps(steps)}.${scaleText}`]];
    }),
  );
}

/** A longer profile is easier to read from the pump's chart. */
function formatSteps(steps: readonly FeedStep[]): string {
  const stepTexts = steps.map(
    ({ atMinute, ratePercent }) =>
      `${formatStepRate(ratePercent)} from ${appendUnit(atMinute, 'min')}`,
  );
  return steps.length <= MAX_LISTED_STEP_COUNT
    ? stepTexts.join('; ')
    : `${formatStepCount(steps.length)}: ${[...stepTexts.slice(0, 2), '…', ...stepTexts.slice(-2)].join('; ')}`;
}

function listCharts({
  run,
  parameters,
  trend: { seriesByKey, bucketMs },
}: ReportContent): ReportChart[] {
  const parameterCharts = parameters
    .filter(({ key }) => !isContactSensor(key) && run.fedVolumesMl[key] !== 0)
    .map((parameter) => ({
      title: formatColumnTitle(parameter),
      series: seriesByKey[parameter.key] ?? EMPTY_SERIES,
      bucketMs,
      minSpan: getMinChartSpan(parameter),
    }));
  const sampleCharts = SAMPLE_KEYS.map((key) => {
    const points = listSamplePoints(run.sampleEvents, key);
    return {
      title: formatColumnTitle(SAMPLE_QUANTITIES[key]),
      series: createSeries(points),
      bucketMs: 1,
      minSpan: 1,
      points,
    };
  });
  return [...parameterCharts, ...sampleCharts.filter(({ points }) => points.length > 0)];
}

function renderSamples(run: RunDetail): string {
  const { headers, rows } = createSampleTable(run);
  const currentRows = rows.filter(({ status }) => status === 'current').map(({ cells }) => cells);
  const note =
    '<p>Values include the dilution. µ is the apparent growth rate since the previous sample; it ignores dilution by the feed.</p>';
  return renderTable(headers, currentRows) + (currentRows.length > 0 ? note : '');
}

function renderTimeline({ run, timeline, isTimelineTruncated }: ReportContent): string {
  const rows = timeline.map(({ timeMs, title, detail, statusLabel }) => {
    const runHours = getRunHours(timeMs, run);
    return [
      formatFullDateTime(timeMs),
      runHours === null ? '' : formatNumber(runHours, 1),
      statusLabel ? `${statusLabel}: ${title}` : title,
      detail,
    ];
  });
  const note = isTimelineTruncated
    ? '<p>Older entries are omitted. The app lists them all.</p>'
    : '';
  return note + renderTable(['Time', 'Hour', 'Entry', 'Details'], rows);
}

function renderTable(headers: readonly string[], rows: readonly (readonly string[])[]): string {
  if (rows.length === 0) {
    return '<p>None.</p>';
  }
  const renderRow = (cells: readonly string[], tag: string): string =>
    `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;
  return `<table><thead>${renderRow(headers, 'th')}</thead><tbody>${rows.map((cells) => renderRow(cells, 'td')).join('')}</tbody></table>`;
}
