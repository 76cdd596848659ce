import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Role } from '../../../src/domain/users/role';
import type { ControllerState } from '../state';
import type { EventRecord } from './eventRecord';

interface ChangeOptions {
  parameterKey?: ParameterKey;
  /** The lowest role that may read the changed setting, whose values `text` contains. */
  minimumRole?: Role;
}

/** A null `text` denotes a write that changed nothing, which is not recorded. */
export function recordChange(
  { eventLog, currentTimeMs }: ControllerState,
  userName: string,
  text: string | null,
  { parameterKey, minimumRole }: ChangeOptions = {},
): void {
  if (text !== null) {
    eventLog.appendEvent({
      createdAtMs: currentTimeMs,
      userName,
      type: 'change',
      parameterKey: parameterKey ?? null,
      text,
      minimumRole,
    });
  }
}

export function recordNote(
  { eventLog, currentTimeMs }: ControllerState,
  userName: string,
  text: string,
): EventRecord {
  return eventLog.appendEvent({
    createdAtMs: currentTimeMs,
    userName,
    type: 'note',
    parameterKey: null,
    text,
  });
}

export function recordRestart({ eventLog, currentTimeMs }: ControllerState): void {
  eventLog.appendEvent({
    createdAtMs: currentTimeMs,
    userName: null,
    type: 'system',
    parameterKey: null,
    text: 'Controller restarted',
  });
}
