import { SECOND_MS } from '../time';

/** `connecting`: no poll has answered since sign-in, since the app left the foreground, or for 7 s. */
export type ConnectionStatus = 'connecting' | 'live' | 'lost';

export const CONNECTION_LOST_TITLE = 'Connection lost – values may be stale';

interface PollConditions {
  connectionStatus: ConnectionStatus;
  isForeground: boolean;
  hasPendingWrite: boolean;
}

export function getPollIntervalMs({
  connectionStatus,
  isForeground,
  hasPendingWrite,
}: PollConditions): number {
  if (connectionStatus === 'lost') {
    return 5 * SECOND_MS;
  }
  if (hasPendingWrite) {
    return 0.5 * SECOND_MS;
  }
  return isForeground ? 2 * SECOND_MS : 30 * SECOND_MS;
}
