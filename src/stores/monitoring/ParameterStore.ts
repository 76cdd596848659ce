import { computedStruct, makeAutoObservable, observableRef } from 'mobx';

import type {
  Parameter,
  ParameterDescriptor,
  ParameterKey,
} from '../../domain/parameters/parameter';
import { isParameterFrozen, isParameterRunning } from '../../domain/parameters/parameterState';
import type { ConnectionStore } from './ConnectionStore';
import type { ControllerClock } from './ControllerClock';
import type { RunStore } from './RunStore';

/** The parameters exactly as the controller last reported them. */
export class ParameterStore {
  /** Empty until the first poll succeeds. */
  parameters: readonly Parameter[] = [];

  constructor(
    private readonly connectionStore: ConnectionStore,
    private readonly controllerClock: ControllerClock,
    private readonly runStore: RunStore,
  ) {
    makeAutoObservable(this, {
      parameters: observableRef,
      descriptors: computedStruct,
      frozenLabels: computedStruct,
    });
  }

  /** Observing these, unlike `parameters`, does not re-render a component on each poll. */
  get descriptors(): ParameterDescriptor[] {
    return this.parameters.map(({ key, label, unit, max }) => ({ key, label, unit, max }));
  }

  get keys(): ParameterKey[] {
    return this.descriptors.map(({ key }) => key);
  }

  get runningParameters(): Parameter[] {
    return this.parameters.filter(isParameterRunning);
  }

  /** Whether a run is in progress or any control loop is on. */
  get isProcessActive(): boolean {
    return this.runStore.isRunInProgress || this.runningParameters.length > 0;
  }

  get frozenParameters(): Parameter[] {
    return this.parameters.filter((parameter) => this.isFrozen(parameter));
  }

  get frozenLabels(): string[] {
    return this.frozenParameters.map(({ label }) => label);
  }

  get hasFreshValue(): boolean {
    return this.frozenLabels.length < this.parameters.length;
  }

  findDescriptor(key: string): ParameterDescriptor | undefined {
    return this.descriptors.find((descriptor) => descriptor.key === key);
  }

  /** False for every key until the first poll succeeds. */
  isAbsent(key: ParameterKey): boolean {
    return this.descriptors.length > 0 && this.findDescriptor(key) === undefined;
  }

  getLabel(key: ParameterKey): string {
    return this.findDescriptor(key)?.label ?? key;
  }

  findParameter(key: string): Parameter | undefined {
    return this.parameters.find((parameter) => parameter.key === key);
  }

  /** Returns whether the controller responds to polls but no longer updates `parameter`. */
  isFrozen(parameter: Parameter): boolean {
    const { succeededAtMs } = this.connectionStore.pollStates.parameters;
    return (
      succeededAtMs !== null &&
      isParameterFrozen(parameter, this.controllerClock.convertMonotonicTime(succeededAtMs))
    );
  }

  isCurrent(parameter: Parameter): boolean {
    return this.connectionStore.isLive && !this.isFrozen(parameter);
  }

  setParameters(parameters: readonly Parameter[]): void {
    this.parameters = parameters;
  }
}
