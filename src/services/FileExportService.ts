export interface ExportRequest {
  /** Contains only ASCII letters, digits, `-` and `_` before its extension. */
  fileName: string;
  signal: AbortSignal;
}

/** A file in the cache. Creating one deletes exports older than a day. */
export interface ExportedFile {
  /** Opens the share sheet, or rejects if the request was aborted. Dismissing the sheet resolves. */
  shareFile: () => Promise<void>;
  deleteFile: () => void;
}

export interface DownloadRequest extends ExportRequest {
  url: string;
  headers: Record<string, string>;

  onProgress: (receivedBytes: number) => void;
}

export interface DownloadedFile extends ExportedFile {
  sizeBytes: number;
  /** Returns the first `byteCount` bytes as text, without reading the rest. */
  readPrefix: (byteCount: number) => Promise<string>;
}

export interface TextFile extends ExportedFile {
  appendText: (text: string) => void;
}

export interface FileExportService {
  /**
   * Streams the response to a new file.
   * Rejects on an abort, a network failure or a status other than 2xx, and then leaves no file.
   */
  downloadFile: (request: DownloadRequest) => Promise<DownloadedFile>;
  createCsvFile: (request: ExportRequest) => TextFile;
  /** Lays `html` out on A4 pages. */
  createPdfFile: (request: ExportRequest, html: string) => Promise<ExportedFile>;
}
