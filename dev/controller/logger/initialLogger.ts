import { HOUR_MS } from '../time';
import { DataLogger } from './DataLogger';

const PAST_FILE_DURATION_MS = HOUR_MS;

/** The newest of `fileCount` consecutive files starts with the run. Without a run, there is none. */
export function createInitialLogger(fileCount: number, runStartedAtMs: number | null): DataLogger {
  const logger = new DataLogger();
  if (runStartedAtMs === null) {
    return logger;
  }
  for (let fileIndex = fileCount - 1; fileIndex >= 0; fileIndex -= 1) {
    const timeMs = runStartedAtMs - fileIndex * PAST_FILE_DURATION_MS;
    logger.stopLogging(timeMs);
    logger.startLogging(timeMs);
  }
  return logger;
}
