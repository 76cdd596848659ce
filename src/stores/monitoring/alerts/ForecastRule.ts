import { FORECAST_WARNING_MS } from '../../../domain/feed/forecast';
import { HOUR_MS } from '../../../domain/time';
import type { Forecast } from '../ForecastStore';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';

/** Keeps a forecast near the limit from notifying repeatedly. */
const HYSTERESIS_MS = HOUR_MS;

/** Notifies once when a bottle will be empty, or the vessel full, within the warning period. */
export class ForecastRule implements AlertRule {
  /** The text stays as it was, because an update would restore a dismissed notification. */
  private readonly alertsBySubject = new Map<Forecast['subject'], Alert>();

  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(): Alert[] {
    const { controller, forecastStore } = this.state;
    for (const subject of this.alertsBySubject.keys()) {
      if (
        !forecastStore.forecasts.some(
          (forecast) =>
            forecast.subject === subject &&
            forecast.remainingMs <= FORECAST_WARNING_MS + HYSTERESIS_MS,
        )
      ) {
        this.alertsBySubject.delete(subject);
      }
    }
    for (const { subject } of forecastStore.dueForecasts) {
      if (!this.alertsBySubject.has(subject)) {
        this.alertsBySubject.set(subject, {
          id: `forecast/${subject}`,
          category: 'status',
          title: `${controller.name}: ${subject === 'vessel' ? 'the vessel is filling up' : 'a feed bottle is running out'}`,
          body: `${forecastStore.formatForecastTitle(subject)}.`,
          chimeCount: 1,
          isUrgent: false,
        });
      }
    }
    return [...this.alertsBySubject.values()];
  }
}
