import type { Parameter } from '../../src/domain/parameters/parameter';
import type { HttpRequestOptions, HttpService } from '../../src/services/HttpService';
import type { FakeDevice } from '../fakes/FakeDevice';
import { createResponse } from '../fakes/FakeNetwork';
import type { PhoneClock } from './PhoneClock';

const SESSION_PATHS = ['/login', '/logout'];
/** A poll takes up to 5 s, and its data is live for up to 7 s after that. */
const MAX_DATA_AGE_MS = 12_000;

interface MonitorDependencies {
  clock: PhoneClock;
  device: FakeDevice;
  isShownAsLive: () => boolean;
}

/** Forwards requests to `server`, and records what the app received and sent. */
export class TrafficMonitor implements HttpService {
  /** Every temperature setpoint that a poll delivered, in order. */
  readonly reportedSetpoints: number[] = [];
  /** The route of each write, or retry of one, that was sent while the data was stale. */
  readonly staleWriteRoutes: string[] = [];
  /** The controller's time at the last valid response of each path. */
  readonly receivedAtMsByPath = new Map<string, number>();
  private hasValuesSinceAppStateChange = false;

  constructor(
    private readonly server: HttpService,
    private readonly dependencies: MonitorDependencies,
  ) {
    dependencies.device.addAppStateListener(() => (this.hasValuesSinceAppStateChange = false));
  }

  async fetch(url: string, options: HttpRequestOptions) {
    const path = new URL(url).pathname;
    const isCancel = options.body === JSON.stringify({ status: 'cancelled' });
    if (
      options.method !== 'GET' &&
      !isCancel &&
      !SESSION_PATHS.includes(path) &&
      this.isDataStale()
    ) {
      this.staleWriteRoutes.push(`${options.method} ${path}`);
    }
    const response = await this.server.fetch(url, options);
    const text = await response.text();
    if (response.status === 200 && !options.signal.aborted) {
      this.recordResponse(path, text);
    }
    return createResponse(response.status, text);
  }

  private recordResponse(path: string, text: string) {
    const body = parseJsonOrNull(text);
    if (body === null) {
      return;
    }
    this.receivedAtMsByPath.set(path, this.dependencies.clock.controllerTimeMs);
    if (path === '/parameters') {
      this.hasValuesSinceAppStateChange = true;
      this.reportedSetpoints.push(body.find(({ key }: Parameter) => key === 'temp').setpoint);
    }
  }

  /** Measures the data's age itself, because the app could be wrong to show it as live. */
  private isDataStale() {
    const { clock, device, isShownAsLive } = this.dependencies;
    const receivedAtMs = this.receivedAtMsByPath.get('/parameters') ?? -Infinity;
    return (
      !isShownAsLive() ||
      !this.hasValuesSinceAppStateChange ||
      device.getAppState() === 'background' ||
      clock.controllerTimeMs - receivedAtMs > MAX_DATA_AGE_MS
    );
  }
}

function parseJsonOrNull(text: string) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}
