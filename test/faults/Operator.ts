import { when } from 'mobx';

import type { Controller } from '../../src/domain/connection/controller';
import type { Pump } from '../../src/domain/parameters/parameter';
import type { AuthenticationStore } from '../../src/stores/app/AuthenticationStore';
import type { SessionStores } from '../../src/stores/session/createSessionStores';
import type { Write } from '../../src/stores/writes/Write';
import type { WriteOperation } from '../../src/stores/writes/WriteOperation';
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
  readonly writes: Write[] = [];
  /** The session in which a calibration was last started and left. */
  calibrationSession: SessionStores | null = null;
  private createLastOperation: ((stores: SessionStores) => WriteOperation) | null = null;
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

  /** Advances the time until the controller has responded or the request has failed. */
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

  changeSetpoint(setpoint: number) {
    const startIndex = this.monitor.reportedSetpoints.length;
    const write = this.confirmOperation(({ parameterStore, parameterWriteStore }) =>
      parameterWriteStore.createChangeOperation(parameterStore.findParameter('temp')!, {
        field: 'setpoint',
        value: setpoint,
      }),
    );
    when(
      () => write?.status === 'applied',
      () =>
        this.confirmations.push({
          setpoint,
          reportedSetpoints: this.monitor.reportedSetpoints.slice(startIndex),
        }),
    );
  }

  /** Each dose has a unique duration, which identifies it in the controller's event log. */
  startDose() {
    this.doseCount += 1;
    const durationSec = this.doseCount;
    this.confirmOperation(({ feedStore, parameterStore }) =>
      feedStore.createDoseOperation(
        parameterStore.findParameter('substrateB') as Pump,
        durationSec,
        `${durationSec} s`,
      ),
    );
  }

  addNote() {
    this.noteCount += 1;
    const text = `Note ${this.noteCount}`;
    this.confirmOperation(({ runRecordStore }) =>
      runRecordStore.createNoteOperation(text, CREDENTIALS.userName),
    );
  }

  acknowledgeAlarm() {
    const alarm = this.stores?.alarmStore.unacknowledgedGroups[0]?.leadAlarm;
    if (alarm) {
      this.confirmOperation(({ alarmStore }) =>
        alarmStore.createAcknowledgeOperation(alarm, alarm.type),
      );
    }
  }

  async changeAlarmLimit() {
    const limitStore = this.stores?.alarmLimitStore;
    await limitStore?.limits.loadValue();
    const limit = limitStore?.findLimit('stirrer');
    if (limit) {
      this.confirmOperation(({ parameterStore }) =>
        limitStore!.createSaveOperation(parameterStore.findParameter('stirrer')!, limit, {
          ...limit,
          low: limit.low + 1,
        }),
      );
    }
  }

  async startAndLeaveCalibration() {
    const { stores } = this;
    if (stores?.connectionStore.isLive) {
      this.calibrationSession = stores;
      const wizardStore = stores.calibrationStore.createWizardStore('level');
      await wizardStore.startStep(0).finally(wizardStore.startUpdates());
    }
  }

  confirmAgain() {
    const status = this.writes.at(-1)?.status;
    if (this.createLastOperation && (status === 'unknown' || status === 'notApplied')) {
      this.confirmOperation(this.createLastOperation);
    }
  }

  private confirmOperation(createOperation: (stores: SessionStores) => WriteOperation) {
    const { stores } = this;
    if (!stores?.connectionStore.isLive) {
      return null;
    }
    const operation = createOperation(stores);
    const write = stores.prepareWrite(operation);
    void write.sendOperation(operation);
    this.writes.push(write);
    this.createLastOperation = createOperation;
    return write;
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
