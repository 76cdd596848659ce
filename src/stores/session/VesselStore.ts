import type { ApiClient } from '../../api/ApiClient';
import { fetchVesselSelection, putVesselSelection } from '../../api/vesselApi';
import { type Vessel, VESSELS } from '../../domain/settings/vessel';
import { Resource } from '../loading/Resource';
import type { ControllerPoller } from '../monitoring/ControllerPoller';

export class VesselStore {
  readonly selection = new Resource(() => fetchVesselSelection(this.client));

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
  ) {}

  /** Undefined until `selection` has loaded, and for a vessel that the app does not know. */
  get currentVessel(): Vessel | undefined {
    return VESSELS.find(({ id }) => id === this.selection.value?.currentVesselId);
  }

  /** Resolves after a poll, so that setpoints are validated against the new ranges at once. */
  async selectVessel(vessel: Vessel, { stopLoops }: { stopLoops: boolean }): Promise<void> {
    const selection = await putVesselSelection(this.client, vessel.id, stopLoops);
    await this.poller.pollRoute('parameters');
    this.selection.setValue(selection);
  }
}
