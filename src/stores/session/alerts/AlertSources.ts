import type { Controller } from '../../../domain/connection/controller';
import type { AccountStore } from '../AccountStore';
import type { AlarmStore } from '../AlarmStore';
import type { ConnectionStore } from '../ConnectionStore';
import type { ControllerClock } from '../ControllerClock';
import type { ParameterStore } from '../ParameterStore';
import type { RunStore } from '../RunStore';

/** The state of a session from which alerts are derived. */
export interface AlertSources {
  controller: Controller;
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  controllerClock: ControllerClock;
  parameterStore: ParameterStore;
  runStore: RunStore;
}
