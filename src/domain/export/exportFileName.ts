const MAX_BASE_NAME_LENGTH = 100;

/** Reduces a name from a user or the controller to one that is safe as a file name on any system. */
export function createExportFileName(name: string, extension: 'csv' | 'pdf'): string {
  const words = name
    .normalize('NFKD')
    .replace(/\p{M}|\.csv$/giu, '')
    .match(/[A-Za-z0-9_]+/g) ?? ['log'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
