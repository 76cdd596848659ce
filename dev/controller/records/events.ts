import type { ControllerEvent } from '../../../src/domain/run/event';
import type { Role } from '../../../src/domain/users/role';
import type { ControllerState } from '../state';
import { formatTimestamp } from '../time';

export const EVENT_TYPES = ['change', 'acknowledgement', 'note', 'sample', 'system'] as const;

export interface EventOptions extends Pick<ControllerEvent, 'sample' | 'replacesId'> {
  type?: (typeof EVENT_TYPES)[number];
  parameterKey?: string | null;
  /** The lowest role that may read the changed setting, whose values the text contains. */
  minimumRole?: Role;
}

export function recordEvent(
  { eventLog, currentTimeMs }: ControllerState,
  userName: string | null,
  text: string,
  { type = 'change', parameterKey = null, minimumRole = 'viewer', ...fields }: EventOptions = {},
): ControllerEvent {
  const id = String(eventLog.length + 1);
  const createdAt = formatTimestamp(currentTimeMs);
  const event = { id, createdAt, userName, type, parameterKey, text, ...fields };
  eventLog.push({ event, minimumRole });
  return event;
}

/** A null `text` denotes a write that changed nothing, which is not recorded. */
export function recordChange(
  state: ControllerState,
  userName: string,
  text: string | null,
  options?: EventOptions,
): void {
  if (text !== null) {
    recordEvent(state, userName, text, options);
  }
}
