import ipaddr from 'ipaddr.js';
import type { Service } from 'react-native-zeroconf';

function isRoutable(address: string): boolean {
  return ipaddr.isValid(address) && ipaddr.parse(address).range() !== 'linkLocal';
}

/**
 * Returns the host at which HTTP is most likely to reach a resolved mDNS service.
 *
 * A link-local IPv6 address is never selected: it needs a zone ID, which iOS omits. The `.local`
 * name comes last because not every Android version can resolve it.
 */
export function selectServiceHost({
  host,
  ipv4,
  ipv6,
}: Pick<Service, 'host' | 'ipv4' | 'ipv6'>): string {
  return ipv4.find(isRoutable) ?? ipv4[0] ?? ipv6.find(isRoutable) ?? host.replace(/\.$/, '');
}
