import type { SessionGrant } from '../../src/domain/connection/session';
import type { Parameter, ParameterKey } from '../../src/domain/parameters/parameter';
import type { Role } from '../../src/domain/users/role';
import type { StandInController } from './StandInController';
import { ACCOUNTS } from './users';

interface TestRequestOptions {
  token?: string;
  idempotencyKey?: string;
  body?: unknown;
}

interface TestResponse {
  status: number;
  /** Parsed JSON; null for an empty body. */
  body: unknown;
}

/** Sends a request in process. The stand-in's tests use this in place of the app's API client. */
export async function sendRequest(
  controller: StandInController,
  method: string,
  path: string,
  { token, idempotencyKey, body }: TestRequestOptions = {},
): Promise<TestResponse> {
  const response = await controller.fetch(`http://localhost${path}`, {
    method,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
    },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  return { status: response.status, body: text === '' ? null : JSON.parse(text) };
}

export function sendLogin(
  controller: StandInController,
  user: string,
  password: string,
  idempotencyKey?: string,
): Promise<TestResponse> {
  return sendRequest(controller, 'POST', '/login', { idempotencyKey, body: { user, password } });
}

export async function sendWrongPasswords(
  controller: StandInController,
  user: string,
  attemptCount: number,
): Promise<void> {
  for (let attemptIndex = 0; attemptIndex < attemptCount; attemptIndex += 1) {
    await sendLogin(controller, user, 'wrong');
  }
}

/** Logs in with the account that has `role`, and returns the token. */
export async function createToken(controller: StandInController, role: Role): Promise<string> {
  const account = ACCOUNTS.find((candidate) => candidate.role === role);
  const { body } = await sendRequest(controller, 'POST', '/login', {
    body: { user: account?.name, password: account?.password },
  });
  return (body as SessionGrant).token;
}

/** Sends a request in a new session of the account that has `role`. */
export async function sendRequestAs(
  controller: StandInController,
  role: Role,
  method: string,
  path: string,
  body?: unknown,
): Promise<TestResponse> {
  const token = await createToken(controller, role);
  return sendRequest(controller, method, path, { token, body });
}

/** Reads as the admin, who may read everything. */
export async function fetchBody<Body>(controller: StandInController, path: string): Promise<Body> {
  return (await sendRequestAs(controller, 'admin', 'GET', path)).body as Body;
}

export async function fetchParameter(
  controller: StandInController,
  key: ParameterKey,
): Promise<Parameter | undefined> {
  const parameters = await fetchBody<Parameter[]>(controller, '/parameters');
  return parameters.find((parameter) => parameter.key === key);
}
