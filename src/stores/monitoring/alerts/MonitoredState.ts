import type { Controller } from '../../../domain/connection/controller';
import type { AccountStore } from '../AccountStore';
import type { AlarmStore } from '../AlarmStore';
import type { ConnectionStore } from '../ConnectionStore';
import type { ControllerClock } from '../ControllerClock';
import type { ControllerPoller } from '../ControllerPoller';
import type { ForecastStore } from '../ForecastStore';
import type { ParameterStore } from '../ParameterStore';
import type { RunStore } from '../RunStore';

/** The state from which alerts are derived. */
export interface MonitoredState {
  controller: Controller;
  poller: ControllerPoller;
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  forecastStore: ForecastStore;
  parameterStore: ParameterStore;
  runStore: RunStore;
}
