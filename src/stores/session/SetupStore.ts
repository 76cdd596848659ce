import { putSetup } from '../../api/setupApi';
import type { FeedProfile } from '../../domain/feed/feedProfile';
import { isPumpKey } from '../../domain/parameters/parameter';
import {
  isSetupApplied,
  selectReplacedState,
  type SetupChange,
  type SetupState,
} from '../../domain/setup/setupChange';
import { SECOND_MS } from '../../domain/time';
import type { MonotonicClock } from '../app/MonotonicClock';
import type { Resource } from '../loading/Resource';
import type { MonitoringStores } from '../monitoring/createMonitoringStores';
import type { WriteOperation } from '../writes/WriteOperation';
import type { AlarmLimitStore } from './AlarmLimitStore';

interface SetupDependencies extends Pick<
  MonitoringStores,
  'feedStore' | 'parameterStore' | 'poller'
> {
  alarmLimitStore: AlarmLimitStore;
  monotonicClock: MonotonicClock;
}

/** Changes of several settings in one write. */
export class SetupStore {
  constructor(private readonly dependencies: SetupDependencies) {}

  /** The sources of `state` that polls do not update. */
  get resources(): Resource<unknown>[] {
    return [this.dependencies.alarmLimitStore.limits, ...this.profiles];
  }

  get state(): SetupState {
    const { alarmLimitStore, parameterStore } = this.dependencies;
    return {
      parameters: parameterStore.parameters,
      alarmLimits: alarmLimitStore.limits.value ?? [],
      feedProfiles: this.profiles.flatMap(({ value }) => value ?? []),
    };
  }

  private get profiles(): Resource<FeedProfile>[] {
    const { feedStore, parameterStore } = this.dependencies;
    return parameterStore.keys.filter(isPumpKey).map((key) => feedStore.profiles.getResource(key));
  }

  createOperation(
    change: SetupChange,
    description: Pick<WriteOperation, 'setting' | 'valueText' | 'isStop' | 'parameterChange'>,
  ): WriteOperation {
    const { alarmLimitStore, monotonicClock, poller } = this.dependencies;
    const resources = [
      ...(change.alarmLimits ? [alarmLimitStore.limits] : []),
      ...(change.feedProfiles ? this.profiles : []),
    ];
    const createdAtMs = monotonicClock.getTimeMs();
    return {
      ...description,
      action: 'changeParameter',
      value: change,
      sendRequests: (client) => putSetup(client, change),
      refreshState: () =>
        Promise.all([
          poller.refreshRoute('parameters'),
          ...resources.map((resource) => resource.requireCurrentValue()),
        ]),
      getBasis: () => selectReplacedState(change, this.state),
      isApplied: () =>
        isSetupApplied(
          change,
          this.state,
          1 + (monotonicClock.getTimeMs() - createdAtMs) / SECOND_MS,
        ),
    };
  }
}
