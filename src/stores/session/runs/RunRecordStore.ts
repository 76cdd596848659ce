import { compareShallow, makeAutoObservable, reaction } from 'mobx';

import type { ApiClient } from '../../../api/ApiClient';
import { fetchEvents, postEvent } from '../../../api/eventsApi';
import { fetchRunDetail, fetchRuns } from '../../../api/runApi';
import { fetchTrend } from '../../../api/trendApi';
import { estimateControllerTimeMs } from '../../../domain/parameters/parameterState';
import { isEqualAsFloat32 } from '../../../domain/quantity';
import type { RunDetail, RunRecord } from '../../../domain/run/runRecord';
import type { CultureSample } from '../../../domain/samples/cultureSample';
import { toTimestamp } from '../../../domain/time';
import { formatClockTime, formatLocalTimestamp } from '../../../domain/timeFormat';
import { calculateExtents } from '../../../domain/trend/extent';
import type { ExtentsByKey, TimeRange } from '../../../domain/trend/trend';
import { PagedList } from '../../loading/PagedList';
import { Resource } from '../../loading/Resource';
import { ResourceMap } from '../../loading/ResourceMap';
import type { ControllerPoller } from '../../monitoring/ControllerPoller';
import type { ParameterStore } from '../../monitoring/ParameterStore';
import type { RunStore } from '../../monitoring/RunStore';
import type { WriteOperation } from '../../writes/WriteOperation';

/** The controller's record of each run, and the notes and samples that users add to it. */
export class RunRecordStore {
  readonly details = new ResourceMap((runId: string) => fetchRunDetail(this.client, runId));

  /** Replaced when a run starts or ends. */
  runs = this.createRunList();

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
    private readonly parameterStore: ParameterStore,
    private readonly runStore: RunStore,
    signal: AbortSignal,
  ) {
    makeAutoObservable(this, {}, { deep: false });
    reaction(
      () => [runStore.run?.id, runStore.run?.state],
      () => (this.runs = this.createRunList()),
      { signal, equals: compareShallow },
    );
  }

  /** Null before the first run. */
  get latestRun(): Resource<RunDetail> | null {
    const runId = this.runStore.run?.id;
    return runId === undefined ? null : this.details.getResource(runId);
  }

  /** Requests one bucket, so the cost does not depend on the length of the range. */
  createExtents(getRange: () => TimeRange): Resource<ExtentsByKey> {
    return new Resource(async () => {
      const range = getRange();
      return calculateExtents(
        await fetchTrend(this.client, this.parameterStore.keys, {
          ...range,
          bucketMs: range.toMs + 1,
        }),
      );
    });
  }

  createNoteOperation(text: string, userName: string): WriteOperation {
    const from = toTimestamp(estimateControllerTimeMs(this.parameterStore.parameters));
    const newEvents = new Resource(() => fetchEvents(this.client, { from }));
    return {
      action: 'addEvent',
      setting: 'Note',
      valueText: `“${text}”`,
      value: text,
      isAddition: true,
      sendRequests: (client) => postEvent(client, { text }),
      refreshState: () => newEvents.requireCurrentValue(),
      isApplied: () =>
        newEvents.value?.items.some(
          (event) => event.text === text && event.userName === userName,
        ) ?? false,
    };
  }

  /** With `replacesId`, `sample` corrects that event's sample, and null withdraws it. */
  createSampleOperation(
    run: RunDetail,
    sample: CultureSample | null,
    replacesId?: string,
  ): WriteOperation {
    const detail = this.details.getResource(run.id);
    const knownIds = new Set(run.sampleEvents.map(({ id }) => id));
    // A controller can return the same time in another format.
    const getContent = (content: CultureSample | null | undefined): unknown =>
      content && { ...content, drawnAt: formatLocalTimestamp(Date.parse(content.drawnAt)) };
    return {
      action: 'addEvent',
      setting: 'Sample',
      valueText: sample ? `Drawn at ${formatClockTime(Date.parse(sample.drawnAt))}` : 'Withdraw',
      value: { sample, replacesId },
      isAddition: true,
      sendRequests: (client) => postEvent(client, { sample, replacesId }),
      refreshState: () =>
        Promise.all([detail.requireCurrentValue(), this.poller.refreshRoute('status')]),
      isApplied: () =>
        detail.value?.sampleEvents.some(
          (event) =>
            !knownIds.has(event.id) &&
            (event.replacesId ?? undefined) === replacesId &&
            isEqualAsFloat32(getContent(sample), getContent(event.sample)),
        ) ?? false,
    };
  }

  private createRunList(): PagedList<RunRecord> {
    return new PagedList((beforeId) => fetchRuns(this.client, beforeId));
  }
}
