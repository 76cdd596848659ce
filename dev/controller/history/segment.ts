import type { TimeRange } from '../../../src/domain/trend';

export type ValueFunction = (timeMs: number) => number;
export type SampleVisitor = (timeMs: number, value: number) => void;

/** A sample every `intervalMs`, calculated on request, so that its duration costs no memory. */
interface PeriodicSegment {
  kind: 'periodic';
  startMs: number;
  intervalMs: number;
  calculateValue: ValueFunction;
}

interface SingleSampleSegment {
  kind: 'singleSample';
  startMs: number;
  value: number;
}

/** Has no samples. Only a sensor fault is reported as a gap. */
interface EmptySegment {
  kind: 'sensorFault' | 'frozen';
  startMs: number;
}

/** A part of one parameter's history, from `startMs` until the next segment starts. */
export type Segment = PeriodicSegment | SingleSampleSegment | EmptySegment;

/** Visits the samples within `range` in ascending order. `endMs` is the next segment's start. */
export function visitSegmentSamples(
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
