import type { Timestamp } from '../time';

export const RUN_STATES = ['idle', 'running'] as const;

export interface Run {
  state: (typeof RUN_STATES)[number];
  startedAt: Timestamp | null;
  endedAt: Timestamp | null;
  /** These four are absent before the first run. */
  id?: string;
  name?: string;
  startVolumeMl?: number;
  sampledVolumeMl?: number;
}

export interface ControllerStatus {
  currentTime: Timestamp;
  bootedAt: Timestamp;
  run: Run;
  /** Changes whenever a setting does. A controller need not report it. */
  settingsRevision?: number;
}
