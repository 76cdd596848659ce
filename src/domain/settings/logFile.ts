import { formatQuantity } from '../quantity';

export const LOG_HEADER = 'time,parameter,value';

const MAX_BASE_NAME_LENGTH = 100;

/** Reduces a name from the controller to one that is safe as a file name on any system. */
export function createExportFileName(logFileName: string): string {
  const words = logFileName.replace(/\.csv$/i, '').match(/[A-Za-z0-9_]+/g) ?? ['log'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.csv`;
}

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1e6
    ? formatQuantity(Math.ceil(sizeBytes / 1e3), { decimalCount: 0, unit: 'kB' })
    : formatQuantity(sizeBytes / 1e6, { decimalCount: 1, unit: 'MB' });
}
