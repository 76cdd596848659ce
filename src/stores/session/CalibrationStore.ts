import { fetchProbeState, putCalibration } from '../../api/calibrationApi';
import type { ProbeKey } from '../../domain/calibration/calibration';
import { ResourceMap } from '../loading/ResourceMap';
import { type CalibrationDependencies, WizardStore } from './WizardStore';

export class CalibrationStore {
  readonly probes = new ResourceMap((probeKey: ProbeKey) =>
    fetchProbeState(this.dependencies.client, probeKey),
  );

  constructor(private readonly dependencies: CalibrationDependencies) {}

  async cancelCalibration(probeKey: ProbeKey): Promise<void> {
    this.probes
      .getResource(probeKey)
      .setValue(await putCalibration(this.dependencies.client, probeKey, { status: 'cancelled' }));
  }

  createWizardStore(probeKey: ProbeKey): WizardStore {
    return new WizardStore(probeKey, this.probes.getResource(probeKey), {
      ...this.dependencies,
      cancelCalibration: () => this.cancelCalibration(probeKey),
    });
  }
}
