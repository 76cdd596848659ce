import type { ControllerEvent } from '../../../src/domain/run/event';
import type { CultureSample } from '../../../src/domain/samples/cultureSample';
import type { ControllerState, StoredRun } from '../state';
import { HOUR_MS } from '../time';
import { recordEvent } from './events';

/** Records a new sample, a correction of `replacedEvent`, or its withdrawal if `sample` is null. */
export function recordSample(
  state: ControllerState,
  userName: string,
  run: StoredRun,
  sample: CultureSample | null,
  replacedEvent?: ControllerEvent,
): ControllerEvent {
  const { drawnAt } = (sample ?? replacedEvent?.sample) as CultureSample;
  const runHours = (Date.parse(drawnAt) - Date.parse(run.record.startedAt)) / HOUR_MS;
  const subject = `Sample at ${runHours.toFixed(1)} h`;
  const text = sample
    ? `${subject}${replacedEvent ? ' corrected' : ''}: ${describeValues(sample)}`
    : `${subject} withdrawn`;
  const replacesId = replacedEvent?.id ?? null;
  const event = recordEvent(state, userName, text, { type: 'sample', sample, replacesId });
  run.sampleEvents.unshift(event);
  return event;
}

/** Returns the run's sample events that no later event has replaced. */
export function listEventsInForce({ sampleEvents }: StoredRun): ControllerEvent[] {
  return sampleEvents.filter(({ id }) => !sampleEvents.some(({ replacesId }) => replacesId === id));
}

function describeValues(sample: CultureSample): string {
  const { od600, dilutionFactor, cellDensity, glucose, volumeMl } = sample;
  const clauses = [
    od600 !== null && `OD600 ${od600}${dilutionFactor === 1 ? '' : ` × ${dilutionFactor}`}`,
    cellDensity !== null && `${cellDensity} million cells/mL`,
    glucose !== null && `glucose ${glucose} g/L`,
    volumeMl !== null && `${volumeMl} mL removed`,
  ];
  return clauses.filter(Boolean).join(', ') || 'no values';
}
