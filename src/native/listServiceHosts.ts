import ipaddr from 'ipaddr.js';
import type { Service } from 'react-native-zeroconf';

function isRoutable(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.parse(address).range() !== 'linkLocal';
}

/**
 * Returns the hosts of a resolved mDNS service, the one that HTTP is most likely to reach first.
 *
 * A link-local IPv6 address is omitted: it needs a zone ID, which iOS omits. The `.local`
 * name comes last because not every Android version can resolve it.
 */
export function listServiceHosts({
  host,
  ipv4,
  ipv6,
}: Pick<Service, 'host' | 'ipv4' | 'ipv6'>): string[] {
  return [
    ...new Set([
      ...ipv4.filter(isRoutable),
      ...ipv4,
      ...ipv6.filter(isRoutable),
      host.replace(/\.$/, ''),
    ]),
  ];
}
