import { makeAutoObservable, observableRef, runInAction } from 'mobx';
import { array, number, object, type Schema, string } from 'yup';

import { PARAMETER_KEYS } from '../domain/parameter';
import {
  EMPTY_SELECTION,
  MAX_SERIES_COUNT,
  TREND_WINDOWS,
  type TrendSelection,
} from '../domain/trendSelection';
import { TREND_SELECTION_KEY_PREFIX } from './storageKeys';
import type { StorageStore } from './StorageStore';

const colorIndexSchema = number().integer().min(0).lessThan(MAX_SERIES_COUNT);

const selectionSchema: Schema<TrendSelection> = object({
  keys: array(string().required().oneOf(PARAMETER_KEYS)).required().max(MAX_SERIES_COUNT),
  colors: object(
    Object.fromEntries(PARAMETER_KEYS.map((key) => [key, colorIndexSchema])),
  ).required(),
  window: string().required().oneOf(TREND_WINDOWS),
}).required();

/** What TREND shows for one controller. */
export class TrendSelectionStore {
  /** Null until it is read from storage. */
  selection: TrendSelection | null = null;

  constructor(
    private readonly controllerId: string,
    private readonly storageStore: StorageStore,
  ) {
    makeAutoObservable(this, { selection: observableRef });
  }

  async loadSelection(): Promise<void> {
    const selection = await this.storageStore.readEntry(
      TREND_SELECTION_KEY_PREFIX + this.controllerId,
      selectionSchema,
    );
    runInAction(() => {
      this.selection = selection ?? EMPTY_SELECTION;
    });
  }

  saveSelection(selection: TrendSelection): void {
    this.selection = selection;
    void this.storageStore.writeEntry(TREND_SELECTION_KEY_PREFIX + this.controllerId, selection);
  }
}
