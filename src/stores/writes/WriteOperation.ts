import type { ApiClient } from '../../api/ApiClient';
import type { ParameterKey } from '../../domain/parameters/parameter';
import type { ParameterChange } from '../../domain/parameters/parameterChange';
import { isEqualAsFloat32 } from '../../domain/quantity';
import type { SettingsDescription } from '../../domain/settings/settingChange';
import type { Action } from '../../domain/users/permissions';
import type { Resource } from '../loading/Resource';

/** One change to the controller: how to name it, send it and read it back. */
export interface WriteOperation {
  action: Action;
  /** Text for the user, such as "Temperature setpoint". It also identifies the setting. */
  setting: string;
  valueText: string;
  /** The changed fields of a setting that has several. Only a change of them all supersedes this. */
  fieldLabels?: string[];
  /** Every field of such a setting, as the controller last reported it. */
  oldSettings?: SettingsDescription;
  /** Two operations on one setting with structurally equal values are the same change. */
  value: unknown;
  /** It adds a dose or a record, so a later write does not make its outcome irrelevant. */
  isAddition?: boolean;
  /** Its failure rings. */
  isStop?: boolean;
  /** Set for a parameter write, which the controller applies only after its response. */
  parameterChange?: { key: ParameterKey; change: ParameterChange };
  sendRequests: (client: ApiClient) => Promise<unknown>;
  /** Reads the state that `getBasis` and `isApplied` use from the controller, or rejects. */
  refreshState: () => Promise<unknown>;
  /** Returns the observable state that the confirmation displays. A change of it prevents the write. */
  getBasis?: () => unknown;
  /** Returns null if the state does not reveal the outcome. */
  isApplied: () => boolean | null;
}

/** For an operation that replaces the whole value of `resource` with `value`. */
export function readBackFromResource<Value>(
  resource: Resource<Value>,
  value: Value,
): Pick<WriteOperation, 'refreshState' | 'getBasis' | 'isApplied'> {
  return {
    refreshState: () => resource.requireCurrentValue(),
    getBasis: () => resource.value,
    isApplied: () => isEqualAsFloat32(value, resource.value),
  };
}
