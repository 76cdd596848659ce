import { formatQuantity, type QuantityRange } from '../quantity';
import type { Timestamp } from '../time';
import type { SettingsDescription } from './settingChange';

export interface LogFile {
  name: string;
  sizeBytes: number;
  startedAt: Timestamp;
}

export interface LoggerConfig {
  intervalSec: number;
  running: boolean;
  /** Newest first. While the logger runs, the first file grows. */
  files: LogFile[];
}

/** The controller takes one field per request. */
export type LoggerChange = { intervalSec: number } | { running: boolean };

export const LOG_INTERVAL_RANGE: QuantityRange = { min: 1, max: 3600, decimalCount: 0, unit: 's' };

export function describeLogger({ running, intervalSec }: LoggerConfig): SettingsDescription {
  return {
    Logging: running ? 'On' : 'Off',
    Interval: formatQuantity(intervalSec, LOG_INTERVAL_RANGE),
  };
}

/** Returns what `config` does to the log of a run in progress, or null. */
export function getLoggerWarning(saved: LoggerConfig, config: LoggerConfig): string | null {
  if (saved.running && !config.running) {
    return 'A run is in progress. It will no longer be logged.';
  }
  return saved.running && saved.intervalSec !== config.intervalSec
    ? 'A run is in progress. Its log will be split across two files.'
    : null;
}
