import type { DiscoveryService, ServiceRecord } from '../../src/services/DiscoveryService';

const RESOLVE_DELAY_MS = 300;

const STAND_IN_RECORD: ServiceRecord = {
  name: 'Reactor-2',
  hosts: ['127.0.0.1'],
  port: Number(process.env.EXPO_PUBLIC_CONTROLLER_PORT ?? 8080),
};

/** A browser has no mDNS API, so every scan reports the stand-in controller's fixed address. */
export const previewDiscovery: DiscoveryService = {
  startScan: (listener) => {
    const timer = setTimeout(() => listener.onResolve(STAND_IN_RECORD), RESOLVE_DELAY_MS);
    return () => clearTimeout(timer);
  },
};
