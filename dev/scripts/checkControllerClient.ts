import { HttpClient, type HttpClientServices } from '../../src/api/HttpClient';
import { SessionClient } from '../../src/api/SessionClient';
import type { ControllerAddress } from '../../src/domain/connection/controller';
import type { DeviceService } from '../../src/services/DeviceService';

const DEFAULT_PORTS = { http: 80, https: 443 };

const NODE_SERVICES: HttpClientServices = {
  // The client uses no other method of the device.
  device: { createUuid: (): string => crypto.randomUUID() } as DeviceService,
  http: {
    fetch: (url, options) =>
      fetch(url, options).catch((error: unknown) => {
        // Node's own message is only "fetch failed".
        throw (error as Error).cause ?? error;
      }),
  },
  timers: {
    startTimer: (callback, delayMs) => {
      const timer = setTimeout(callback, delayMs);
      return () => clearTimeout(timer);
    },
  },
};

export function parseControllerUrl(text: string): ControllerAddress {
  if (!/^https?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error(`--url must have the form http://10.0.0.42:8080, got "${text}"`);
  }
  const { protocol, hostname, port } = new URL(text);
  const scheme = protocol === 'https:' ? 'https' : 'http';
  // An address holds an IPv6 host without its brackets.
  const host = hostname.replace(/^\[|\]$/g, '');
  return { scheme, host, port: port === '' ? DEFAULT_PORTS[scheme] : Number(port) };
}

export function createHttpClient(address: ControllerAddress): HttpClient {
  return new HttpClient(address, NODE_SERVICES);
}

export function createReadOnlyClient(httpClient: HttpClient, token: string): SessionClient {
  return new SessionClient({
    httpClient,
    signal: new AbortController().signal,
    getToken: () => token,
    canWrite: () => false,
    // The refused request fails its route's check.
    onTokenRefusal: () => undefined,
  });
}
