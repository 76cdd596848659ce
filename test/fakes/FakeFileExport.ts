import type {
  DownloadRequest,
  ExportRequest,
  FileExportService,
} from '../../src/services/FileExportService';
import type { HttpService } from '../../src/services/HttpService';

interface FakeFile {
  name: string;
  text: string;
}

export class FakeFileExport implements FileExportService {
  readonly cachedFiles = new Set<FakeFile>();
  readonly sharedFiles: FakeFile[] = [];
  /** Reports progress of the latest download, as the native module would. */
  reportProgress: DownloadRequest['onProgress'] = () => {};

  constructor(private readonly http: HttpService) {}

  async downloadFile({ url, headers, fileName, signal, onProgress }: DownloadRequest) {
    this.reportProgress = onProgress;
    const response = await Promise.race([
      this.http.fetch(url, {
        method: 'GET',
        headers,
        signal,
        redirect: 'error',
        credentials: 'omit',
      }),
      new Promise<never>((_, reject) => signal.addEventListener('abort', reject)),
    ]);
    if (response.status !== 200) {
      throw new Error(`${url} returned HTTP ${response.status}`);
    }
    return this.createFile(fileName, await response.text());
  }

  createCsvFile({ fileName }: ExportRequest) {
    return this.createFile(fileName, '');
  }

  async createPdfFile({ fileName }: ExportRequest, html: string) {
    return this.createFile(fileName, html);
  }

  private createFile(name: string, initialText: string) {
    const file = { name, text: initialText };
    this.cachedFiles.add(file);
    return {
      sizeBytes: file.text.length,
      readPrefix: async (byteCount: number) => file.text.slice(0, byteCount),
      appendText: (text: string) => void (file.text += text),
      shareFile: async () => void this.sharedFiles.push(file),
      deleteFile: () => void this.cachedFiles.delete(file),
    };
  }
}
