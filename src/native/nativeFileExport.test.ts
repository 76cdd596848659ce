import { randomUUID } from 'node:crypto';

import { AppState, type AppStateStatus } from 'react-native';

import { HOUR_MS } from '../domain/time';
import type { DownloadRequest } from '../services/FileExportService';

const LOG_URL = 'http://192.0.2.1/log';

// jest-expo finds the fake of a library from the stack trace, to which the spy below adds frames.
Error.stackTraceLimit = 20;

// The libraries keep their native modules private, so the spy must exist before they load.
const requireNativeModule = jest.spyOn(
  jest.requireMock('expo-modules-core'),
  'requireNativeModule',
);
const { Directory, File, Paths } =
  jest.requireActual<typeof import('expo-file-system')>('expo-file-system');
const { nativeFileExport } =
  jest.requireActual<typeof import('./nativeFileExport')>('./nativeFileExport');

/** Returns the fake that jest-expo gave to the library. `FileSystem` keeps its files in memory. */
function getNativeModule(moduleName: string) {
  const callIndex = requireNativeModule.mock.calls.findIndex(([name]) => name === moduleName);
  return requireNativeModule.mock.results[callIndex]!.value;
}

const fileSystemModule = getNativeModule('FileSystem');
const sharingModule = getNativeModule('ExpoSharing');
getNativeModule('ExpoCrypto').randomUUID.mockImplementation(randomUUID);

const exportsDirectory = new Directory(Paths.cache, 'exports');

/** Starts a download whose native task stays pending until the test ends it. */
function startDownload(requestOverrides: Partial<DownloadRequest> = {}) {
  let resolveTask: (fileUri: string) => void;
  let rejectTask: (error: Error) => void;
  fileSystemModule.downloadFileAsync.mockReturnValueOnce(
    new Promise((resolve, reject) => {
      resolveTask = resolve;
      rejectTask = reject;
    }),
  );
  const abortController = new AbortController();
  const download = nativeFileExport.downloadFile({
    url: LOG_URL,
    headers: {},
    fileName: 'log.csv',
    signal: abortController.signal,
    onProgress: () => undefined,
    ...requestOverrides,
  });
  const [url, file, { headers }, uuid] = fileSystemModule.downloadFileAsync.mock.lastCall;
  const nativeTask = {
    url,
    file,
    headers,
    uuid,
    resolve: () => resolveTask(file.uri),
    reject: (message: string) => rejectTask(new Error(message)),
  };
  return { download, nativeTask, abortController };
}

async function downloadContent(content: string) {
  const { download, nativeTask } = startDownload();
  nativeTask.file.write(content);
  nativeTask.resolve();
  return { downloadedFile: await download, cachedFile: nativeTask.file };
}

function emitProgress(uuid: string, bytesWritten: number) {
  const [, listener] = fileSystemModule.addListener.mock.lastCall;
  listener({ uuid, data: { bytesWritten, totalBytes: -1 } });
}

function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    listener(appState);
  }
}

beforeEach(() => {
  jest.clearAllMocks();
  fileSystemModule.__resetMockFileSystem();
  // The fake file system's modification times start at 0.
  jest.setSystemTime(0);
  setAppState('active');
});

describe('downloadFile', () => {
  test('requests the URL with the headers', () => {
    const { nativeTask } = startDownload({ headers: { Authorization: 'Bearer token' } });

    expect(nativeTask).toMatchObject({ url: LOG_URL, headers: { Authorization: 'Bearer token' } });
  });

  test('reports the received byte count', () => {
    const onProgress = jest.fn();
    const { nativeTask } = startDownload({ onProgress });

    emitProgress(nativeTask.uuid, 8192);

    expect(onProgress.mock.calls).toEqual([[8192]]);
  });

  test('returns the size in bytes', async () => {
    const { downloadedFile } = await downloadContent('37 °C');

    expect(downloadedFile.sizeBytes).toBe(6);
  });

  test('leaves no partial file after a network failure', async () => {
    const { download, nativeTask } = startDownload();
    nativeTask.file.write('time,');

    nativeTask.reject('unexpected end of stream');

    await expect(download).rejects.toThrow('unexpected end of stream');
    expect(exportsDirectory.list()).toEqual([]);
  });

  test('cancels the native task on an abort', () => {
    const { nativeTask, abortController } = startDownload();

    abortController.abort();

    expect(fileSystemModule.cancelDownloadAsync).toHaveBeenCalledWith(nativeTask.uuid);
  });

  test('leaves no file when the native task writes after the abort', async () => {
    const { download, nativeTask, abortController } = startDownload();

    abortController.abort();
    await jest.runAllTimersAsync();
    nativeTask.file.write('time,');
    nativeTask.reject('Canceled');

    await expect(download).rejects.toThrow('aborted');
    expect(exportsDirectory.list()).toEqual([]);
  });

  test('leaves no file when the native task succeeds despite the abort', async () => {
    const { download, nativeTask, abortController } = startDownload();
    nativeTask.file.write('time,value');

    abortController.abort();
    nativeTask.resolve();

    await expect(download).rejects.toThrow('aborted');
    expect(exportsDirectory.list()).toEqual([]);
  });

  test('does not overwrite an earlier export of the same name', async () => {
    const { cachedFile } = await downloadContent('first');

    await downloadContent('second');

    expect(cachedFile.textSync()).toBe('first');
  });

  test('preserves an export that is 23 h old', async () => {
    const { cachedFile } = await downloadContent('first');
    jest.advanceTimersByTime(23 * HOUR_MS);

    startDownload();

    expect(cachedFile.exists).toBe(true);
  });

  test('deletes an export that is 25 h old', async () => {
    const { cachedFile } = await downloadContent('first');
    jest.advanceTimersByTime(25 * HOUR_MS);

    startDownload();

    expect(cachedFile.exists).toBe(false);
  });

  test('succeeds when an expired export cannot be deleted', async () => {
    await downloadContent('first');
    jest.advanceTimersByTime(25 * HOUR_MS);
    jest.spyOn(Directory.prototype, 'delete').mockImplementationOnce(() => {
      throw new Error('Unable to delete');
    });

    const { cachedFile } = await downloadContent('second');

    expect(cachedFile.textSync()).toBe('second');
  });
});

describe('readPrefix', () => {
  test('decodes the first byteCount bytes as UTF-8', async () => {
    const { downloadedFile } = await downloadContent('37 °C,7.0 pH');

    await expect(downloadedFile.readPrefix(6)).resolves.toBe('37 °C');
  });

  test('returns all of a file that is shorter than byteCount', async () => {
    const { downloadedFile } = await downloadContent('time');

    await expect(downloadedFile.readPrefix(100)).resolves.toBe('time');
  });

  test('rejects after the system cleared the cache', async () => {
    const { downloadedFile } = await downloadContent('time,value');

    exportsDirectory.delete();

    await expect(downloadedFile.readPrefix(4)).rejects.toThrow('does not exist');
  });
});

describe('shareFile', () => {
  test('shares the file as CSV under the requested name', async () => {
    const { downloadedFile } = await downloadContent('time,value');

    await downloadedFile.shareFile();

    expect(sharingModule.shareAsync).toHaveBeenCalledWith(
      expect.stringMatching(/\/cache\/exports\/[\w-]+\/log\.csv$/),
      { mimeType: 'text/csv' },
    );
  });

  test('does not open the share sheet in the background', async () => {
    const { downloadedFile } = await downloadContent('time,value');
    setAppState('background');

    void downloadedFile.shareFile();
    await jest.runAllTimersAsync();

    expect(sharingModule.shareAsync).not.toHaveBeenCalled();
  });

  test('opens the deferred share sheet when the app becomes active', async () => {
    const { downloadedFile } = await downloadContent('time,value');
    setAppState('background');
    const share = downloadedFile.shareFile();

    setAppState('active');
    await share;

    expect(sharingModule.shareAsync).toHaveBeenCalledTimes(1);
  });

  test('preserves the file for the receiving app after the share sheet closes', async () => {
    const { downloadedFile, cachedFile } = await downloadContent('time,value');

    await downloadedFile.shareFile();

    expect(cachedFile.exists).toBe(true);
  });
});

describe('deleteFile', () => {
  test('deletes the file and its directory', async () => {
    const { downloadedFile } = await downloadContent('time,value');

    downloadedFile.deleteFile();

    expect(exportsDirectory.list()).toEqual([]);
  });

  test('does not throw after the system cleared the cache', async () => {
    const { downloadedFile } = await downloadContent('time,value');

    exportsDirectory.delete();

    expect(downloadedFile.deleteFile).not.toThrow();
  });
});

const { signal } = new AbortController();

function readExportedFile() {
  const [file] = (exportsDirectory.list()[0] as InstanceType<typeof Directory>).list();
  return { name: file.name, text: new File(file.uri).textSync() };
}

test('createCsvFile appends each chunk', () => {
  const file = nativeFileExport.createCsvFile({ fileName: 'run.csv', signal });

  file.appendText('°C\n');
  file.appendText('37\n');

  expect(readExportedFile()).toEqual({ name: 'run.csv', text: '°C\n37\n' });
});

test('createPdfFile gives the printed file its name', async () => {
  const printedFile = new File(Paths.cache, 'printed.pdf');
  printedFile.write('%PDF');
  jest
    .spyOn(jest.requireActual('expo-print'), 'printToFileAsync')
    .mockResolvedValueOnce({ uri: printedFile.uri });

  await nativeFileExport.createPdfFile({ fileName: 'run.pdf', signal }, '<p>Run</p>');

  expect(readExportedFile()).toEqual({ name: 'run.pdf', text: '%PDF' });
});
