import type { Controller } from '../../../domain/connection/controller';
import { SECOND_MS } from '../../../domain/time';
import type { DeviceStore } from '../../app/DeviceStore';
import type { Write } from '../../writes/Write';
import type { WriteStore } from '../../writes/WriteStore';
import type { Alert, AlertRule } from './Alert';

/** Longer than a write can stay pending while the app runs. */
const SUSPENDED_WRITE_DELAY_MS = 20 * SECOND_MS;

/** Notifies of a failed change once the user has left the app, and rings for a failed stop. */
export class WriteFailureRule implements AlertRule {
  private readonly notificationIds = new WeakMap<Write, string>();
  private readonly silencedWrites = new WeakSet<Write>();
  private notificationCount = 0;

  constructor(
    private readonly controller: Controller,
    private readonly stores: { deviceStore: DeviceStore; writeStore: WriteStore },
  ) {}

  private get openWrites(): Write[] {
    return this.stores.writeStore.visibleWrites.filter(
      ({ context, status }) => context.controller === this.controller && status !== 'applied',
    );
  }

  evaluateAlerts(): Alert[] {
    return this.openWrites.flatMap((write) => this.evaluateWrite(write) ?? []);
  }

  silenceAlerts(): void {
    this.openWrites.forEach((write) => this.silencedWrites.add(write));
  }

  private evaluateWrite(write: Write): Alert | null {
    const {
      operation: { isStop = false },
      status,
      message,
    } = write;
    if (status === 'pending') {
      this.silencedWrites.delete(write);
    }
    const isFailedStop = isStop && (status === 'unknown' || status === 'notApplied');
    if (
      !this.notificationIds.has(write) &&
      (isFailedStop || !this.stores.deviceStore.isForeground)
    ) {
      this.notificationCount += 1;
      this.notificationIds.set(write, `write/${this.notificationCount}`);
    }
    const id = this.notificationIds.get(write);
    if (id === undefined) {
      return null;
    }
    return {
      id,
      category: 'status',
      title: `${this.controller.name}, ${write.operation.setting}: ${message.title}`,
      body: message.detail,
      chimeCount: 1,
      isUrgent: isStop && !this.silencedWrites.has(write),
      // iOS may suspend the app before the outcome is known.
      delayMs: status === 'pending' ? SUSPENDED_WRITE_DELAY_MS : undefined,
    };
  }
}
