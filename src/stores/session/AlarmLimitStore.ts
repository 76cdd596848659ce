import { fetchAlarmLimits, putAlarmLimit } from '../../api/alarmLimitsApi';
import type { ApiClient } from '../../api/ApiClient';
import type { AlarmLimit } from '../../domain/alarms/alarmLimit';
import type { ParameterKey } from '../../domain/parameters/parameter';
import { Resource } from '../loading/Resource';

export class AlarmLimitStore {
  readonly limits = new Resource(() => fetchAlarmLimits(this.client));

  constructor(private readonly client: ApiClient) {}

  findLimit(key: ParameterKey): AlarmLimit | undefined {
    return this.limits.value?.find((limit) => limit.parameterKey === key);
  }

  async saveLimit(limit: AlarmLimit): Promise<void> {
    const savedLimit = await putAlarmLimit(this.client, limit);
    const otherLimits =
      this.limits.value?.filter(({ parameterKey }) => parameterKey !== limit.parameterKey) ?? [];
    this.limits.setValue([...otherLimits, savedLimit]);
  }
}
