import type { Controller } from '../../src/domain/connection/controller';
import type { AuthenticationStore } from '../../src/stores/app/AuthenticationStore';
import type { TrafficMonitor } from './TrafficMonitor';

export const CREDENTIALS = { userName: 'operator', password: 'operator123' };

interface Confirmation {
  setpoint: number;
  /** What polls delivered between Confirm and the confirmation. */
  reportedSetpoints: number[];
}

/** Calls the stores as the screens do. An action that no screen would offer has no effect. */
export class Operator {
  readonly confirmations: Confirmation[] = [];
  private doseCount = 0;
  private noteCount = 0;

  constructor(
    private readonly authenticationStore: AuthenticationStore,
    private readonly controller: Controller,
    private readonly monitor: TrafficMonitor,
  ) {}

  private get stores() {
    return this.authenticationStore.sessionStores;
  }

  /** Advances the time until the controller has answered or the request has failed. */
  async signIn() {
    if (!this.stores) {
      await runTimersUntilSettled(
        this.authenticationStore.signIn(this.controller, CREDENTIALS, () => false),
      );
    }
  }

  /** Advances the time until the request that revokes the token has ended. */
  async signOut() {
    await runTimersUntilSettled(this.authenticationStore.signOut(this.controller));
  }

  async renewSession() {
    await this.stores?.accountStore.renewSession(CREDENTIALS.password);
  }

  async changeSetpoint(setpoint: number) {
    const writeStore = this.stores?.parameterWriteStore;
    if (!writeStore || writeStore.hasPendingWrite) {
      return;
    }
    const startIndex = this.monitor.reportedSetpoints.length;
    await writeStore.sendChange('temp', { field: 'setpoint', value: setpoint });
    if (await writeStore.waitForEcho('temp')) {
      const reportedSetpoints = this.monitor.reportedSetpoints.slice(startIndex);
      this.confirmations.push({ setpoint, reportedSetpoints });
    }
  }

  /** Each dose has a unique duration, which identifies it in the controller's event log. */
  async startDose() {
    this.doseCount += 1;
    await this.stores?.feedStore.startDose('substrateB', this.doseCount);
  }

  async addNote() {
    this.noteCount += 1;
    await this.stores?.eventLogStore.addNote(`Note ${this.noteCount}`);
  }

  async acknowledgeAlarm() {
    const alarm = this.stores?.alarmStore.unacknowledgedAlarms[0];
    if (alarm) {
      await this.stores?.alarmStore.acknowledgeAlarm(alarm);
    }
  }
}

async function runTimersUntilSettled(promise: Promise<void>) {
  let isSettled = false;
  void Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await jest.advanceTimersByTimeAsync(0);
  while (!isSettled) {
    await jest.advanceTimersByTimeAsync(250);
  }
  await promise;
}
