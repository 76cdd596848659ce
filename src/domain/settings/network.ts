import type { Controller } from '../connection/controller';

export const IP_MODES = ['dhcp', 'static'] as const;

/** In `dhcp` mode the controller reports its lease in `ip`, `mask` and `gateway`, and ignores them in a write. */
export interface NetworkConfig {
  mode: (typeof IP_MODES)[number];
  ip: string;
  mask: string;
  gateway: string;
  remoteEnabled: boolean;
}

/** Returns `controller` at its new static address, or null if the app keeps its address. */
export function findMovedController(
  controller: Controller,
  saved: NetworkConfig,
  changed: NetworkConfig,
): Controller | null {
  // Any other host is a name, a proxy or a forwarded port, which the new address may not replace.
  const hasMoved =
    changed.mode === 'static' && changed.ip !== saved.ip && controller.host === saved.ip;
  return hasMoved ? { ...controller, host: changed.ip } : null;
}
