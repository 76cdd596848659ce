import { formatTimestamp, SECOND_MS } from '../time';

const DEFAULT_INTERVAL_SEC = 10;

/** Holds no rows: they are calculated from the history on request. */
export interface LogFileRecord {
  name: string;
  intervalMs: number;
  startedAtMs: number;
  /** Null while the logger writes to the file. */
  endedAtMs: number | null;
}

export class DataLogger {
  /** Newest first. */
  readonly files: LogFileRecord[] = [];
  intervalSec = DEFAULT_INTERVAL_SEC;

  get isRunning(): boolean {
    return this.files[0]?.endedAtMs === null;
  }

  /** Begins a new file, unless the logger is running. */
  startLogging(timeMs: number): void {
    if (!this.isRunning) {
      const fileNumber = String(this.files.length + 1).padStart(3, '0');
      const name = `log-${fileNumber}-${formatTimestamp(timeMs).slice(0, 'YYYY-MM-DD'.length)}.csv`;
      const intervalMs = this.intervalSec * SECOND_MS;
      this.files.unshift({ name, intervalMs, startedAtMs: timeMs, endedAtMs: null });
    }
  }

  /** Has no effect unless the logger is running. */
  stopLogging(timeMs: number): void {
    const [newestFile] = this.files;
    if (newestFile?.endedAtMs === null) {
      newestFile.endedAtMs = timeMs;
    }
  }

  /** A file has one interval, so a running logger continues in a new file. */
  changeInterval(intervalSec: number, timeMs: number): void {
    const needsNewFile = this.isRunning && intervalSec !== this.intervalSec;
    this.intervalSec = intervalSec;
    if (needsNewFile) {
      this.stopLogging(timeMs);
      this.startLogging(timeMs);
    }
  }
}
