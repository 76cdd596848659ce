import type { ParameterKey } from '../../../src/domain/parameters/parameter';
import type { Role } from '../../../src/domain/users/role';
import type { EventLog, EventRecord } from './EventLog';

/** The controller's state, or its log together with a past time. */
interface EventContext {
  eventLog: EventLog;
  currentTimeMs: number;
}

interface ChangeOptions {
  parameterKey?: ParameterKey | null;
  /** The lowest role that may read the changed setting, whose values `text` contains. */
  minimumRole?: Role;
}

/** A null `text` denotes a write that changed nothing, which is not recorded. */
export function recordChange(
  { eventLog, currentTimeMs }: EventContext,
  userName: string,
  text: string | null,
  { parameterKey = null, minimumRole }: ChangeOptions = {},
): void {
  if (text !== null) {
    const event = { type: 'change', userName, parameterKey, text, minimumRole } as const;
    eventLog.appendEvent(currentTimeMs, event);
  }
}

export function recordNote(
  { eventLog, currentTimeMs }: EventContext,
  userName: string,
  text: string,
): EventRecord {
  return eventLog.appendEvent(currentTimeMs, { type: 'note', userName, parameterKey: null, text });
}

export function recordRestart({ eventLog, currentTimeMs }: EventContext): void {
  const text = 'Controller restarted';
  eventLog.appendEvent(currentTimeMs, { type: 'system', userName: null, parameterKey: null, text });
}
