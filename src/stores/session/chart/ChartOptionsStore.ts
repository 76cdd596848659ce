import { makeAutoObservable } from 'mobx';

import type { RunRecord } from '../../../domain/run/runRecord';

export interface ChartOptions {
  comparedRun: RunRecord | null;
  showsRunHours: boolean;
  isGrowthLogarithmic: boolean;
}

export const DEFAULT_CHART_OPTIONS: ChartOptions = {
  comparedRun: null,
  showsRunHours: false,
  isGrowthLogarithmic: false,
};

export class ChartOptionsStore {
  options = DEFAULT_CHART_OPTIONS;

  constructor() {
    makeAutoObservable(this, {}, { deep: false });
  }

  updateOptions(changes: Partial<ChartOptions>): void {
    this.options = { ...this.options, ...changes };
  }
}
