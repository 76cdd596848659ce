import type { Hono } from 'hono';

import type { Parameter, ParameterKey } from '../../src/domain/parameters/parameter';
import type { TimeRange } from '../../src/domain/trend/trend';
import type { Role } from '../../src/domain/users/role';
import { recordSystemEvent } from './records/recordEvent';
import { createRouter } from './routes/createRouter';
import { isStandInRoute } from './routes/standIn';
import { createInitialState, type ScenarioOptions } from './scenario/initialState';
import { updateSettingsRevision } from './settingsRevision';
import { advanceSimulation } from './simulation/advanceSimulation';
import { applyChange } from './simulation/applyChange';
import { abortCalibration } from './simulation/calibration';
import type { ParameterChange, ReadingOverride } from './simulation/controlLoop';
import { isProbeKey, PROBE_KEYS, PUMP_KEYS, type SensorKey } from './simulation/parameterModels';
import { stopDose } from './simulation/pumps';
import { readRawSignal } from './simulation/rawSignal';
import { readParameter } from './simulation/readParameter';
import { endRun } from './simulation/run';
import { recordReading } from './simulation/sensor';
import type { ConnectionMode, ControllerState } from './state';

interface StandInControllerOptions extends ScenarioOptions {
  /** The controller's clock is `Date.now()` plus this offset. */
  clockOffsetMs?: number;
}

/**
 * An in-memory controller: `fetch` serves the API, and the other methods are test controls.
 * It has no timers and no sockets, so that it runs under Jest's phone presets and fake timers.
 */
export class StandInController {
  readonly state: ControllerState;
  private readonly clockOffsetMs: number;
  private readonly router: Hono;

  constructor({ clockOffsetMs = 0, ...options }: StandInControllerOptions = {}) {
    this.clockOffsetMs = clockOffsetMs;
    this.state = createInitialState(Date.now() + clockOffsetMs, options);
    this.router = createRouter(this.state, this);
  }

  /** Serves a request in process. Rejects only for a simulated network failure. */
  async fetch(url: string, init?: RequestInit): Promise<Response> {
    // The stand-in's own routes stay reachable, because one of them restores the connection.
    const connectionMode = isStandInRoute(url) ? 'online' : this.state.connectionMode;
    switch (connectionMode) {
      case 'dropped':
        throw new TypeError('Network request failed');
      case 'unresponsive':
        await waitForAbort(init?.signal);
        throw new DOMException('The request was aborted', 'AbortError');
      case 'online':
        this.advanceToCurrentTime();
        updateSettingsRevision(this.state);
        return this.router.request(url, init);
    }
  }

  getParameter(key: ParameterKey): Parameter {
    this.advanceToCurrentTime();
    return readParameter(this.state, key);
  }

  /** Applies another user's change immediately, without validation. */
  changeParameter(key: ParameterKey, change: ParameterChange): void {
    this.advanceToCurrentTime();
    applyChange(this.state, key, change);
  }

  /** Reports exactly `value` until `releaseValue`; null is a sensor fault. */
  holdValue(key: ParameterKey, value: number | null): void {
    this.advanceToCurrentTime();
    this.setReadingOverride(key, { value });
  }

  /** Reports exactly `raw` as the probe's raw reading until `releaseValue`. */
  holdRawReading(probeKey: SensorKey, raw: number): void {
    this.state.probes[probeKey].heldRaw = raw;
  }

  /** Stops `value`, `updatedAt`, the raw reading and its `measuredAt` until `releaseValue`. */
  freezeParameter(key: ParameterKey): void {
    const { value, updatedAt } = this.getParameter(key);
    if (isProbeKey(key)) {
      this.state.probes[key].heldRaw = readRawSignal(this.state, key)?.raw ?? null;
    }
    this.setReadingOverride(key, { value, frozenAtMs: Date.parse(updatedAt) });
  }

  releaseValue(key: ParameterKey): void {
    this.advanceToCurrentTime();
    if (isProbeKey(key)) {
      this.state.probes[key].heldRaw = null;
    }
    this.setReadingOverride(key, null);
  }

  /** Replaces all samples from `fromMs` until before `toMs` with a gap, as after a power outage. */
  removeHistory(range: TimeRange): void {
    this.state.history.removeRange(range);
  }

  /** Acknowledges every open alarm, as `userName` would on another phone. */
  acknowledgeAlarms(userName: string): void {
    this.advanceToCurrentTime();
    const { alarmLog, currentTimeMs } = this.state;
    for (const alarm of alarmLog.listOpenAlarms()) {
      alarmLog.acknowledgeAlarm(alarm, userName, currentTimeMs);
    }
  }

  /** Ends the run, as `PUT /run` by the operator would. */
  endRun(): void {
    this.advanceToCurrentTime();
    endRun(this.state, 'operator');
  }

  setConnectionMode(mode: ConnectionMode): void {
    this.state.connectionMode = mode;
  }

  /** Ends all sessions, doses and calibrations in progress, and keeps everything else. */
  reboot(): void {
    this.advanceToCurrentTime();
    this.state.bootedAtMs = this.state.currentTimeMs;
    this.state.sessionsByToken.clear();
    this.state.sessionsByMonitorToken.clear();
    PUMP_KEYS.forEach((key) => stopDose(this.state, key));
    PROBE_KEYS.forEach((key) => abortCalibration(this.state, key, 'the controller restarted'));
    recordSystemEvent(this.state, 'Controller restarted');
  }

  /** Expires every session token immediately. Monitor tokens stay valid. */
  expireSessions(): void {
    this.advanceToCurrentTime();
    for (const session of this.state.sessionsByToken.values()) {
      session.expiresAtMs = this.state.currentTimeMs;
    }
  }

  setLicensed(isLicensed: boolean): void {
    this.state.isLicensed = isLicensed;
  }

  /** Sets the time from 202 until a subsequent parameter write is applied; `Infinity` is never. */
  setWriteDelayMs(writeDelayMs: number): void {
    this.state.writeDelayMs = writeDelayMs;
  }

  /** Keeps the user's sessions, so that a test can provoke `NOT_PERMITTED`. */
  setUserRole(userName: string, role: Role): void {
    const user = this.state.users.find(({ name }) => name === userName);
    if (!user) {
      throw new Error(`userName must name an existing user, got "${userName}"`);
    }
    user.role = role;
  }

  private setReadingOverride(key: ParameterKey, readingOverride: ReadingOverride | null): void {
    const controlLoop = this.state.controlLoops[key];
    controlLoop.readingOverride = readingOverride;
    recordReading(this.state, controlLoop);
  }

  /** Must precede everything that reads or changes the process or the time. */
  private advanceToCurrentTime(): void {
    advanceSimulation(this.state, Date.now() + this.clockOffsetMs);
  }
}

/** Stays pending if there is no `signal`. */
function waitForAbort(signal: RequestInit['signal']): Promise<void> {
  return new Promise((resolve) => {
    if (signal?.aborted) {
      resolve();
    } else {
      signal?.addEventListener('abort', () => resolve());
    }
  });
}
