import { compareStructural } from 'mobx';

import { fetchLogger, putLoggerChange } from '../../api/loggerApi';
import type { SessionClient } from '../../api/SessionClient';
import { LOG_HEADER } from '../../domain/settings/logFile';
import { describeLogger, type LoggerConfig } from '../../domain/settings/logger';
import {
  listChanges,
  type SettingsDescription,
  summarizeChanges,
} from '../../domain/settings/settingChange';
import type { DownloadedFile, FileExportService } from '../../services/FileExportService';
import { Resource } from '../loading/Resource';
import type { WriteOperation } from '../writes/WriteOperation';
import { downloadLogFile } from './downloadLogFile';
import { type ExportOptions, shareOrDeleteFile } from './exportFile';

export class LoggerStore {
  readonly config = new Resource(() => fetchLogger(this.client));

  constructor(
    private readonly client: SessionClient,
    private readonly fileExport: FileExportService,
  ) {}

  createChangeOperation(savedConfig: LoggerConfig, config: LoggerConfig): WriteOperation {
    const { intervalSec, running } = config;
    const getReported = (): SettingsDescription => describeLogger(this.config.value ?? savedConfig);
    return {
      action: 'changeLogger',
      setting: 'Data logger',
      ...summarizeChanges(describeLogger(savedConfig), describeLogger(config)),
      value: listChanges(describeLogger(savedConfig), describeLogger(config)),
      sendRequests: async (client) => {
        if (intervalSec !== savedConfig.intervalSec) {
          await putLoggerChange(client, { intervalSec });
        }
        if (running !== savedConfig.running) {
          await putLoggerChange(client, { running });
        }
      },
      refreshState: () => this.config.requireCurrentValue(),
      getBasis: getReported,
      isApplied: () => compareStructural(getReported(), describeLogger(config)),
    };
  }

  /** Shares the file only if it is complete. Otherwise rejects, and leaves no file. */
  async exportFile(fileName: string, options: ExportOptions): Promise<void> {
    const config = await fetchLogger(this.client);
    this.config.setValue(config);
    const listedFile = config.files.find(({ name }) => name === fileName);
    if (!listedFile) {
      throw new Error(`fileName must be in the logger's list, got "${fileName}"`);
    }

    const file = await downloadLogFile({
      client: this.client,
      fileExport: this.fileExport,
      fileName,
      ...options,
    });
    await shareOrDeleteFile(file, () => verifyDownload(file, listedFile.sizeBytes));
  }
}

/** Android reports a truncated body as a success, and a proxy can respond with its own page. */
async function verifyDownload(file: DownloadedFile, minSizeBytes: number): Promise<void> {
  if (file.sizeBytes < minSizeBytes) {
    throw new Error(`sizeBytes must be at least ${minSizeBytes}, got ${file.sizeBytes}`);
  }
  const prefix = await file.readPrefix(LOG_HEADER.length);
  if (prefix !== LOG_HEADER) {
    throw new Error(`The file must start with "${LOG_HEADER}", got "${prefix}"`);
  }
}
