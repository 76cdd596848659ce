import { makeAutoObservable, reaction, runInAction } from 'mobx';
import * as v from 'valibot';

import { isParameterKey } from '../../domain/parameters/parameter';
import {
  addKey,
  EMPTY_SELECTION,
  MAX_SERIES_COUNT,
  removeKey,
  SUGGESTED_KEYS,
  TREND_KEYS,
  TREND_WINDOWS,
  type TrendSelection,
  type TrendWindow,
} from '../../domain/trend/trendSelection';
import type { SavedControllerStore } from '../app/SavedControllerStore';
import { TREND_SELECTION_KEY_PREFIX } from '../app/storageKeys';
import type { StorageStore } from '../app/StorageStore';
import type { ParameterStore } from '../monitoring/ParameterStore';

const colorIndexSchema = v.optional(
  v.pipe(v.number(), v.integer(), v.minValue(0), v.ltValue(MAX_SERIES_COUNT)),
);

const selectionSchema: v.GenericSchema<TrendSelection> = v.object({
  keys: v.pipe(v.array(v.picklist(TREND_KEYS)), v.maxLength(MAX_SERIES_COUNT)),
  colors: v.object(Object.fromEntries(TREND_KEYS.map((key) => [key, colorIndexSchema]))),
  window: v.picklist(TREND_WINDOWS),
});

/** What TREND shows for one controller. */
export class TrendSelectionStore {
  private storedSelection: TrendSelection | null = null;

  constructor(
    private readonly controllerId: string,
    private readonly dependencies: {
      parameterStore: ParameterStore;
      savedControllerStore: SavedControllerStore;
      storageStore: StorageStore;
    },
    signal: AbortSignal,
  ) {
    makeAutoObservable(this, {}, { deep: false });
    reaction(
      () => this.isControllerSaved,
      () => this.saveSelection(EMPTY_SELECTION),
      { signal },
    );
  }

  /** Omits parameters that the controller does not report. Null until it is read from storage. */
  get selection(): TrendSelection | null {
    return (
      this.storedSelection &&
      this.storedSelection.keys
        .filter((key) => isParameterKey(key) && this.dependencies.parameterStore.isAbsent(key))
        .reduce(removeKey, this.storedSelection)
    );
  }

  /** `selection` or, while that is empty, the suggested parameters. */
  get nonEmptySelection(): TrendSelection {
    const selection = this.selection ?? EMPTY_SELECTION;
    return selection.keys.length > 0
      ? selection
      : SUGGESTED_KEYS.filter((key) => !this.dependencies.parameterStore.isAbsent(key)).reduce(
          addKey,
          selection,
        );
  }

  private get isControllerSaved(): boolean {
    return this.dependencies.savedControllerStore.isSaved(this.controllerId);
  }

  async loadSelection(): Promise<void> {
    const selection = await this.dependencies.storageStore.readEntry(
      TREND_SELECTION_KEY_PREFIX + this.controllerId,
      selectionSchema,
    );
    runInAction(() => {
      this.storedSelection = selection ?? EMPTY_SELECTION;
    });
  }

  /** Keeps the parameters that the controller does not report at the moment. */
  setWindow(trendWindow: TrendWindow): void {
    this.saveSelection({ ...(this.storedSelection ?? EMPTY_SELECTION), window: trendWindow });
  }

  saveSelection(selection: TrendSelection): void {
    this.storedSelection = selection;
    if (this.isControllerSaved) {
      void this.dependencies.storageStore.writeEntry(
        TREND_SELECTION_KEY_PREFIX + this.controllerId,
        selection,
      );
    }
  }
}
