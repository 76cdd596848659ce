import { fetchLogger, getLogFilePath, putLoggerChange } from '../../api/loggerApi';
import type { SessionClient } from '../../api/SessionClient';
import { createExportFileName, LOG_HEADER } from '../../domain/settings/logFile';
import type { LoggerChange } from '../../domain/settings/logger';
import { SECOND_MS } from '../../domain/time';
import type { DownloadedFile, FileExportService } from '../../services/FileExportService';
import { Resource } from '../loading/Resource';

/** A download may take any time, as long as data keeps arriving. */
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;

interface ExportOptions {
  signal: AbortSignal;
  onProgress: (receivedBytes: number) => void;
}

export class LoggerStore {
  readonly config = new Resource(() => fetchLogger(this.client));

  constructor(
    private readonly client: SessionClient,
    private readonly fileExport: FileExportService,
  ) {}

  async changeLogger(change: LoggerChange): Promise<void> {
    this.config.setValue(await putLoggerChange(this.client, change));
  }

  /** Shares the file only if it is complete. Otherwise rejects, and leaves no file. */
  async exportFile(fileName: string, options: ExportOptions): Promise<void> {
    const config = await fetchLogger(this.client);
    this.config.setValue(config);
    const listedFile = config.files.find(({ name }) => name === fileName);
    if (!listedFile) {
      throw new Error(`fileName must be in the logger's list, got "${fileName}"`);
    }

    const file = await this.downloadFile(fileName, options);
    try {
      await verifyDownload(file, listedFile.sizeBytes);

      await file.shareFile();
    } catch (error) {
      file.deleteFile();
      throw error;
    }
  }

  private async downloadFile(
    fileName: string,
    { signal, onProgress }: ExportOptions,
  ): Promise<DownloadedFile> {
    const idleAbortController = new AbortController();
    let idleTimer: ReturnType<typeof setTimeout> | undefined;
    const reportProgress = (receivedBytes: number): void => {
      clearTimeout(idleTimer);
      idleTimer = setTimeout(() => idleAbortController.abort(), IDLE_TIMEOUT_MS);
      onProgress(receivedBytes);
    };
    reportProgress(0);
    try {
      return await this.fileExport.downloadFile({
        ...this.client.createDownloadSource(getLogFilePath(fileName)),
        fileName: createExportFileName(fileName),
        signal: AbortSignal.any([signal, idleAbortController.signal]),
        onProgress: reportProgress,
      });
    } finally {
      clearTimeout(idleTimer);
    }
  }
}

/** Android reports a truncated body as a success, and a proxy can answer with its own page. */
async function verifyDownload(file: DownloadedFile, minSizeBytes: number): Promise<void> {
  if (file.sizeBytes < minSizeBytes) {
    throw new Error(`sizeBytes must be at least ${minSizeBytes}, got ${file.sizeBytes}`);
  }
  const prefix = await file.readPrefix(LOG_HEADER.length);
  if (prefix !== LOG_HEADER) {
    throw new Error(`The file must start with "${LOG_HEADER}", got "${prefix}"`);
  }
}
