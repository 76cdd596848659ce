import type { Alarm, AlarmChanges } from '../../src/domain/alarms/alarm';
import type { ProbeKey, ProbeState } from '../../src/domain/calibration/calibration';
import type { SessionGrant } from '../../src/domain/connection/session';
import type { ParameterKey } from '../../src/domain/parameters/parameter';
import type { ControllerEvent } from '../../src/domain/run/event';
import type { LoggerConfig } from '../../src/domain/settings/logger';
import type { TimeRange, TrendSeries } from '../../src/domain/trend/trend';
import type { Role } from '../../src/domain/users/role';
import { ACCOUNTS } from './accounts';
import type { StandInController } from './StandInController';

interface TestRequestOptions {
  token?: string;
  idempotencyKey?: string;
  body?: unknown;
}

export interface TestResponse {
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

/** Writes as the operator. */
export function writeCalibration(
  controller: StandInController,
  key: ProbeKey,
  body: unknown,
): Promise<TestResponse> {
  return sendRequestAs(controller, 'operator', 'PUT', `/calibration/${key}`, body);
}

export async function fetchProbe(
  controller: StandInController,
  key: ProbeKey,
): Promise<ProbeState> {
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', `/calibration/${key}`);
  return body as ProbeState;
}

/** Returns the open alarms, oldest first. */
export async function fetchOpenAlarms(controller: StandInController): Promise<Alarm[]> {
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/alarms');
  return (body as AlarmChanges).alarms;
}

/** Returns the first page of events, newest first. Reads as the admin, who receives all of them. */
export async function fetchEvents(controller: StandInController): Promise<ControllerEvent[]> {
  const { body } = await sendRequestAs(controller, 'admin', 'GET', '/events');
  return (body as { events: ControllerEvent[] }).events;
}

/** Returns one parameter's history. */
export async function fetchSeries(
  controller: StandInController,
  key: ParameterKey,
  { fromMs, toMs }: TimeRange,
  bucketMs: number,
): Promise<TrendSeries> {
  const path = `/trend?keys=${key}&from=${fromMs}&to=${toMs}&bucketMs=${bucketMs}`;
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', path);
  return (body as { series: Record<ParameterKey, TrendSeries> }).series[key];
}

export async function fetchLogger(controller: StandInController): Promise<LoggerConfig> {
  const { body } = await sendRequestAs(controller, 'viewer', 'GET', '/logger');
  return body as LoggerConfig;
}
