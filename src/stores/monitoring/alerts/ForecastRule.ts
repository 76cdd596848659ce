import { FORECAST_WARNING_MS } from '../../../domain/feed/forecast';
import { MINUTE_MS } from '../../../domain/time';
import type { Forecast } from '../ForecastStore';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

/** A forecast that moves by less is still the one that the user was or will be notified of. */
const MIN_SHIFT_MS = 30 * MINUTE_MS;

interface PlannedAlert {
  /** When the bottle will be empty or the vessel full, on the monotonic clock. */
  endsAtMs: number;
  body: string;
  chimeCount: number;
}

/** Schedules one notification for each forecast, so that it also appears while the app is suspended. */
export class ForecastRule implements AlertRule {
  private readonly plansBySubject = new Map<Forecast['subject'], PlannedAlert>();

  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(timeMs: number): Alert[] {
    this.updatePlans(timeMs);
    return [...this.plansBySubject].map(([subject, { endsAtMs, body, chimeCount }]) => ({
      id: `forecast/${subject}`,
      category: 'status',
      title: `${this.state.controller.name}: ${subject === 'vessel' ? 'the vessel is filling up' : 'a feed bottle is running out'}`,
      body,
      chimeCount,
      isUrgent: false,
      delayMs: Math.max(0, endsAtMs - FORECAST_WARNING_MS - timeMs),
    }));
  }

  private updatePlans(timeMs: number): void {
    const { forecastStore, parameterStore } = this.state;
    const { forecasts } = forecastStore;
    for (const [subject, { endsAtMs }] of this.plansBySubject) {
      // A plan that has notified outlasts a short pause of the pump, so that it does not notify again.
      const isPaused =
        parameterStore.isProcessActive &&
        timeMs < endsAtMs &&
        endsAtMs - timeMs <= FORECAST_WARNING_MS;
      if (!isPaused && !forecasts.some((forecast) => forecast.subject === subject)) {
        this.plansBySubject.delete(subject);
      }
    }
    for (const { subject, remainingMs } of forecasts) {
      const plan = this.plansBySubject.get(subject);
      const endsAtMs = timeMs + remainingMs;
      if (!plan || Math.abs(endsAtMs - Math.max(timeMs, plan.endsAtMs)) >= MIN_SHIFT_MS) {
        this.plansBySubject.set(subject, {
          endsAtMs,
          body: `${forecastStore.formatForecastTitle(subject)}.`,
          chimeCount: (plan?.chimeCount ?? 0) + 1,
        });
      }
    }
  }
}
