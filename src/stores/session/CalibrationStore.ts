import type { ApiClient } from '../../api/ApiClient';
import { fetchProbeState, putCalibration } from '../../api/calibrationApi';
import type { ProbeKey } from '../../domain/calibration/calibration';
import { ResourceMap } from '../loading/ResourceMap';
import type { ConnectionStore } from './ConnectionStore';
import type { ControllerClock } from './ControllerClock';
import { WizardStore } from './WizardStore';

export class CalibrationStore {
  readonly probes = new ResourceMap((probeKey: ProbeKey) => fetchProbeState(this.client, probeKey));

  constructor(
    private readonly client: ApiClient,
    private readonly connectionStore: ConnectionStore,
    private readonly controllerClock: ControllerClock,
    private readonly userName: string,
  ) {}

  async cancelCalibration(probeKey: ProbeKey): Promise<void> {
    this.probes
      .getResource(probeKey)
      .setValue(await putCalibration(this.client, probeKey, { status: 'cancelled' }));
  }

  createWizardStore(probeKey: ProbeKey): WizardStore {
    const { client, connectionStore, controllerClock, userName } = this;
    return new WizardStore(probeKey, this.probes.getResource(probeKey), {
      client,
      connectionStore,
      controllerClock,
      userName,
      cancelCalibration: () => this.cancelCalibration(probeKey),
    });
  }
}
