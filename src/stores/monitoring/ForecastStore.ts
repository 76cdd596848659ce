import { sum } from 'd3-array';
import { compareShallow, makeAutoObservable, reaction } from 'mobx';

import {
  calculateDeliveryMs,
  calculateTimeUntilFullMs,
  type FillPlan,
  FORECAST_WARNING_MS,
  formatForecastTime,
  getOverfillWarning,
  type PumpPlan,
} from '../../domain/feed/forecast';
import { isPump, type PumpKey } from '../../domain/parameters/parameter';
import { estimateControllerTimeMs } from '../../domain/parameters/parameterState';
import { getDefaultStartVolumeMl } from '../../domain/run/runForm';
import { getCapacityMl } from '../../domain/settings/vessel';
import { MINUTE_MS } from '../../domain/time';
import type { Resource } from '../loading/Resource';
import type { MonitoringStores } from './createMonitoringStores';

/** A feed bottle that will be empty, or the vessel that will be full. */
export interface Forecast {
  subject: PumpKey | 'vessel';
  remainingMs: number;
}

type ForecastDependencies = Pick<
  MonitoringStores,
  'accountStore' | 'controllerClock' | 'feedStore' | 'parameterStore' | 'runStore' | 'vesselStore'
>;

/** When the feed bottles will be empty and the vessel full. */
export class ForecastStore {
  constructor(private readonly dependencies: ForecastDependencies) {
    makeAutoObservable(this, {}, { deep: false });
  }

  /** The start volume plus the feeds minus the samples. Null without a run or a known vessel. */
  get fillPlan(): FillPlan | null {
    const {
      runStore: { run },
      vesselStore: { currentVessel },
    } = this.dependencies;
    if (!currentVessel || run?.state !== 'running' || run.startVolumeMl === undefined) {
      return null;
    }
    const { pumpPlans } = this;
    return {
      volumeMl: Math.max(
        0,
        run.startVolumeMl +
          sum(pumpPlans, ({ pump }) => pump.totalVolumeMl) -
          (run.sampledVolumeMl ?? 0),
      ),
      capacityMl: getCapacityMl(currentVessel),
      pumpPlans,
    };
  }

  get forecasts(): Forecast[] {
    const bottleForecasts = this.pumpPlans.map((plan) => {
      const { key, bottleVolumeMl = null } = plan.pump;
      return {
        subject: key,
        remainingMs: bottleVolumeMl === null ? null : calculateDeliveryMs([plan], bottleVolumeMl),
      };
    });
    const vesselForecast = {
      subject: 'vessel' as const,
      remainingMs: this.fillPlan && calculateTimeUntilFullMs(this.fillPlan),
    };
    return [...bottleForecasts, vesselForecast].flatMap(({ subject, remainingMs }) =>
      remainingMs === null ? [] : { subject, remainingMs },
    );
  }

  get dueForecasts(): Forecast[] {
    return this.forecasts.filter(({ remainingMs }) => remainingMs <= FORECAST_WARNING_MS);
  }

  private get pumpPlans(): PumpPlan[] {
    const { feedStore, parameterStore } = this.dependencies;
    return parameterStore.parameters.filter(isPump).map((pump) => ({
      pump,
      // A profile that cannot be loaded is assumed to hold its present rate.
      steps: feedStore.profiles.getResource(pump.key).value?.steps ?? [
        { atMinute: 0, ratePercent: pump.output },
      ],
    }));
  }

  /** Empty after the session, because the monitor token cannot read them. */
  private get resources(): Resource<unknown>[] {
    const { accountStore, feedStore, runStore, vesselStore } = this.dependencies;
    const profiles = this.pumpPlans
      .filter(({ pump }) => pump.mode === 'profile')
      .map(({ pump }) => feedStore.profiles.getResource(pump.key));
    return accountStore.endReason === null && runStore.run?.startVolumeMl !== undefined
      ? [vesselStore.selection, ...profiles]
      : [];
  }

  /** Keeps the vessel and the running profiles loaded until `signal` aborts. */
  startUpdates(signal: AbortSignal): void {
    const { controllerClock, runStore } = this.dependencies;
    reaction(
      () => [
        runStore.settingsVersion,
        ...this.resources,
        // More frequent retries would keep an overloaded controller from recovering.
        this.resources.some(({ error }) => error !== null) &&
          Math.floor(controllerClock.timeMs / MINUTE_MS),
      ],
      () => this.resources.forEach((resource) => void resource.refreshValue()),
      { signal, equals: compareShallow },
    );
  }

  /** Formats as "Empty at about 04:10", or returns undefined without a forecast. */
  formatForecast(subject: Forecast['subject']): string | undefined {
    const forecast = this.forecasts.find((candidate) => candidate.subject === subject);
    return (
      forecast &&
      `${subject === 'vessel' ? 'Full' : 'Empty'} ${formatForecastTime(forecast.remainingMs, estimateControllerTimeMs(this.dependencies.parameterStore.parameters))}`
    );
  }

  /** Formats as "Substrate A bottle: Empty at about 04:10". */
  formatForecastTitle(subject: Forecast['subject']): string {
    const label =
      subject === 'vessel'
        ? 'Vessel'
        : `${this.dependencies.parameterStore.getLabel(subject)} bottle`;
    return `${label}: ${this.formatForecast(subject) ?? ''}`;
  }

  /** For one pump's new plan, and an additional `doseMl`. Before a run, assumes the usual start volume. */
  getOverfillWarning(newPumpPlan: PumpPlan, doseMl = 0): string | null {
    const vessel = this.dependencies.vesselStore.currentVessel;
    if (!vessel) {
      return null;
    }
    const oldPlan = this.fillPlan ?? {
      volumeMl: getDefaultStartVolumeMl(vessel),
      capacityMl: getCapacityMl(vessel),
      pumpPlans: this.pumpPlans,
    };
    const pumpPlans = oldPlan.pumpPlans.map((plan) =>
      plan.pump.key === newPumpPlan.pump.key ? newPumpPlan : plan,
    );
    return getOverfillWarning(oldPlan, {
      ...oldPlan,
      volumeMl: oldPlan.volumeMl + doseMl,
      pumpPlans,
    });
  }
}
