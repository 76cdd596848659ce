import { makeAutoObservable, runInAction } from 'mobx';
import * as v from 'valibot';

import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import {
  type Parameter,
  PARAMETER_KEYS,
  type ParameterKey,
} from '../../domain/parameters/parameter';
import { isLimitMoveDue, isLimitMovePending, type LimitMove } from '../../domain/setup/limitMove';
import type { PreparedRun } from '../../domain/setup/runSetup';
import type { SavedControllerStore } from '../app/SavedControllerStore';
import { PENDING_SETUP_KEY_PREFIX } from '../app/storageKeys';
import type { StorageStore } from '../app/StorageStore';
import type { MonitoringStores } from '../monitoring/createMonitoringStores';
import type { AlarmLimitStore } from './AlarmLimitStore';

const keySchema = v.picklist(PARAMETER_KEYS);

const pendingSetupSchema = v.object({
  preparation: v.optional(
    v.object({
      run: v.object({
        name: v.string(),
        vesselId: v.string(),
        startVolumeMl: v.number(),
        loopKeys: v.array(keySchema),
      }),
      previousRunId: v.optional(v.string()),
    }),
  ),
  limitMoves: v.array(
    v.object({
      key: keySchema,
      side: v.picklist(['low', 'high']),
      oldLimit: v.number(),
      newLimit: v.number(),
      setpoint: v.number(),
    }),
  ),
});

type PendingSetup = v.InferOutput<typeof pendingSetupSchema>;

interface PendingSetupDependencies extends Pick<
  MonitoringStores,
  'controller' | 'parameterStore' | 'runStore' | 'vesselStore'
> {
  alarmLimitStore: AlarmLimitStore;
  savedControllerStore: SavedControllerStore;
  storageStore: StorageStore;
}

/** Steps that the app will offer later. They are stored, because that can be hours later. */
export class PendingSetupStore {
  private pendingSetup: PendingSetup = { limitMoves: [] };

  constructor(private readonly dependencies: PendingSetupDependencies) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** Undefined once a run has started or the vessel has changed. */
  get preparedRun(): PreparedRun | undefined {
    const { runStore, vesselStore } = this.dependencies;
    const { run, previousRunId } = this.pendingSetup.preparation ?? {};
    return previousRunId === runStore.run?.id &&
      run?.vesselId === vesselStore.selection.value?.currentVesselId
      ? run
      : undefined;
  }

  /** The first pending move whose value has arrived at the new setpoint. */
  get dueLimitMove(): LimitMove | undefined {
    const { alarmLimitStore, parameterStore } = this.dependencies;
    return this.pendingSetup.limitMoves.find((move) => {
      const parameter = parameterStore.findParameter(move.key);
      const limit = alarmLimitStore.findLimit(move.key);
      return (
        parameter &&
        limit &&
        isLimitMovePending(move, parameter, limit) &&
        isLimitMoveDue(move, parameter, limit)
      );
    });
  }

  get hasLimitMoves(): boolean {
    return this.pendingSetup.limitMoves.length > 0;
  }

  private get storageKey(): string {
    return PENDING_SETUP_KEY_PREFIX + this.dependencies.controller.id;
  }

  async loadPendingSetup(): Promise<void> {
    const pendingSetup = await this.dependencies.storageStore.readEntry(
      this.storageKey,
      pendingSetupSchema,
    );
    runInAction(() => {
      this.pendingSetup = pendingSetup ?? this.pendingSetup;
    });
  }

  listPendingMoves(parameter: Parameter, limit: AlarmLimit): LimitMove[] {
    return this.pendingSetup.limitMoves.filter((move) =>
      isLimitMovePending(move, parameter, limit),
    );
  }

  setPreparedRun(run: PreparedRun): void {
    this.saveChanges({ preparation: { run, previousRunId: this.dependencies.runStore.run?.id } });
  }

  setLimitMoves(key: ParameterKey, moves: readonly LimitMove[]): void {
    this.saveChanges({
      limitMoves: [...this.pendingSetup.limitMoves.filter((move) => move.key !== key), ...moves],
    });
  }

  removeLimitMove(move: LimitMove): void {
    this.saveChanges({
      limitMoves: this.pendingSetup.limitMoves.filter((other) => other !== move),
    });
  }

  private saveChanges(changes: Partial<PendingSetup>): void {
    const { controller, savedControllerStore, storageStore } = this.dependencies;
    this.pendingSetup = { ...this.pendingSetup, ...changes };
    if (savedControllerStore.isSaved(controller.id)) {
      void storageStore.writeEntry(this.storageKey, this.pendingSetup);
    }
  }
}
