import { PARAMETER_KEYS, type ParameterKey } from '../parameters/parameter';
import type { RunTimes } from '../run/runRecord';
import { SAMPLE_KEYS, type SampleKey } from '../samples/cultureSample';
import { HOUR_MS, MINUTE_MS, type Timestamp } from '../time';
import { MIN_VIEW_DURATION_MS, type TrendView } from './trendView';

export const MAX_SERIES_COUNT = 6;
export const TREND_WINDOWS = ['15min', '1h', '8h', '24h', 'run'] as const;
export const SUGGESTED_KEYS: readonly ParameterKey[] = ['temp', 'stirrer', 'pH', 'DO'];

export const TREND_KEYS = [...PARAMETER_KEYS, ...SAMPLE_KEYS];

export type TrendKey = ParameterKey | SampleKey;
export type TrendWindow = (typeof TREND_WINDOWS)[number];

export interface TrendSelection {
  /** In display order. */
  keys: TrendKey[];
  /** For each of `keys`, an index into the theme's series colours. */
  colors: Partial<Record<TrendKey, number>>;
  window: TrendWindow;
}

export const EMPTY_SELECTION: TrendSelection = { keys: [], colors: {}, window: '1h' };

const WINDOW_DURATIONS_MS = {
  '15min': 15 * MINUTE_MS,
  '1h': HOUR_MS,
  '8h': 8 * HOUR_MS,
  '24h': 24 * HOUR_MS,
};

/** Gives `key` the first unused colour. A full selection is returned unchanged. */
export function addKey(selection: TrendSelection, key: TrendKey): TrendSelection {
  if (selection.keys.length >= MAX_SERIES_COUNT || selection.keys.includes(key)) {
    return selection;
  }
  const usedIndexes = Object.values(selection.colors);
  let colorIndex = 0;
  while (usedIndexes.includes(colorIndex)) {
    colorIndex += 1;
  }
  const keys = TREND_KEYS.filter(
    (candidate) => candidate === key || selection.keys.includes(candidate),
  );
  return { ...selection, keys, colors: { ...selection.colors, [key]: colorIndex } };
}

export function removeKey(selection: TrendSelection, key: TrendKey): TrendSelection {
  const keys = selection.keys.filter((candidate) => candidate !== key);
  return {
    ...selection,
    keys,
    colors: Object.fromEntries(keys.map((keptKey) => [keptKey, selection.colors[keptKey]])),
  };
}

/** Returns null for the whole-run window when no run was ever started. */
export function getWindowView(trendWindow: TrendWindow, run: RunTimes): TrendView | null {
  if (trendWindow !== 'run') {
    return { type: 'trailing', durationMs: WINDOW_DURATIONS_MS[trendWindow] };
  }
  return run.startedAt ? getRunView(run.startedAt, run.endedAt) : null;
}

export function getRunView(startedAt: Timestamp, endedAt: Timestamp | null): TrendView {
  const fromMs = Date.parse(startedAt);
  if (endedAt === null) {
    return { type: 'growing', fromMs };
  }
  const toMs = Date.parse(endedAt);
  return { type: 'fixed', fromMs: Math.min(fromMs, toMs - MIN_VIEW_DURATION_MS), toMs };
}
