import { fetchProbeState, putCalibration } from '../../api/calibrationApi';
import type { CalibrationResult, ProbeKey } from '../../domain/calibration/calibration';
import { summarizeCalibration } from '../../domain/calibration/calibrationFormat';
import type { ControlMode, Parameter } from '../../domain/parameters/parameter';
import { isEqualAsFloat32 } from '../../domain/quantity';
import { SECOND_MS } from '../../domain/time';
import { waitForDelay } from '../../services/waitForDelay';
import { ResourceMap } from '../loading/ResourceMap';
import type { ConnectionStore } from '../monitoring/ConnectionStore';
import type { ControllerPoller } from '../monitoring/ControllerPoller';
import type { ParameterStore } from '../monitoring/ParameterStore';
import type { ParameterWriteStore } from '../monitoring/ParameterWriteStore';
import type { WriteOperation } from '../writes/WriteOperation';
import { type WizardDependencies, WizardStore } from './WizardStore';

const CANCEL_RETRY_DELAY_MS = 2 * SECOND_MS;

interface CalibrationDependencies extends Omit<WizardDependencies, 'onStart' | 'onAbandon'> {
  connectionStore: ConnectionStore;
  parameterStore: ParameterStore;
  parameterWriteStore: ParameterWriteStore;
  poller: ControllerPoller;
  /** Aborts when the session ends. */
  signal: AbortSignal;
}

export class CalibrationStore {
  readonly probes = new ResourceMap((probeKey: ProbeKey) =>
    fetchProbeState(this.dependencies.client, probeKey),
  );
  /** Probes whose wizard was left, and whose calibration the controller may still hold. */
  private readonly abandonedKeys = new Set<ProbeKey>();

  constructor(private readonly dependencies: CalibrationDependencies) {}

  createWizardStore(probeKey: ProbeKey): WizardStore {
    return new WizardStore(probeKey, this.probes.getResource(probeKey), {
      ...this.dependencies,
      onStart: () => this.abandonedKeys.delete(probeKey),
      onAbandon: () => void this.cancelWhenConnected(probeKey),
    });
  }

  createCancelOperation(probeKey: ProbeKey, ownerName: string): WriteOperation {
    const { parameterStore, poller, userName } = this.dependencies;
    const probe = this.probes.getResource(probeKey);
    return {
      action: ownerName === userName ? 'calibrate' : 'endOtherUsersCalibration',
      setting: `${parameterStore.getLabel(probeKey)} calibration in progress`,
      valueText: 'End',
      value: ownerName,
      sendRequests: (client) => putCalibration(client, probeKey, { status: 'cancelled' }),
      refreshState: () =>
        Promise.all([probe.requireCurrentValue(), poller.refreshRoute('parameters')]),
      isApplied: () => probe.value?.calibratingUserName !== ownerName,
    };
  }

  createSaveOperation(probeKey: ProbeKey, result: CalibrationResult): WriteOperation {
    const probe = this.probes.getResource(probeKey);
    const previousPerformedAt = probe.value?.saved?.performedAt;
    return {
      action: 'calibrate',
      setting: `${this.dependencies.parameterStore.getLabel(probeKey)} calibration`,
      valueText: summarizeCalibration(result),
      value: result,
      sendRequests: (client) => putCalibration(client, probeKey, { status: 'saved', ...result }),
      refreshState: () => probe.requireCurrentValue(),
      getBasis: () => probe.value?.saved,
      isApplied: () => {
        const saved = probe.value?.saved;
        return (
          saved?.performedAt !== previousPerformedAt &&
          isEqualAsFloat32([result.slope, result.zero], [saved?.slope, saved?.zero])
        );
      },
    };
  }

  /** Ends the user's calibration of `probeKey`, which blocks a mode change, and then sets `mode`. */
  createRestoreOperation(
    probeKey: ProbeKey,
    parameter: Parameter,
    mode: ControlMode,
  ): WriteOperation {
    const operation = this.dependencies.parameterWriteStore.createChangeOperation(parameter, {
      field: 'mode',
      value: mode,
    });
    return {
      ...operation,
      sendRequests: async (client) => {
        await this.cancelOwnCalibration(probeKey);
        await operation.sendRequests(client);
      },
    };
  }

  private async cancelWhenConnected(probeKey: ProbeKey): Promise<void> {
    const { connectionStore, timers, signal } = this.dependencies;
    this.abandonedKeys.add(probeKey);
    while (this.abandonedKeys.has(probeKey) && !signal.aborted) {
      const isCancelled =
        connectionStore.status !== 'lost' &&
        (await this.cancelOwnCalibration(probeKey).then(
          () => true,
          () => false,
        ));
      if (isCancelled) {
        this.abandonedKeys.delete(probeKey);
      } else {
        await waitForDelay(timers, CANCEL_RETRY_DELAY_MS, signal);
      }
    }
  }

  /** Checks the owner first, because an administrator's cancel would end anyone's calibration. */
  private async cancelOwnCalibration(probeKey: ProbeKey): Promise<void> {
    const { client, userName } = this.dependencies;
    const probe = this.probes.getResource(probeKey);
    await probe.requireCurrentValue();
    if (probe.value?.calibratingUserName === userName) {
      probe.setValue(await putCalibration(client, probeKey, { status: 'cancelled' }));
    }
  }
}
