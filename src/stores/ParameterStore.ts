import { makeAutoObservable, observableRef } from 'mobx';

import type { Parameter, ParameterKey } from '../domain/parameter';
import { isParameterStale } from '../domain/parameterTraits';
import type { ConnectionStore } from './ConnectionStore';

/** The parameters exactly as the controller last reported them. */
export class ParameterStore {
  /** Empty until the first poll succeeds. */
  parameters: readonly Parameter[] = [];

  constructor(private readonly connectionStore: ConnectionStore) {
    makeAutoObservable(this, { parameters: observableRef });
  }

  findParameter(key: ParameterKey): Parameter | undefined {
    return this.parameters.find((parameter) => parameter.key === key);
  }

  /** Returns whether the controller answers polls but no longer updates `parameter`. */
  isStale(parameter: Parameter): boolean {
    const { controllerStatus } = this.connectionStore;
    return controllerStatus !== null && isParameterStale(parameter, controllerStatus.currentTime);
  }

  setParameters(parameters: readonly Parameter[]): void {
    this.parameters = parameters;
  }
}
