import { fetchLogger, getLogFilePath } from '../../src/api/loggerApi';
import type { SessionClient } from '../../src/api/SessionClient';
import { type CheckResult, checkRoute } from './checkControllerResult';

const FILE_ROUTE = 'GET /logger/files/{name}';
const HEADER_ROW = 'time,parameter,value\n';
const DOWNLOAD_TIMEOUT_MS = 10_000;

export async function* checkLogger(client: SessionClient): AsyncGenerator<CheckResult> {
  const { value: logger, ...result } = await checkRoute('GET /logger', () => fetchLogger(client));
  yield result;
  const file = logger?.files[0];
  yield file
    ? checkRoute(FILE_ROUTE, () => assertFileHeader(client, file.name))
    : { route: FILE_ROUTE, status: 'skipped', detail: 'the controller lists no log file' };
}

async function assertFileHeader(client: SessionClient, fileName: string): Promise<void> {
  const { url, headers } = client.createDownloadSource(getLogFilePath(fileName));
  const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
  const { status, body } = await fetch(url, { headers, redirect: 'error', signal });
  if (status !== 200 || body === null) {
    throw new Error(`status must be 200, got ${status}`);
  }
  const header = await readPrefix(body, HEADER_ROW.length);
  if (header !== HEADER_ROW) {
    throw new Error(`header must be ${JSON.stringify(HEADER_ROW)}, got ${JSON.stringify(header)}`);
  }
}

/** Cancels the download after `byteCount` bytes, because a log file can be very large. */
async function readPrefix(body: ReadableStream<Uint8Array>, byteCount: number): Promise<string> {
  let bytes = Buffer.alloc(0);
  for await (const chunk of body) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length >= byteCount) {
      break;
    }
  }
  return bytes.toString('utf8', 0, byteCount);
}
