import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { TimeRange } from '../../../src/domain/trend/trend';
import type { NewEvent } from '../records/EventLog';
import type { RunRecord } from '../records/runRecord';

export const OPERATOR_NOTE = { type: 'note', userName: 'operator', parameterKey: null } as const;
export const OPERATOR_CHANGE = { ...OPERATOR_NOTE, type: 'change' } as const;

export interface PastEvent extends NewEvent {
  timeMs: number;
}

/** Describes a run whose history is generated. Its progress goes from 0 to 1 over `range`. */
export interface PastRun {
  record: RunRecord;
  range: TimeRange;
  /** Each maps the progress to a value without noise. */
  curves: Record<ParameterKey, (progress: number) => number>;
  events: PastEvent[];
  cultureSamples: { progress: number; od600: number; dilutionFactor: number; glucose: number }[];
}

export function convertProgressToTimeMs({ fromMs, toMs }: TimeRange, progress: number): number {
  return fromMs + Math.round(progress * (toMs - fromMs));
}
