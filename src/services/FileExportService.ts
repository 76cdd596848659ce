export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  /** Contains only ASCII letters, digits, `-` and `_`, and ends in `.csv`. */
  fileName: string;
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export interface DownloadedFile {
  sizeBytes: number;
  /** Returns the first `byteCount` bytes as text, without reading the rest. */
  readPrefix: (byteCount: number) => Promise<string>;
  /** Opens the share sheet, or rejects if the request was aborted. Dismissing the sheet resolves. */
  shareFile: () => Promise<void>;
  deleteFile: () => void;
}

export interface FileExportService {
  /**
   * Streams the response to a new file in the cache, and deletes exports older than a day.
   * Rejects on an abort, a network failure or a status other than 2xx, and then leaves no file.
   */
  downloadFile: (request: DownloadRequest) => Promise<DownloadedFile>;
}
