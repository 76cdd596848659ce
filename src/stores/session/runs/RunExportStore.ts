import { fetchAlarmHistory } from '../../../api/alarmsApi';
import { type ApiClient, bindSignal } from '../../../api/ApiClient';
import { fetchEvents } from '../../../api/eventsApi';
import { fetchRunDetail } from '../../../api/runApi';
import { fetchStatus } from '../../../api/statusApi';
import { fetchTrend } from '../../../api/trendApi';
import type { Controller } from '../../../domain/connection/controller';
import { createExportFileName } from '../../../domain/export/exportFileName';
import { renderRunReport, type ReportContent } from '../../../domain/export/runReport';
import { formatTableChunk, formatTableHeader } from '../../../domain/export/runTable';
import { fetchPages, type Page } from '../../../domain/page';
import type { ParameterDescriptor } from '../../../domain/parameters/parameter';
import { type ControllerEvent, getEventTimeMs } from '../../../domain/run/event';
import { getRunRange, type RunDetail, type RunRecord } from '../../../domain/run/runRecord';
import {
  EVENT_TYPES_BY_KIND,
  listAlarmEntries,
  listEventEntries,
  type TimelineKind,
} from '../../../domain/run/timeline';
import { listCurrentSamples } from '../../../domain/samples/cultureSample';
import { HOUR_MS, MINUTE_MS } from '../../../domain/time';
import { formatIsoDate } from '../../../domain/timeFormat';
import { convertToTimestamps, isInRange, type TimeRange } from '../../../domain/trend/trend';
import type { Services } from '../../../services/Services';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import { type ExportOptions, shareOrDeleteFile } from '../exportFile';

/** Small enough that formatting one chunk delays no poll. */
const TABLE_CHUNK_MS = 12 * HOUR_MS;
const REPORT_BUCKET_COUNT = 800;
/** For each of alarms, changes and notes; this many take about 25 pages. */
const MAX_REPORT_ENTRY_COUNT = 1000;

interface RunExportDependencies {
  controller: Controller;
  client: ApiClient;
  parameterStore: ParameterStore;
  services: Pick<Services, 'device' | 'fileExport'>;
}

/** A run as a table and as a report. Both report their progress in percent. */
export class RunExportStore {
  constructor(private readonly dependencies: RunExportDependencies) {}

  async exportTable(runId: string, { signal, onProgress }: ExportOptions): Promise<void> {
    const {
      parameterStore: { descriptors: parameters, keys },
      services,
    } = this.dependencies;
    const client = bindSignal(this.dependencies.client, signal);
    const {
      run,
      range: { fromMs, toMs },
    } = await fetchRunWithRange(client, runId);
    const layout = {
      run,
      parameters,
      hasDecimalComma: services.device.getDecimalSeparator() === ',',
    };
    const file = services.fileExport.createCsvFile({
      fileName: createRunFileName(run, 'csv'),
      signal,
    });

    await shareOrDeleteFile(file, async () => {
      file.appendText(formatTableHeader(layout));
      for (
        let startMs = fromMs - (fromMs % MINUTE_MS);
        startMs <= toMs;
        startMs += TABLE_CHUNK_MS
      ) {
        const range = {
          fromMs: Math.max(fromMs, startMs),
          toMs: Math.min(toMs, startMs + TABLE_CHUNK_MS - 1),
        };
        const [seriesByKey, events, { items: alarms }] = await Promise.all([
          fetchTrend(client, keys, { ...range, bucketMs: MINUTE_MS }),
          fetchTableEvents(client, run, range),
          fetchPages((beforeId) => fetchAlarmHistory(client, convertToTimestamps(range), beforeId)),
        ]);
        file.appendText(formatTableChunk(layout, range, { seriesByKey, events, alarms }));
        onProgress((100 * (range.toMs - fromMs + 1)) / (toMs - fromMs + 1));
      }
    });
  }

  async exportReport(runId: string, { signal, onProgress }: ExportOptions): Promise<void> {
    const {
      controller,
      parameterStore: { descriptors: parameters, keys },
      services,
    } = this.dependencies;
    const client = bindSignal(this.dependencies.client, signal);
    const { run, range } = await fetchRunWithRange(client, runId);
    const bucketMs = Math.ceil((range.toMs - range.fromMs + 1) / REPORT_BUCKET_COUNT);
    const trend = { bucketMs, seriesByKey: await fetchTrend(client, keys, { ...range, bucketMs }) };
    onProgress(40);
    const timeline = await fetchReportTimeline(client, run, range, parameters);
    onProgress(70);
    const html = renderRunReport({ run, range, controller, parameters, trend, ...timeline });
    await shareOrDeleteFile(
      await services.fileExport.createPdfFile(
        { fileName: createRunFileName(run, 'pdf'), signal },
        html,
      ),
    );
  }
}

/** Reads the time last, so that the range of a run in progress includes everything in `run`. */
async function fetchRunWithRange(
  client: ApiClient,
  runId: string,
): Promise<{ run: RunDetail; range: TimeRange }> {
  const run = await fetchRunDetail(client, runId);
  const { currentTime } = await fetchStatus(client);
  return { run, range: getRunRange(run, Date.parse(currentTime)) };
}

function createRunFileName({ name, startedAt }: RunRecord, extension: 'csv' | 'pdf'): string {
  return createExportFileName(`${formatIsoDate(Date.parse(startedAt))} ${name}`, extension);
}

/** Returns the events of `range`, oldest first, and the samples in force that were drawn in it. */
async function fetchTableEvents(
  client: ApiClient,
  { sampleEvents }: RunDetail,
  range: TimeRange,
): Promise<ControllerEvent[]> {
  const { items } = await fetchPages((beforeId) =>
    fetchEvents(client, { ...convertToTimestamps(range), beforeId }),
  );
  const currentIds = new Set(listCurrentSamples(sampleEvents).map(({ eventId }) => eventId));
  const samples = sampleEvents.filter(
    (event) => currentIds.has(event.id) && isInRange(getEventTimeMs(event), range),
  );
  return [
    ...samples,
    ...items.filter(({ type }) => type !== 'sample' && type !== 'acknowledgement'),
  ].reverse();
}

async function fetchReportTimeline(
  client: ApiClient,
  run: RunDetail,
  range: TimeRange,
  parameters: readonly ParameterDescriptor[],
): Promise<Pick<ReportContent, 'timeline' | 'isTimelineTruncated'>> {
  const query = convertToTimestamps(range);
  const fetchKind = (kind: TimelineKind): Promise<Page<ControllerEvent>> =>
    fetchPages(
      (beforeId) =>
        fetchEvents(client, { ...query, types: EVENT_TYPES_BY_KIND[kind].join(), beforeId }),
      MAX_REPORT_ENTRY_COUNT,
    );
  const alarms = await fetchPages(
    (beforeId) => fetchAlarmHistory(client, query, beforeId),
    MAX_REPORT_ENTRY_COUNT,
  );
  const changes = await fetchKind('change');
  const notes = await fetchKind('note');
  const entries = [
    ...listAlarmEntries(alarms.items, parameters),
    ...listEventEntries([...run.sampleEvents, ...notes.items, ...changes.items]),
  ];
  return {
    timeline: entries.reverse().sort((first, second) => first.timeMs - second.timeMs),
    isTimelineTruncated: alarms.hasMore || changes.hasMore || notes.hasMore,
  };
}
