import { fetchAlarmLimits, putAlarmLimit } from '../../api/alarmLimitsApi';
import type { ApiClient } from '../../api/ApiClient';
import { type AlarmLimit, findAlarmLimit } from '../../domain/alarms/alarmLimit';
import { describeAlarmLimit } from '../../domain/alarms/alarmLimitForm';
import type { Parameter, ParameterKey } from '../../domain/parameters/parameter';
import { isEqualAsFloat32 } from '../../domain/quantity';
import { summarizeChanges } from '../../domain/settings/settingChange';
import { Resource } from '../loading/Resource';
import type { WriteOperation } from '../writes/WriteOperation';

export class AlarmLimitStore {
  readonly limits = new Resource(() => fetchAlarmLimits(this.client));

  constructor(private readonly client: ApiClient) {}

  findLimit(key: ParameterKey): AlarmLimit | undefined {
    return findAlarmLimit(this.limits.value ?? [], key);
  }

  createSaveOperation(
    parameter: Parameter,
    savedLimit: AlarmLimit,
    limit: AlarmLimit,
  ): WriteOperation {
    return {
      action: 'changeAlarmLimits',
      setting: `${parameter.label} alarm limits`,
      ...summarizeChanges(
        describeAlarmLimit(savedLimit, parameter),
        describeAlarmLimit(limit, parameter),
      ),
      value: limit,
      sendRequests: (client) => putAlarmLimit(client, limit),
      refreshState: () => this.limits.requireCurrentValue(),
      getBasis: () => this.findLimit(parameter.key),
      isApplied: () => isEqualAsFloat32(limit, this.findLimit(parameter.key)),
    };
  }
}
