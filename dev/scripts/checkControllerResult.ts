import { getRefusal } from '../../src/domain/errors/ApiError';

export interface CheckResult {
  route: string;
  status: 'passed' | 'failed' | 'skipped';
  /** The reason for a failure or a skip. */
  detail?: string;
}

/** `value` is absent if `sendRequest` rejects. */
export async function checkRoute<Value>(
  route: string,
  sendRequest: () => Promise<Value>,
): Promise<CheckResult & { value?: Value }> {
  try {
    return { route, status: 'passed', value: await sendRequest() };
  } catch (error) {
    const message = error instanceof Error ? error.message : String(error);
    const code = getRefusal(error)?.code;
    return { route, status: 'failed', detail: code ? `${message} (${code})` : message };
  }
}
