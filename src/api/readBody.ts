import { ApiError } from '../domain/errors/ApiError';
import type { HttpResponse } from '../services/HttpService';

const PROGRESS_STEP_BYTES = 5000;

/** Returns the body as text. Calls `onProgress` whenever `PROGRESS_STEP_BYTES` more have arrived. */
export async function readBody(
  { body, headers }: HttpResponse,
  maxBytes: number,
  onProgress: () => void,
): Promise<string> {
  if (body === null) {
    return '';
  }
  requireSize(Number(headers.get('Content-Length')), maxBytes);
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let receivedBytes = 0;
  let reportedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.byteLength;
    requireSize(receivedBytes, maxBytes);
    if (receivedBytes - reportedBytes >= PROGRESS_STEP_BYTES) {
      reportedBytes = receivedBytes;
      onProgress();
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

function requireSize(byteCount: number, maxBytes: number): void {
  if (byteCount > maxBytes) {
    throw new ApiError(
      'oversizedResponse',
      `The body must be at most ${maxBytes} bytes, got ${byteCount} or more`,
    );
  }
}
