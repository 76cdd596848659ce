import { fetchAlarmChanges, fetchAlarmHistory } from '../../src/api/alarmsApi';
import type { ApiClient } from '../../src/api/ApiClient';
import { fetchProbeState } from '../../src/api/calibrationApi';
import { fetchEvents } from '../../src/api/eventsApi';
import { fetchFeedProfile } from '../../src/api/feedProfilesApi';
import { fetchNetwork } from '../../src/api/networkApi';
import { fetchPid } from '../../src/api/pidApi';
import { fetchRunDetail, fetchRuns } from '../../src/api/runApi';
import { fetchStatus } from '../../src/api/statusApi';
import { fetchTrend } from '../../src/api/trendApi';
import { fetchUsers } from '../../src/api/usersApi';
import { fetchVesselSelection } from '../../src/api/vesselApi';
import { PROBE_KEYS } from '../../src/domain/calibration/calibration';
import {
  PARAMETER_KEYS,
  type ParameterKey,
  PUMP_KEYS,
} from '../../src/domain/parameters/parameter';
import { listKeysOfKind } from '../../src/domain/parameters/parameterTraits';
import { type Role, ROLES } from '../../src/domain/users/role';
import { checkAlarmLimits, checkParameters, fetchParameterKeys } from './checkControllerEntries';
import { type CheckResult, checkRoute } from './checkControllerResult';

const RUN_ROUTE = 'GET /runs/{id}';
const TREND_BUCKET_MS = 60_000;
const TREND_DURATION_MS = 60 * TREND_BUCKET_MS;
/** Never aborts: the client has its own timeouts. */
const { signal } = new AbortController();

interface ReadRoute {
  path: string;
  minimumRole?: Role;
  /** The parameter without which the route does not exist. */
  key?: ParameterKey;
  sendRequest: () => Promise<unknown>;
}

export async function* checkReadRoutes(client: ApiClient, role: Role): AsyncGenerator<CheckResult> {
  // A failure is reported by the check of /parameters.
  const keys = await fetchParameterKeys(client).catch(() => [...PARAMETER_KEYS]);
  for (const { path, minimumRole = 'viewer', key, sendRequest } of listReadRoutes(client, keys)) {
    const route = `GET ${path}`;
    if (ROLES.indexOf(role) < ROLES.indexOf(minimumRole)) {
      yield { route, status: 'skipped', detail: `needs the ${minimumRole} role` };
    } else if (key && !keys.includes(key)) {
      yield { route, status: 'skipped', detail: `the controller has no parameter ${key}` };
    } else {
      yield checkRoute(route, sendRequest);
    }
  }
  yield* checkRuns(client);
}

function listReadRoutes(client: ApiClient, keys: readonly ParameterKey[]): ReadRoute[] {
  return [
    { path: '/status', sendRequest: () => fetchStatus(client) },
    { path: '/parameters', sendRequest: () => checkParameters(client) },
    ...listKeysOfKind('pidLoop').map((key): ReadRoute => ({
      path: `/pid/${key}`,
      minimumRole: 'operator',
      key,
      sendRequest: () => fetchPid(client, key),
    })),
    ...PUMP_KEYS.map((key) => ({
      path: `/feed-profiles/${key}`,
      key,
      sendRequest: () => fetchFeedProfile(client, key),
    })),
    ...PROBE_KEYS.map((key) => ({
      path: `/calibration/${key}`,
      key,
      sendRequest: () => fetchProbeState(client, key),
    })),
    { path: '/trend', sendRequest: () => fetchRecentTrend(client, keys) },
    { path: '/alarms', sendRequest: () => fetchAlarmChanges(client, undefined, signal) },
    { path: '/alarms/history', sendRequest: () => fetchAlarmHistory(client, {}) },
    { path: '/alarm-limits', sendRequest: () => checkAlarmLimits(client, keys) },
    { path: '/events', sendRequest: () => fetchEvents(client, {}) },
    { path: '/users', minimumRole: 'admin', sendRequest: () => fetchUsers(client) },
    { path: '/vessel', sendRequest: () => fetchVesselSelection(client) },
    { path: '/network', minimumRole: 'admin', sendRequest: () => fetchNetwork(client) },
  ];
}

async function fetchRecentTrend(
  client: ApiClient,
  keys: readonly ParameterKey[],
): Promise<unknown> {
  const toMs = Date.parse((await fetchStatus(client)).currentTime);
  const query = { fromMs: toMs - TREND_DURATION_MS, toMs, bucketMs: TREND_BUCKET_MS };
  return fetchTrend(client, keys, query, signal);
}

async function* checkRuns(client: ApiClient): AsyncGenerator<CheckResult> {
  const { value: page, ...result } = await checkRoute('GET /runs', () => fetchRuns(client));
  yield result;
  const run = page?.items[0];
  yield run
    ? checkRoute(RUN_ROUTE, () => fetchRunDetail(client, run.id))
    : { route: RUN_ROUTE, status: 'skipped', detail: 'the controller lists no run' };
}
