import type { ControllerEvent } from '../../../src/domain/event';
import type { ParameterKey } from '../../../src/domain/parameter';
import { formatTimestamp } from '../time';

export interface NewEvent {
  createdAtMs: number;
  /** Null for a `system` event. */
  userName: string | null;
  type: 'change' | 'note' | 'system';
  parameterKey: ParameterKey | null;
  text: string;
}

export interface EventRecord extends NewEvent {
  /** Sequential, starting at 1. */
  id: number;
}

/** Returns the record in the wire format. */
export function serializeEvent({ id, createdAtMs, ...fields }: EventRecord): ControllerEvent {
  return { id: String(id), createdAt: formatTimestamp(createdAtMs), ...fields };
}
