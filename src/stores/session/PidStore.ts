import type { ApiClient } from '../../api/ApiClient';
import { fetchPid, putPid } from '../../api/pidApi';
import type { Parameter, ParameterKey } from '../../domain/parameters/parameter';
import type { PidSettings } from '../../domain/parameters/pid';
import { describePid, getPidRanges } from '../../domain/parameters/pidForm';
import { summarizeChanges } from '../../domain/settings/settingChange';
import { ResourceMap } from '../loading/ResourceMap';
import { readBackFromResource, type WriteOperation } from '../writes/WriteOperation';

export class PidStore {
  readonly settings = new ResourceMap((key: ParameterKey) => fetchPid(this.client, key));

  constructor(private readonly client: ApiClient) {}

  createSaveOperation(
    parameter: Parameter,
    savedSettings: PidSettings,
    settings: PidSettings,
  ): WriteOperation {
    const resource = this.settings.getResource(parameter.key);
    const ranges = getPidRanges(parameter);
    return {
      action: 'changePid',
      setting: `${parameter.label} PID`,
      ...summarizeChanges(describePid(savedSettings, ranges), describePid(settings, ranges)),
      value: settings,
      sendRequests: (client) => putPid(client, settings),
      ...readBackFromResource(resource, settings),
    };
  }
}
