import { randomUUID } from 'expo-crypto';
import { Directory, Paths } from 'expo-file-system';

import { HOUR_MS } from '../domain/time';

/** The receiving app can read a shared file long after the share sheet has closed. */
const RETENTION_MS = 24 * HOUR_MS;

const rootDirectory = new Directory(Paths.cache, 'exports');

/** Each export has its own directory, so it never overwrites an earlier file of the same name. */
export function createExportDirectory(): Directory {
  const directory = new Directory(rootDirectory, randomUUID());
  directory.create({ intermediates: true });
  return directory;
}

export function deleteExportDirectory(directory: Directory): void {
  // The system can clear the cache at any time, and `delete` throws if the directory is missing.
  if (directory.exists) {
    directory.delete();
  }
}

/** Never throws: an exception at start-up would crash a release build on every launch. */
export function deleteExpiredExports(): void {
  try {
    const directories = rootDirectory.exists ? rootDirectory.list() : [];
    for (const directory of directories) {
      const { modificationTime = 0 } = directory.info();
      if (Date.now() - modificationTime > RETENTION_MS) {
        directory.delete();
      }
    }
  } catch {
    // The next call retries, and the system clears the cache when storage is low.
  }
}
