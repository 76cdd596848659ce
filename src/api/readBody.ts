import { ApiError } from '../domain/errors/ApiError';
import type { HttpResponse } from '../services/HttpService';

const PROGRESS_STEP_BYTES = 5000;

/** Returns the body as text. Calls `onProgress` whenever `PROGRESS_STEP_BYTES` more have arrived. */
export async function readBody(
  { body }: HttpResponse,
  maxBytes: number,
  onProgress: () => void,
): Promise<string> {
  if (body === null) {
    return '';
  }
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let receivedBytes = 0;
  let reportedBytes = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    receivedBytes += chunk.value.byteLength;
    if (receivedBytes > maxBytes) {
      throw new ApiError(
        'oversizedResponse',
        `The body must be at most ${maxBytes} bytes, got ${receivedBytes} or more`,
      );
    }
    if (receivedBytes - reportedBytes >= PROGRESS_STEP_BYTES) {
      reportedBytes = receivedBytes;
      onProgress();
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}
