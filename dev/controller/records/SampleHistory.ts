import { bisector } from 'd3-array';

import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import { mergeRanges } from '../time';

/** As `intervalMs`, gives a segment only its first sample. */
export const SINGLE_SAMPLE = Number.MAX_SAFE_INTEGER;

/** Has a sample at `startMs`, and after each interval until the next segment starts. */
interface Segment {
  startMs: number;
  intervalMs: number;
  /** Null is a sensor fault. A function is called on request, so a duration costs no memory. */
  value: number | null | ((timeMs: number) => number);
}

type SampleVisitor = (timeMs: number, value: number) => void;

const segmentBisector = bisector((segment: Segment) => segment.startMs);

/** The samples and gaps of every parameter. */
export class SampleHistory {
  private readonly segmentsByKey: Partial<Record<ParameterKey, Segment[]>> = {};
  private readonly removedRanges: TimeRange[] = [];

  /** Segments must be appended in ascending order of `startMs`. */
  appendSegment(key: ParameterKey, segment: Segment): void {
    this.getSegments(key).push(segment);
  }

  /** Replaces every parameter's samples from `fromMs` until before `toMs` with a gap. */
  removeRange(range: TimeRange): void {
    this.removedRanges.push(range);
  }

  /** Visits the samples within the range, which includes both ends, in ascending order. */
  visitSamples(key: ParameterKey, { fromMs, toMs }: TimeRange, visitSample: SampleVisitor): void {
    this.getSegments(key).forEach((segment, index, segments) => {
      const { startMs, intervalMs } = segment;
      // A segment that is replaced in the same millisecond still has its first sample.
      const endMs = Math.max(segments[index + 1]?.startMs ?? Infinity, startMs + 1);
      const skippedSampleCount = Math.max(Math.ceil((fromMs - startMs) / intervalMs), 0);
      const firstSampleMs = startMs + skippedSampleCount * intervalMs;
      for (let timeMs = firstSampleMs; timeMs < endMs && timeMs <= toMs; timeMs += intervalMs) {
        const value = this.readSegment(segment, timeMs);
        if (value !== null) {
          visitSample(timeMs, value);
        }
      }
    });
  }

  /** Returns disjoint gaps in ascending order. An ongoing sensor fault ends at `Infinity`. */
  listGaps(key: ParameterKey): TimeRange[] {
    const faultRanges = this.getSegments(key).flatMap(({ value, startMs }, index, segments) =>
      value === null ? [{ fromMs: startMs, toMs: segments[index + 1]?.startMs ?? Infinity }] : [],
    );
    return mergeRanges([...faultRanges, ...this.removedRanges]);
  }

  /** Returns the reading at `timeMs`; null in a gap and before the first segment. */
  getValue(key: ParameterKey, timeMs: number): number | null {
    const segments = this.getSegments(key);
    const segment = segments[segmentBisector.right(segments, timeMs) - 1];
    return segment ? this.readSegment(segment, timeMs) : null;
  }

  /** Returns the disjoint ranges in which `getValue` is null. Each excludes its `toMs`. */
  listRangesWithoutValue(key: ParameterKey): TimeRange[] {
    const firstStartMs = this.getSegments(key)[0]?.startMs ?? Infinity;
    return mergeRanges([{ fromMs: -Infinity, toMs: firstStartMs }, ...this.listGaps(key)]);
  }

  private getSegments(key: ParameterKey): Segment[] {
    return (this.segmentsByKey[key] ??= []);
  }

  private readSegment({ value }: Segment, timeMs: number): number | null {
    if (this.removedRanges.some(({ fromMs, toMs }) => timeMs >= fromMs && timeMs < toMs)) {
      return null;
    }
    return typeof value === 'function' ? value(timeMs) : value;
  }
}
