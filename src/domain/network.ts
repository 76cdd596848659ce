export const IP_MODES = ['dhcp', 'static'] as const;

/** In `dhcp` mode the controller reports its lease in `ip`, `mask` and `gateway`, and ignores them in a write. */
export interface NetworkConfig {
  mode: (typeof IP_MODES)[number];
  ip: string;
  mask: string;
  gateway: string;
  remoteEnabled: boolean;
}
