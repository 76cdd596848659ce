import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { ControllerEvent } from '../../../src/domain/run/event';
import type { Role } from '../../../src/domain/users/role';
import { formatTimestamp } from '../time';

export interface NewEvent {
  createdAtMs: number;
  /** Null for a `system` event. */
  userName: string | null;
  type: 'change' | 'note' | 'system';
  parameterKey: ParameterKey | null;
  text: string;
  /** The lowest role that may read the event; every role if absent. */
  minimumRole?: Role;
}

export interface EventRecord extends NewEvent {
  /** Sequential, starting at 1. */
  id: number;
}

/** Returns the record in the wire format. */
export function serializeEvent(event: EventRecord): ControllerEvent {
  const { id, createdAtMs, userName, type, parameterKey, text } = event;
  const createdAt = formatTimestamp(createdAtMs);
  return { id: String(id), createdAt, userName, type, parameterKey, text };
}
