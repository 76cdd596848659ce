import { formatQuantity } from '../quantity';

export const LOG_HEADER = 'time,parameter,value';

export function formatFileSize(sizeBytes: number): string {
  return sizeBytes < 1e6
    ? formatQuantity(Math.ceil(sizeBytes / 1e3), { decimalCount: 0, unit: 'kB' })
    : formatQuantity(sizeBytes / 1e6, { decimalCount: 1, unit: 'MB' });
}
