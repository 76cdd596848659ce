import { SECOND_MS } from '../time';

/** `connecting`: no poll has ended since sign-in or since the app left the foreground. */
export type ConnectionStatus = 'connecting' | 'live' | 'lost';

export const CONNECTION_LOST_TITLE = 'Connection lost – values may be stale';

/** In descending order of importance. */
export const POLLED_ROUTES = ['parameters', 'alarms', 'status'] as const;

export type PolledRoute = (typeof POLLED_ROUTES)[number];

const SLOW_ROUTE_INTERVAL_MS = 10 * SECOND_MS;

interface PollConditions {
  connectionStatus: ConnectionStatus;
  isForeground: boolean;
}

export function getPollIntervalMs(
  route: PolledRoute,
  { connectionStatus, isForeground }: PollConditions,
): number {
  if (connectionStatus === 'lost' && route !== 'status') {
    // Repeating all three routes every 5 s would keep an overloaded controller from recovering.
    return route === 'parameters' ? 5 * SECOND_MS : SLOW_ROUTE_INTERVAL_MS;
  }

  const valueIntervalMs = getValuePollIntervalMs(isForeground);
  return route === 'parameters'
    ? valueIntervalMs
    : Math.max(valueIntervalMs, SLOW_ROUTE_INTERVAL_MS);
}

export function getValuePollIntervalMs(isForeground: boolean): number {
  return isForeground ? 2 * SECOND_MS : 30 * SECOND_MS;
}
