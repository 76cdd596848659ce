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

export function deleteExpiredExports(): void {
  if (!rootDirectory.exists) {
    return;
  }
  for (const directory of rootDirectory.list()) {
    const { modificationTime = 0 } = directory.info();
    if (Date.now() - modificationTime > RETENTION_MS) {
      directory.delete();
    }
  }
}
