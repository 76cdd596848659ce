import { SECOND_MS } from '../../domain/time';
import type { ConnectionStore } from './ConnectionStore';

/** The foreground poll interval plus the request timeout. */
const MAX_DATA_AGE_MS = 7 * SECOND_MS;

/**
 * Ends the live status when no poll has answered for `MAX_DATA_AGE_MS`. A poll's timeout does not
 * ensure that, because each write replaces the poll in flight and so restarts the timeout.
 */
export function limitDataAge(connectionStore: ConnectionStore, signal: AbortSignal): void {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function restartTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      if (connectionStore.isLive) {
        connectionStore.markConnecting();
      }
    }, MAX_DATA_AGE_MS);
  }

  connectionStore.onPollSuccess(restartTimer, signal);
  signal.addEventListener('abort', () => clearTimeout(timer));
}
