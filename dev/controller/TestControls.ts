import type { Parameter, ParameterKey } from '../../src/domain/parameters/parameter';
import type { TimeRange } from '../../src/domain/trend/trend';
import type { Role } from '../../src/domain/users/role';
import { isProbeKey, PUMP_KEYS, type SensorKey } from './parameters';
import { recordEvent } from './records/events';
import { createInitialState, type ScenarioOptions } from './scenario/initialState';
import { advanceSimulation } from './simulation/advanceSimulation';
import { applyChange } from './simulation/applyChange';
import { abortCalibrations } from './simulation/calibration';
import type { ParameterChange, ReadingOverride } from './simulation/controlLoop';
import { stopDose } from './simulation/pumps';
import { readRawSignal } from './simulation/rawSignal';
import { readParameter } from './simulation/readParameter';
import { endRun } from './simulation/run';
import { recordReading } from './simulation/sensor';
import type { ConnectionMode, ControllerState } from './state';

interface Options extends ScenarioOptions {
  /** The controller's clock is `Date.now()` plus this offset. */
  clockOffsetMs?: number;
}

/** The stand-in's state, and what a test can do to it without a request. */
export class TestControls {
  readonly state: ControllerState;
  private clockOffsetMs: number;

  constructor({ clockOffsetMs = 0, ...options }: Options = {}) {
    this.clockOffsetMs = clockOffsetMs;
    this.state = createInitialState(Date.now() + clockOffsetMs, options);
  }

  getParameter(key: ParameterKey): Parameter {
    return readParameter(this.getCurrentState(), key);
  }

  /** Applies another user's change immediately, without validation. */
  changeParameter(key: ParameterKey, change: ParameterChange): void {
    applyChange(this.getCurrentState(), key, change);
  }

  /** Reports exactly `value` until `releaseValue`; null is a sensor fault. */
  holdValue(key: ParameterKey, value: number | null): void {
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
      this.state.probes[key].heldRaw = readRawSignal(this.state, key)?.raw;
    }
    this.setReadingOverride(key, { value, frozenAt: updatedAt });
  }

  releaseValue(key: ParameterKey): void {
    if (isProbeKey(key)) {
      this.state.probes[key].heldRaw = undefined;
    }
    this.setReadingOverride(key, undefined);
  }

  /** Replaces all samples from `fromMs` until before `toMs` with a gap, as after a power outage. */
  removeHistory(range: TimeRange): void {
    this.state.history.removeRange(range);
  }

  /** Acknowledges every open alarm, as `userName` would on another phone. */
  acknowledgeAlarms(userName: string): void {
    const { alarmLog, currentTimeMs } = this.getCurrentState();
    alarmLog.acknowledgeAlarms(alarmLog.alarms, userName, currentTimeMs);
  }

  /** Ends the run, as `PUT /run` by the operator would. */
  endRun(): void {
    endRun(this.getCurrentState(), 'operator');
  }

  setConnectionMode(mode: ConnectionMode): void {
    this.state.connectionMode = mode;
  }

  /** Ends all sessions, doses and calibrations in progress, and keeps everything else. */
  reboot(): void {
    const state = this.getCurrentState();
    state.bootedAtMs = state.currentTimeMs;
    state.sessionsByToken.clear();
    state.sessionsByMonitorToken.clear();
    PUMP_KEYS.forEach((key) => stopDose(state, key));
    abortCalibrations(state, 'the controller restarted', () => true);
    recordEvent(state, null, 'Controller restarted', { type: 'system' });
  }

  /** Expires every session token immediately. Monitor tokens stay valid. */
  expireSessions(): void {
    const { sessionsByToken, currentTimeMs } = this.getCurrentState();
    for (const session of sessionsByToken.values()) {
      session.expiresAtMs = currentTimeMs;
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

  /** Advances the simulation to the clock. Everything that depends on the time must use this. */
  protected getCurrentState(): ControllerState {
    // If the system clock is set back, the controller's clock continues from where it was.
    this.clockOffsetMs = Math.max(this.clockOffsetMs, this.state.currentTimeMs - Date.now());
    advanceSimulation(this.state, Date.now() + this.clockOffsetMs);
    return this.state;
  }

  private setReadingOverride(key: ParameterKey, readingOverride?: ReadingOverride): void {
    const controlLoop = this.getCurrentState().controlLoops[key];
    controlLoop.readingOverride = readingOverride;
    recordReading(this.state, controlLoop);
  }
}
