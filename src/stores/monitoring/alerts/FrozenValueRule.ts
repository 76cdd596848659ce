import { formatLabels } from '../../../domain/parameters/parameterFormat';
import type { Alert, AlertRule } from './Alert';
import type { MonitoredState } from './MonitoredState';
import { MONITORING_TIMEOUT_MS } from './MonitoringLossRule';

/** Reports values that froze while others stayed fresh, which is no loss of all monitoring. */
export class FrozenValueRule implements AlertRule {
  constructor(private readonly state: MonitoredState) {}

  evaluateAlerts(): Alert[] {
    const { controller, controllerClock, parameterStore } = this.state;
    const parameters = parameterStore.frozenParameters.filter(
      ({ updatedAt }) =>
        Math.abs(controllerClock.timeMs - Date.parse(updatedAt)) >= MONITORING_TIMEOUT_MS,
    );
    if (
      parameters.length === 0 ||
      !parameterStore.isProcessActive ||
      !parameterStore.hasFreshValue
    ) {
      return [];
    }
    return [
      {
        id: `frozenValues/${parameters.map(({ key }) => key).join()}`,
        category: 'status',
        title: `${controller.name}: no new values for ${formatLabels(parameters)}`,
        body: 'A value that is not updated cannot raise an alarm. Check the controller.',
        chimeCount: 1,
        isUrgent: false,
      },
    ];
  }
}
