import type { ApiClient } from '../../api/ApiClient';
import { fetchVesselSelection, putVesselSelection } from '../../api/vesselApi';
import { formatLabels } from '../../domain/parameters/parameterFormat';
import { findVessel, type Vessel } from '../../domain/settings/vessel';
import { Resource } from '../loading/Resource';
import type { WriteOperation } from '../writes/WriteOperation';
import type { ControllerPoller } from './ControllerPoller';
import type { ParameterStore } from './ParameterStore';

export class VesselStore {
  readonly selection = new Resource(() => fetchVesselSelection(this.client));

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
    private readonly parameterStore: ParameterStore,
  ) {}

  /** Undefined until `selection` has loaded, and for a vessel that the app does not know. */
  get currentVessel(): Vessel | undefined {
    return findVessel(this.selection.value?.currentVesselId);
  }

  createSelectOperation(vessel: Vessel, { stopLoops }: { stopLoops: boolean }): WriteOperation {
    return {
      action: 'changeVessel',
      setting: 'Culture vessel',
      valueText: vessel.label,
      value: vessel.id,
      sendRequests: (client) => putVesselSelection(client, vessel.id, stopLoops),
      refreshState: () =>
        Promise.all([this.selection.requireCurrentValue(), this.poller.refreshRoute('parameters')]),
      getBasis: () => [this.selection.value, formatLabels(this.parameterStore.runningParameters)],
      isApplied: () => this.currentVessel === vessel,
    };
  }
}
