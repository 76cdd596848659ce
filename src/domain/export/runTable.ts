import { range, sort } from 'd3-array';
import { unparse } from 'papaparse';

import type { Alarm } from '../alarms/alarm';
import type { ParameterDescriptor } from '../parameters/parameter';
import { formatColumnTitle, roundNumber } from '../quantity';
import { type ControllerEvent, getEventTimeMs } from '../run/event';
import type { RunRecord } from '../run/runRecord';
import { listAlarmEntries } from '../run/timeline';
import { getGrowthKey, getSampleValue, SAMPLE_QUANTITIES } from '../samples/cultureSample';
import { HOUR_MS, MINUTE_MS } from '../time';
import { formatLocalTimestamp } from '../timeFormat';
import { EMPTY_SERIES, type SeriesByKey, type TimeRange } from '../trend/trend';

/** Makes a spreadsheet read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Matches a cell that a spreadsheet would evaluate, but not a negative number. */
const FORMULA_PATTERN = /^(?!-\d+([.,]\d+)?$)\s*[=+\-@]/;

const EVENT_COLUMN_COUNT = 5;

export interface TableLayout {
  run: RunRecord;
  parameters: readonly ParameterDescriptor[];
  /** A region with a decimal comma separates cells with semicolons. */
  hasDecimalComma: boolean;
}

/** The content of one period of the run. */
export interface TableChunk {
  seriesByKey: SeriesByKey;
  events: readonly ControllerEvent[];
  alarms: readonly Alarm[];
}

type Cell = string | number | null | undefined;

export function formatTableHeader(layout: TableLayout): string {
  const quantities = [
    ...layout.parameters,
    SAMPLE_QUANTITIES[getGrowthKey(layout.run.vesselId)],
    SAMPLE_QUANTITIES.glucose,
  ];
  return (
    BYTE_ORDER_MARK +
    formatRows(
      [
        [
          'Local time',
          'Run time (h)',
          ...quantities.map(formatColumnTitle),
          'Sample volume (mL)',
          'Event',
          'User',
        ],
      ],
      layout,
    )
  );
}

/** Formats one row at the end of each minute of `range` and one for each event and alarm, in order of time. */
export function formatTableChunk(
  layout: TableLayout,
  { fromMs, toMs }: TimeRange,
  { seriesByKey, events, alarms }: TableChunk,
): string {
  const { run, parameters } = layout;
  const columns = parameters.map(({ key }) => {
    const { bucketStartsMs, lastValues } = seriesByKey[key] ?? EMPTY_SERIES;
    return new Map(bucketStartsMs.map((startMs, index) => [startMs, lastValues[index]]));
  });
  const minuteRows = range(fromMs - (fromMs % MINUTE_MS), toMs, MINUTE_MS).map((minuteMs) => ({
    timeMs: Math.min(minuteMs + MINUTE_MS, toMs + 1),
    cells: columns.map((column) => column.get(minuteMs)),
  }));
  const eventRows = events.map((event) => ({
    timeMs: getEventTimeMs(event),
    cells: [...parameters.map(() => null), ...listEventCells(event, run)],
  }));

  const alarmRows = listAlarmEntries(alarms, parameters).map(({ timeMs, title, detail }) => ({
    timeMs,
    cells: [...parameters.map(() => null), null, null, null, `${title}. ${detail}`],
  }));
  const rows = sort([...minuteRows, ...eventRows, ...alarmRows], ({ timeMs }) => timeMs).map(
    ({ timeMs, cells }) => [
      formatLocalTimestamp(timeMs),
      roundNumber((timeMs - Date.parse(run.startedAt)) / HOUR_MS, 4),
      ...Array.from({ length: parameters.length + EVENT_COLUMN_COUNT }, (_, index) => cells[index]),
    ],
  );
  return formatRows(rows, layout);
}

function listEventCells({ type, text, userName, sample }: ControllerEvent, run: RunRecord): Cell[] {
  const growthValue = sample && getSampleValue(sample, getGrowthKey(run.vesselId));
  // The prefix keeps a spreadsheet from reading a note such as "1/2" as a date.
  return [
    growthValue && roundNumber(growthValue, 5),
    sample?.glucose,
    sample?.volumeMl,
    type === 'note' ? `Note: ${text}` : text,
    userName,
  ];
}

function formatRows(rows: Cell[][], { hasDecimalComma }: TableLayout): string {
  const formatCell = (cell: Cell): Cell =>
    typeof cell === 'number' && hasDecimalComma ? String(cell).replace('.', ',') : cell;
  return `${unparse(
    rows.map((cells) => cells.map(formatCell)),
    {
      delimiter: hasDecimalComma ? ';' : ',',
      escapeFormulae: FORMULA_PATTERN,
      // A spreadsheet can be set to split at any of these, whichever is the delimiter.
      quotes: (cell: Cell) =>
        typeof cell === 'string' && /[,;\t ]/.test(cell) && !/^-?\d+,\d+$/.test(cell),
    },
  )}\r\n`;
}
