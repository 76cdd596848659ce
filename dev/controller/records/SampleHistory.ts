import { bisector } from 'd3-array';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { mergeRanges } from './mergeRanges';

export type ValueFunction = (timeMs: number) => number;
type SampleVisitor = (timeMs: number, value: number) => void;

/** A part of one parameter's history, from `startMs` until the next segment starts. */
export type Segment =
  // Its samples are calculated on request, so its duration costs no memory.
  | { kind: 'periodic'; startMs: number; intervalMs: number; calculateValue: ValueFunction }
  | { kind: 'singleSample'; startMs: number; value: number }
  // These two have no samples, but only a sensor fault is a gap.
  | { kind: 'frozen'; startMs: number; value: number }
  | { kind: 'sensorFault'; startMs: number; value: null };

const segmentBisector = bisector((segment: Segment) => segment.startMs);

/** The samples and gaps of every parameter. A parameter's last segment has no end. */
export class SampleHistory {
  private readonly segmentsByKey = new Map<ParameterKey, Segment[]>();
  private readonly removedRanges: TimeRange[] = [];

  /** Ends the parameter's previous segment at `segment.startMs`. */
  appendSegment(key: ParameterKey, segment: Segment): void {
    const segments = this.getSegments(key);
    // The system clock can be set back; discarding the later segments keeps the order.
    const index = segments.findLastIndex(({ startMs }) => startMs <= segment.startMs) + 1;
    segments.splice(index, Infinity, segment);
    this.segmentsByKey.set(key, segments);
  }

  /** Replaces every parameter's samples from `fromMs` until before `toMs` with a gap. */
  removeRange(range: TimeRange): void {
    this.removedRanges.push(range);
  }

  /** Visits the samples within `range`, which includes both ends, in ascending order. */
  visitSamples(key: ParameterKey, range: TimeRange, visitSample: SampleVisitor): void {
    const segments = this.getSegments(key);
    segments.forEach((segment, index) => {
      visitSegmentSamples(segment, getEndMs(segments, index), range, (timeMs, value) => {
        if (!this.isRemoved(timeMs)) {
          visitSample(timeMs, value);
        }
      });
    });
  }

  /** Returns disjoint gaps in ascending order. An ongoing sensor fault ends at `Infinity`. */
  listGaps(key: ParameterKey): TimeRange[] {
    const segments = this.getSegments(key);
    const faultRanges = segments.flatMap(({ kind, startMs }, index) =>
      kind === 'sensorFault' ? [{ fromMs: startMs, toMs: getEndMs(segments, index) }] : [],
    );
    return mergeRanges([...faultRanges, ...this.removedRanges]);
  }

  /** Returns the reading at `timeMs`; null in a gap and before the first segment. */
  getValue(key: ParameterKey, timeMs: number): number | null {
    const segments = this.getSegments(key);
    const segment = segments[segmentBisector.right(segments, timeMs) - 1];
    if (!segment || this.isRemoved(timeMs)) {
      return null;
    }
    return segment.kind === 'periodic' ? segment.calculateValue(timeMs) : segment.value;
  }

  /** Returns the disjoint ranges in which `getValue` is null. Each excludes its `toMs`. */
  listRangesWithoutValue(key: ParameterKey): TimeRange[] {
    const firstStartMs = this.getSegments(key)[0]?.startMs ?? Infinity;
    return mergeRanges([{ fromMs: -Infinity, toMs: firstStartMs }, ...this.listGaps(key)]);
  }

  private getSegments(key: ParameterKey): Segment[] {
    return this.segmentsByKey.get(key) ?? [];
  }

  private isRemoved(timeMs: number): boolean {
    return this.removedRanges.some(({ fromMs, toMs }) => timeMs >= fromMs && timeMs < toMs);
  }
}

function visitSegmentSamples(
  segment: Segment,
  endMs: number,
  { fromMs, toMs }: TimeRange,
  visitSample: SampleVisitor,
): void {
  const { kind, startMs } = segment;
  if (kind === 'singleSample' && startMs >= fromMs && startMs <= toMs) {
    visitSample(startMs, segment.value);
  }
  if (kind === 'periodic') {
    const { intervalMs, calculateValue } = segment;
    const skippedSampleCount = Math.max(Math.ceil((fromMs - startMs) / intervalMs), 0);
    const firstSampleMs = startMs + skippedSampleCount * intervalMs;
    for (let timeMs = firstSampleMs; timeMs < endMs && timeMs <= toMs; timeMs += intervalMs) {
      visitSample(timeMs, calculateValue(timeMs));
    }
  }
}

function getEndMs(segments: readonly Segment[], index: number): number {
  return segments[index + 1]?.startMs ?? Infinity;
}
