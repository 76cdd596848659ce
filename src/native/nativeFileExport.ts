import { File, FileMode } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type {
  DownloadRequest,
  ExportedFile,
  ExportRequest,
  FileExportService,
} from '../services/FileExportService';
import { createExportDirectory, deleteExpiredExports, deleteExportDirectory } from './exportCache';
import { shareFile } from './shareFile';

/** In points. Android takes the margins from the document's `@page` rule instead. */
const A4_PAGE = { width: 595, height: 842, margins: { top: 51, right: 51, bottom: 51, left: 51 } };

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

function prepareExport(
  { fileName, signal }: ExportRequest,
  mimeType: string,
): ExportedFile & { file: File } {
  deleteExpiredExports();
  const directory = createExportDirectory();
  const file = new File(directory, fileName);
  return {
    file,
    shareFile: () => shareFile(file.uri, mimeType, signal),
    deleteFile: () => deleteExportDirectory(directory),
  };
}

export const nativeFileExport: FileExportService = {
  downloadFile: async (request) => {
    const { file, ...exportedFile } = prepareExport(request, 'text/csv');
    try {
      await streamToFile(request, file);
    } catch (error) {
      // Android writes directly to `file`, so a failure leaves a partial file.
      exportedFile.deleteFile();
      throw error;
    }
    return {
      ...exportedFile,
      sizeBytes: file.size,
      readPrefix: (byteCount) => new Promise((resolve) => resolve(readFilePrefix(file, byteCount))),
    };
  },

  createCsvFile: (request) => {
    const { file, ...exportedFile } = prepareExport(request, 'text/csv');
    file.create();
    return { ...exportedFile, appendText: (text) => file.write(text, { append: true }) };
  },

  createPdfFile: async (request, html) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const { file, ...exportedFile } = prepareExport(request, 'application/pdf');
    // The library names its file with a UUID, which the receiving app would display.
    await new File(uri).move(file);
    return exportedFile;
  },
};
