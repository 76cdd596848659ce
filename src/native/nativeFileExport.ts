import { File, FileMode } from 'expo-file-system';

import type { DownloadRequest, FileExportService } from '../services/FileExportService';
import { createExportDirectory, deleteExpiredExports, deleteExportDirectory } from './exportCache';
import { shareCsvFile } from './shareCsvFile';

/** Settles only once the native writer has closed `file`, even after an abort. */
async function streamToFile(request: DownloadRequest, file: File): Promise<void> {
  const { url, headers, signal, onProgress } = request;
  await File.downloadFileAsync(url, file, {
    headers,
    signal,
    onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
  });
  // The library ignores an abort that arrives before its native task starts or after it ends.
  if (signal.aborted) {
    throw new Error(`The download of ${url} was aborted`);
  }
}

/** Uses a file handle because `File.slice` loads the whole file into memory. */
function readFilePrefix(file: File, byteCount: number): string {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return new TextDecoder().decode(handle.readBytes(byteCount));
  } finally {
    handle.close();
  }
}

export const nativeFileExport: FileExportService = {
  downloadFile: async (request) => {
    deleteExpiredExports();
    const directory = createExportDirectory();
    const file = new File(directory, request.fileName);
    try {
      await streamToFile(request, file);
    } catch (error) {
      // Android writes directly to `file`, so a failure leaves a partial file.
      deleteExportDirectory(directory);
      throw error;
    }
    return {
      sizeBytes: file.size,
      readPrefix: (byteCount) => new Promise((resolve) => resolve(readFilePrefix(file, byteCount))),
      shareFile: () => shareCsvFile(file.uri, request.signal),
      deleteFile: () => deleteExportDirectory(directory),
    };
  },
};
