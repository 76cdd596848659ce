import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Role } from '../../../src/domain/users/role';
import type { ControllerState } from '../state';
import type { EventRecord } from './EventLog';

interface ChangeOptions {
  type?: 'change' | 'acknowledgement';
  parameterKey?: ParameterKey | null;
  /** The lowest role that may read the changed setting, whose values `text` contains. */
  minimumRole?: Role;
}

/** A null `text` denotes a write that changed nothing, which is not recorded. */
export function recordChange(
  { eventLog, currentTimeMs }: ControllerState,
  userName: string,
  text: string | null,
  { type = 'change', parameterKey = null, minimumRole }: ChangeOptions = {},
): void {
  if (text !== null) {
    eventLog.appendEvent(currentTimeMs, { type, userName, parameterKey, text, minimumRole });
  }
}

export function recordNote(
  { eventLog, currentTimeMs }: ControllerState,
  userName: string,
  text: string,
): EventRecord {
  return eventLog.appendEvent(currentTimeMs, { type: 'note', userName, parameterKey: null, text });
}

export function recordSystemEvent(
  { eventLog, currentTimeMs }: ControllerState,
  text: string,
  parameterKey: ParameterKey | null = null,
): void {
  eventLog.appendEvent(currentTimeMs, { type: 'system', userName: null, parameterKey, text });
}
