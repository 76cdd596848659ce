import { createRouter } from './routes/createRouter';
import { isStandInRoute } from './routes/standIn';
import { updateSettingsRevision } from './settingsRevision';
import { TestControls } from './TestControls';

/**
 * An in-memory controller. It has no timers and no sockets, so that it runs under Jest's phone
 * presets and fake timers.
 */
export class StandInController extends TestControls {
  private readonly router = createRouter(this);

  /** Serves a request in process. Rejects only for a simulated network failure. */
  async fetch(url: string, init?: RequestInit): Promise<Response> {
    // A test route restores the connection, and a browser never abandons a pending preflight.
    const isAlwaysServed = isStandInRoute(url) || init?.method === 'OPTIONS';
    switch (isAlwaysServed ? 'online' : this.state.connectionMode) {
      case 'dropped':
        throw new TypeError('Network request failed');
      case 'unresponsive':
        await waitForAbort(init?.signal);
        throw new DOMException('The request was aborted', 'AbortError');
      case 'online':
        updateSettingsRevision(this.getCurrentState());
        return this.router.request(url, init);
    }
  }
}

/** Stays pending if there is no `signal`. */
async function waitForAbort(signal: RequestInit['signal']): Promise<void> {
  if (!signal?.aborted) {
    await new Promise((resolve) => signal?.addEventListener('abort', resolve));
  }
}
