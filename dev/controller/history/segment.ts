import type { TimeRange } from '../../../src/domain/trend/trend';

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

/** Has no samples, and is not a gap: the reading stays at `value`. */
interface FrozenSegment {
  kind: 'frozen';
  startMs: number;
  value: number;
}

/** Has no samples, and is a gap. */
interface SensorFaultSegment {
  kind: 'sensorFault';
  startMs: number;
}

/** A part of one parameter's history, from `startMs` until the next segment starts. */
export type Segment = PeriodicSegment | SingleSampleSegment | FrozenSegment | SensorFaultSegment;

/** Returns the reading at `timeMs`, which can be between two samples; null is a sensor fault. */
export function getSegmentValue(segment: Segment, timeMs: number): number | null {
  switch (segment.kind) {
    case 'periodic':
      return segment.calculateValue(timeMs);
    case 'singleSample':
    case 'frozen':
      return segment.value;
    case 'sensorFault':
      return null;
  }
}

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
