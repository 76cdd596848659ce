import type { ApiClient } from '../../api/ApiClient';
import { getLogFilePath } from '../../api/loggerApi';
import type { SessionClient } from '../../api/SessionClient';
import { isApiError } from '../../domain/errors/ApiError';
import { createExportFileName } from '../../domain/export/exportFileName';
import { ignoredBodySchema } from '../../domain/schemas';
import { SECOND_MS } from '../../domain/time';
import type { DownloadedFile, FileExportService } from '../../services/FileExportService';
import type { ExportOptions } from './exportFile';

/** A download may take any time, as long as data keeps arriving. */
const IDLE_TIMEOUT_MS = 30 * SECOND_MS;
const MAX_ATTEMPT_COUNT = 3;
const MAX_REFUSAL_BYTES = 10_000;

interface DownloadOptions extends ExportOptions {
  client: SessionClient;
  fileExport: FileExportService;
  fileName: string;
}

export async function downloadLogFile({
  client,
  fileExport,
  fileName,
  signal: callerSignal,
  onProgress,
}: DownloadOptions): Promise<DownloadedFile> {
  const path = getLogFilePath(fileName);
  const idleAbortController = new AbortController();
  const signal = AbortSignal.any([callerSignal, idleAbortController.signal]);
  let idleTimer: ReturnType<typeof setTimeout> | undefined;
  const reportProgress = (receivedBytes: number): void => {
    clearTimeout(idleTimer);
    idleTimer = setTimeout(() => idleAbortController.abort(), IDLE_TIMEOUT_MS);
    onProgress(receivedBytes);
  };

  for (let attemptCount = 1; ; attemptCount += 1) {
    reportProgress(0);
    try {
      return await fileExport.downloadFile({
        ...client.createDownloadSource(path),
        fileName: createExportFileName(fileName, 'csv'),
        signal,
        onProgress: reportProgress,
      });
    } catch (error) {
      if (signal.aborted || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
      await requireAvailableRoute(client, path, signal);
    } finally {
      clearTimeout(idleTimer);
    }
  }
}

/** The native downloader reports neither the status nor the body of a failure; the API client does. */
async function requireAvailableRoute(
  client: ApiClient,
  path: string,
  signal: AbortSignal,
): Promise<void> {
  try {
    await client.sendRequest({
      method: 'GET',
      path,
      responseSchema: ignoredBodySchema,
      maxResponseBytes: MAX_REFUSAL_BYTES,
      signal,
    });
  } catch (error) {
    const hasReceivedFile = isApiError(error, 'invalidResponse', 'oversizedResponse');
    if (!hasReceivedFile) {
      throw error;
    }
  }
}
