import type { ExportedFile } from '../../services/FileExportService';

export interface ExportOptions {
  signal: AbortSignal;
  /** Receives how much is done, in a unit that the export defines. */
  onProgress: (amount: number) => void;
}

/** Shares `file` once `completeFile` has resolved. Otherwise rejects, and leaves no file. */
export async function shareOrDeleteFile(
  file: ExportedFile,
  completeFile?: () => Promise<void>,
): Promise<void> {
  try {
    await completeFile?.();
    await file.shareFile();
  } catch (error) {
    file.deleteFile();
    throw error;
  }
}
