import { putParameterChange } from '../../api/parametersApi';
import type { Controller } from '../../domain/connection/controller';
import type { Parameter, ParameterKey } from '../../domain/parameters/parameter';
import {
  FIELD_NOUNS,
  formatChange,
  getFieldValue,
  isStoppingChange,
  type ParameterChange,
  type ParameterWrite,
} from '../../domain/parameters/parameterChange';
import { isEqualAsFloat32 } from '../../domain/quantity';
import type { WriteOperation } from '../writes/WriteOperation';
import type { WriteStore } from '../writes/WriteStore';
import type { ControllerPoller } from './ControllerPoller';
import type { ParameterStore } from './ParameterStore';

interface ParameterWriteDependencies {
  controller: Controller;
  poller: ControllerPoller;
  parameterStore: ParameterStore;
  writeStore: WriteStore;
}

/** Changes of a parameter's setpoint, mode, output or dose time. */
export class ParameterWriteStore {
  constructor(private readonly dependencies: ParameterWriteDependencies) {}

  /** Returns the changes of `key` that the controller has not reported back, a pending one first. */
  listWrites(key: ParameterKey): ParameterWrite[] {
    const { controller, writeStore } = this.dependencies;
    return writeStore.visibleWrites
      .flatMap(({ context, operation: { parameterChange }, status }) => {
        const isOpen = status === 'pending' || status === 'unknown' || status === 'notApplied';
        return isOpen && context.controller === controller && parameterChange?.key === key
          ? { change: parameterChange.change, status }
          : [];
      })
      .sort(
        (first, second) => Number(second.status === 'pending') - Number(first.status === 'pending'),
      );
  }

  findWrite(key: ParameterKey): ParameterWrite | undefined {
    return this.listWrites(key)[0];
  }

  createChangeOperation(parameter: Parameter, change: ParameterChange): WriteOperation {
    const { poller, parameterStore } = this.dependencies;
    const { key } = parameter;
    const getReported = (): Parameter => parameterStore.findParameter(key) ?? parameter;
    return {
      action: 'changeParameter',
      setting: `${parameter.label} ${FIELD_NOUNS[change.field]}`,
      valueText: formatChange(parameter, change),
      value: change.value,
      isStop: isStoppingChange(parameter, change),
      parameterChange: { key, change },
      sendRequests: (client) => putParameterChange(client, key, change),
      refreshState: () => poller.refreshRoute('parameters'),
      getBasis: () => {
        const { mode, setpoint, min, max } = getReported();
        return [getFieldValue(getReported(), change.field), mode, setpoint, min, max];
      },
      isApplied: () =>
        isEqualAsFloat32(change.value, getFieldValue(getReported(), change.field)) &&
        !getReported().unreadableFields?.some((field) => field === change.field),
    };
  }
}
