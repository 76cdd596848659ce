import type { ApiClient } from '../../api/ApiClient';
import { deleteDose, postDose } from '../../api/dosesApi';
import { fetchFeedProfile, putFeedProfile } from '../../api/feedProfilesApi';
import { isDoseApplied } from '../../domain/feed/dose';
import type { FeedStep } from '../../domain/feed/feedProfile';
import { formatStepCount } from '../../domain/feed/feedProfileFormat';
import type { Parameter, Pump, PumpKey } from '../../domain/parameters/parameter';
import { isPumpDosing } from '../../domain/parameters/parameterState';
import { ResourceMap } from '../loading/ResourceMap';
import { readBackFromResource, type WriteOperation } from '../writes/WriteOperation';
import type { ControllerPoller } from './ControllerPoller';
import type { ParameterStore } from './ParameterStore';

/** The substrate pumps' profiles and doses. */
export class FeedStore {
  readonly profiles = new ResourceMap((key: PumpKey) => fetchFeedProfile(this.client, key));

  constructor(
    private readonly client: ApiClient,
    private readonly poller: ControllerPoller,
    private readonly parameterStore: ParameterStore,
  ) {}

  createProfileOperation(pump: Pump, steps: FeedStep[]): WriteOperation {
    const profile = { pumpKey: pump.key, steps };
    return {
      action: 'changeFeed',
      setting: `${pump.label} feed profile`,
      valueText: formatStepCount(steps.length),
      value: steps,
      sendRequests: (client) => putFeedProfile(client, profile),
      ...readBackFromResource(this.profiles.getResource(pump.key), profile),
    };
  }

  createDoseOperation(pump: Pump, durationSec: number, valueText: string): WriteOperation {
    return {
      action: 'changeFeed',
      setting: `${pump.label} dose`,
      valueText,
      value: durationSec,
      isAddition: true,
      sendRequests: (client) => postDose(client, pump.key, durationSec),
      refreshState: () => this.poller.refreshRoute('parameters'),
      getBasis: () => [
        this.getReported(pump).lastDose?.startedAt,
        this.getReported(pump).maxFlowMlPerHour,
      ],
      isApplied: () =>
        isDoseApplied(durationSec, pump.lastDose, this.getReported(pump).lastDose ?? null),
    };
  }

  createStopOperation(pump: Pump): WriteOperation {
    let isAccepted = false;
    return {
      action: 'changeFeed',
      setting: `${pump.label} pump`,
      valueText: 'Stop',
      value: pump.lastDose?.startedAt,
      isStop: true,
      sendRequests: async (client) => {
        await deleteDose(client, pump.key);
        isAccepted = true;
      },
      refreshState: () => this.poller.refreshRoute('parameters'),
      // A dose that ran to its planned end was not stopped by a lost request.
      isApplied: () =>
        !isPumpDosing(this.getReported(pump)) &&
        (isAccepted || this.getReported(pump).lastDose?.endsAt !== pump.lastDose?.endsAt),
    };
  }

  private getReported(pump: Pump): Parameter {
    return this.parameterStore.findParameter(pump.key) ?? pump;
  }
}
