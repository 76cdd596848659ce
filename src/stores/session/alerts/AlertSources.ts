import type { Controller } from '../../../domain/connection/controller';
import type { AccountStore } from '../AccountStore';
import type { AlarmStore } from '../AlarmStore';
import type { ConnectionStore } from '../ConnectionStore';
import type { ParameterStore } from '../ParameterStore';

/** The state of a session from which alerts are derived. */
export interface AlertSources {
  controller: Controller;
  accountStore: AccountStore;
  alarmStore: AlarmStore;
  connectionStore: ConnectionStore;
  parameterStore: ParameterStore;
}
